import { NavigationContainer } from '@react-navigation/native';
import { act, renderHook, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { useLatencyOffset } from '@/hooks/useLatencyOffset';
import { useNoteSound } from '@/hooks/useNoteSound';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlayingEventIndex } from '@/hooks/usePlayingEventIndex';
import { createI18n } from '@/i18n/createI18n';
import { ServicesContext } from '@/store/ServicesContext';
import { useSettings } from '@/store/SettingsContext';
import { StoreProviders } from '@/store/StoreProviders';
import { useToastHost } from '@/store/ToastContext';

import { buildMelody, findPeakHz } from '../support/audio';
import { createFakeServices } from '../support/createFakeServices';
import { advanceTime, emitAppState } from '../support/renderApp';

/** Two notes of 500 ms, after 200 ms of silence. */
const TIMELINE = buildTimeline(
  buildMelody([
    [69, 12],
    [69, 12],
  ]),
  0,
  120,
);

const renderAudioHooks = async () => {
  const services = createFakeServices();
  const i18n = createI18n('en');
  const onEnd = jest.fn();
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <I18nextProvider i18n={i18n}>
        <StoreProviders>
          <NavigationContainer>{children}</NavigationContainer>
        </StoreProviders>
      </I18nextProvider>
    </ServicesContext>
  );
  const useAudioHooks = () => {
    const playback = usePlayback(TIMELINE, { onEnd });
    return {
      ...playback,
      ...useNoteSound(),
      ...useSettings(),
      ...useLatencyOffset(),
      ...useToastHost(),
      eventIndex: usePlayingEventIndex(playback.state),
    };
  };
  const { result } = renderHook(useAudioHooks, { wrapper });
  await advanceTime();
  const call = (name, ...args) =>
    act(async () => result.current[name](...args));
  return { audioOutput: services.audioOutput, onEnd, result, call };
};

/** The event index 100, 400, 700, 1000 and 1300 ms after the start. */
const sampleEventIndexes = async result => {
  const eventIndexes = [];
  for (const durationMs of [100, 300, 300, 300, 300]) {
    await advanceTime(durationMs);
    eventIndexes.push(result.current.eventIndex);
  }
  return eventIndexes;
};

it('follows the audible event', async () => {
  const { result, call } = await renderAudioHooks();

  await call('start');

  expect(await sampleEventIndexes(result)).toEqual([null, 0, 1, 1, null]);
});

it('delays the audible event by the latency offset', async () => {
  const { result, call } = await renderAudioHooks();
  await call('setOffsetMs', 250);

  await call('start');

  expect(await sampleEventIndexes(result)).toEqual([null, null, 0, 1, 1]);
});

it('renders with the A4 setting', async () => {
  const { audioOutput, call } = await renderAudioHooks();
  await call('updateSettings', { a4Hz: 415 });

  await call('start');

  const samples = audioOutput.activePlayer.file.getSamples();
  expect(Math.abs(findPeakHz(samples, 410, 445) - 415)).toBeLessThan(1.5);
});

it('is not restarted by a setting that does not change the sound', async () => {
  const { audioOutput, call } = await renderAudioHooks();
  await call('start');

  await call('updateSettings', { leftHanded: true });
  await advanceTime(500);

  expect(audioOutput.startedPlayers).toHaveLength(1);
});

it('stops with a reason when the app enters the background', async () => {
  const { audioOutput, onEnd, call } = await renderAudioHooks();
  await call('start');

  await emitAppState('background');

  expect(onEnd.mock.calls).toEqual([['backgrounded']]);
  expect(audioOutput.activePlayer).toBeUndefined();
});

it('frees every player and file on unmount', async () => {
  const { audioOutput, call } = await renderAudioHooks();
  await call('preloadNotes', [{ concertMidi: 60 }]);
  await call('start');

  screen.unmount();
  await advanceTime();

  expect([audioOutput.loadedPlayers.size, audioOutput.files.size]).toEqual([
    0, 0,
  ]);
});

it('shows a toast when a note cannot be played', async () => {
  const { audioOutput, result, call } = await renderAudioHooks();
  audioOutput.failsLoads = true;

  await call('playNote', 60);

  expect(result.current.toast.message).toBe("Couldn't play the sound");
});
