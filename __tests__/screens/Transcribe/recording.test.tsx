import { act, screen } from '@testing-library/react-native';

import { DIALOG_DURATION_MS } from '../../../dev/fakes/FakeMicrophonePermission';
import { synthesizeTones } from '../../../dev/synthesizeTones';
import {
  advanceTime,
  emitAppState,
  LANDSCAPE,
  press,
  resizeWindow,
} from '../../support/renderApp';
import {
  BEAT_MS,
  openTranscribe,
  playQuarterNotes,
  recordNotes,
  waitForBeatZero,
} from '../../support/transcribe';

describe('permission', () => {
  it('shows the setup once the system dialog is accepted', async () => {
    await openTranscribe('requestable');
    expect(screen.getByText('Allow the microphone')).toBeOnTheScreen();

    await advanceTime(DIALOG_DURATION_MS);

    expect(screen.getByText('Start recording')).toBeOnTheScreen();
  });

  it('opens the system settings', async () => {
    const { microphonePermission } = await openTranscribe('blocked');

    await press('Open settings');

    expect(microphonePermission.openSettingsCount).toBe(1);
  });

  it('is checked again on return, without a request', async () => {
    const { microphonePermission } = await openTranscribe('blocked');

    microphonePermission.status = 'granted';
    await emitAppState('active');

    expect(screen.getByText('Start recording')).toBeOnTheScreen();
    expect(microphonePermission.requestCount).toBe(0);
  });
});

describe('recording', () => {
  it('closes the microphone when the count-in is cancelled', async () => {
    const { microphone } = await openTranscribe();
    await press('Start recording');

    await press('Cancel');

    expect(microphone.isCapturing).toBe(false);
  });

  it('shows the beat', async () => {
    await waitForBeatZero(await openTranscribe());

    await advanceTime(2.5 * BEAT_MS);

    expect(screen.getByLabelText('Beat 3')).toBeOnTheScreen();
  });

  it('shows the sounding note with its cents and valves', async () => {
    const services = await openTranscribe();
    await waitForBeatZero(services);

    services.microphone.play(
      synthesizeTones([{ midi: 69.2, startMs: 0, durationMs: 1000 }]),
    );
    await advanceTime(600);

    expect(screen.getByText('concert A · 20 cents sharp')).toBeOnTheScreen();
    expect(screen.getByLabelText('Valves 2')).toBeOnTheScreen();
  });

  it('fills the staff at written pitch', async () => {
    await recordNotes([58, 60]);

    expect(screen.getByLabelText(/^C4/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Current note D4/)).toBeOnTheScreen();
  });

  it('continues after a rotation', async () => {
    const services = await recordNotes([58]);

    await resizeWindow(LANDSCAPE);
    await playQuarterNotes(services, [60]);
    await press('Stop and review');

    expect(screen.getByText('2 notes kept')).toBeOnTheScreen();
  });

  it('warns of clipping', async () => {
    const services = await openTranscribe();
    await waitForBeatZero(services);

    services.microphone.play(
      synthesizeTones([{ midi: 65, startMs: 0, durationMs: 1000 }]).map(
        sample => 32_767 * Math.sign(sample),
      ),
    );
    await advanceTime(600);

    expect(screen.getByText(/^Too loud/)).toBeOnTheScreen();
  });

  it('says when nothing is heard for five seconds', async () => {
    await waitForBeatZero(await openTranscribe());

    await advanceTime(5200);

    expect(screen.getByText(/^Nothing heard yet/)).toBeOnTheScreen();
  });
});

describe('end of a recording', () => {
  it('explains a take without notes', async () => {
    await waitForBeatZero(await openTranscribe());
    await advanceTime();

    await press('Stop and review');

    expect(screen.getByText('No notes heard')).toBeOnTheScreen();
  });

  it.each([
    ['rejects', { failsStart: true }],
    ['delivers nothing', { deliversChunks: false }],
  ])(
    'reports a microphone that %s as unavailable',
    async (_title, behavior) => {
      const { microphone } = await openTranscribe();
      Object.assign(microphone, behavior);

      await press('Start recording');
      await advanceTime(5000);

      expect(screen.getByText('Microphone unavailable')).toBeOnTheScreen();
    },
  );

  it('reports a count-in that fails to load', async () => {
    const { audioOutput } = await openTranscribe();
    audioOutput.failsLoads = true;

    await press('Start recording');
    await advanceTime(1000);

    expect(screen.getByText("Couldn't play the count-in")).toBeOnTheScreen();
  });

  it.each([
    ['leaving the app', () => emitAppState('background')],
    [
      'a stalled microphone',
      ({ microphone }) => Object.assign(microphone, { deliversChunks: false }),
    ],
    ['a phone call', ({ audioOutput }) => audioOutput.activePlayer.interrupt()],
  ])(
    'keeps the notes and closes the microphone after %s',
    async (_title, interrupt) => {
      const services = await recordNotes([58, 60]);

      await interrupt(services);
      await advanceTime(2000);

      expect(screen.getByText(/was interrupted/)).toBeOnTheScreen();
      expect(screen.getByText('2 notes kept')).toBeOnTheScreen();
      expect(services.microphone.isCapturing).toBe(false);
    },
  );

  it('stops at five minutes and says so', async () => {
    const services = await openTranscribe();
    const start = jest.spyOn(services.microphone, 'start');
    await waitForBeatZero(services);
    await playQuarterNotes(services, [58]);

    const [[deliverChunk]] = start.mock.calls;
    await act(async () => deliverChunk(new Int16Array(300 * 44_100)));

    expect(screen.getByText(/stopped at its limit of 5:00/)).toBeOnTheScreen();
    expect(services.microphone.isCapturing).toBe(false);
  });

  it('closes the microphone on leaving the screen', async () => {
    const services = await openTranscribe();
    await waitForBeatZero(services);

    await press('Back');

    expect(screen.getByText('No songs yet')).toBeOnTheScreen();
    expect(services.microphone.isCapturing).toBe(false);
  });
});
