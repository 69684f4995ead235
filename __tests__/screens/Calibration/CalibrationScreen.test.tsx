import { AccessibilityInfo } from 'react-native';
import { fireEvent, screen } from '@testing-library/react-native';

import {
  advanceTime,
  emitAppState,
  LANDSCAPE,
  press,
  renderApp,
  resizeWindow,
  restartApp,
} from '../../support/renderApp';

/** 200 ms of silence and four count-in clicks precede the first measured click. */
const FIRST_CLICK_MS = 3200;
const CLICK_INTERVAL_MS = 750;
const RUN_DURATION_MS = 14_000;

const openCalibration = async () => {
  await press('Settings', 'tab');
  await press(/Timing calibration/);
};

const launchCalibration = async settings => {
  const services = await renderApp({ settings });
  await openCalibration();
  return services;
};

/** Taps each click at its offset. Every event is delivered late, with its original timestamp. */
const tapClicks = async ({ audioOutput }, offsetsMs) => {
  const { audioStartMs } = audioOutput.activePlayer;
  await advanceTime(RUN_DURATION_MS - 1500);
  offsetsMs.forEach((offsetMs, clickIndex) => {
    const timestamp =
      audioStartMs + FIRST_CLICK_MS + clickIndex * CLICK_INTERVAL_MS + offsetMs;
    fireEvent(screen.getByLabelText('Tap pad'), 'responderStart', {
      nativeEvent: { timestamp },
    });
  });
  await advanceTime(1500);
};

const measureTaps = async (services, offsetsMs) => {
  await press('Start');
  await tapClicks(services, offsetsMs);
};

const listSteadyOffsets = offsetMs => Array(12).fill(offsetMs);

it('stores the measured delay across a restart', async () => {
  const services = await launchCalibration();

  await measureTaps(services, listSteadyOffsets(200));
  await restartApp(services);
  await openCalibration();

  expect(screen.getByText('200 ms')).toBeOnTheScreen();
});

it('announces the result, without the start latency that the player reports', async () => {
  const services = await launchCalibration();
  services.audioOutput.startDelayMs = 450;

  await measureTaps(services, listSteadyOffsets(120));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    '120 ms. Saved for the speaker',
  );
});

it('keeps one delay for each route', async () => {
  const services = await launchCalibration({
    latencyOffsetsMs: { speaker: 30, headphones: 0 },
  });
  await press('Headphones', 'radio');

  await measureTaps(services, listSteadyOffsets(250));
  await press('Speaker', 'radio');

  expect(screen.getByText('30 ms')).toBeOnTheScreen();
  expect(screen.queryByText('250 ms')).toBeNull();
});

it.each([
  ['Your taps were uneven', [0, 300, 90, 410, -80, 200, 20, 350, 150, 260]],
  ['Too few taps', [100, 100]],
  ['Your taps were very late', listSteadyOffsets(520)],
])('shows "%s" and keeps the delay', async (title, offsetsMs) => {
  const services = await launchCalibration({
    latencyOffsetsMs: { speaker: 30, headphones: 0 },
  });

  await measureTaps(services, offsetsMs);

  expect(screen.getByText(title)).toBeOnTheScreen();
  expect(screen.getByText('30 ms')).toBeOnTheScreen();
});

it('discards earlier taps on another try', async () => {
  const services = await launchCalibration();
  await measureTaps(services, listSteadyOffsets(520));

  await press('Try again');
  await tapClicks(services, listSteadyOffsets(100));

  expect(screen.getByText('Saved for the speaker')).toBeOnTheScreen();
});

it('adjusts the delay by hand, up to 400 ms', async () => {
  await launchCalibration({
    latencyOffsetsMs: { speaker: 390, headphones: 0 },
  });

  await press('Increase Delay');

  expect(screen.getByText('400 ms')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Increase Delay' })).toBeDisabled();
});

it('keeps measuring through a rotation', async () => {
  const services = await launchCalibration();
  await press('Start');

  await resizeWindow(LANDSCAPE);
  await tapClicks(services, listSteadyOffsets(100));

  expect(screen.getByText('Saved for the speaker')).toBeOnTheScreen();
});

it('says when backgrounding interrupted the clicks', async () => {
  await launchCalibration();
  await press('Start');

  await emitAppState('background');

  expect(screen.getByText('The clicks were interrupted')).toBeOnTheScreen();
});

it('says when the clicks cannot be played', async () => {
  const { audioOutput } = await launchCalibration();
  audioOutput.failsLoads = true;

  await press('Start');

  expect(screen.getByText("Couldn't play the clicks")).toBeOnTheScreen();
});

it.each(['Stop', 'Back'])('silences the clicks on %s', async buttonName => {
  const { audioOutput } = await launchCalibration();
  await press('Start');

  await press(buttonName);

  expect(audioOutput.startedPlayers).toHaveLength(1);
  expect(audioOutput.activePlayer).toBeUndefined();
});
