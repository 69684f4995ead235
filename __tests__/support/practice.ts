import { StyleSheet } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { readActivityLog } from '@/services/history/activityRepository';
import { createRecordStore } from '@/services/storage/recordStore';

import { createFakeServices } from './createFakeServices';
import { importFile, pressRow } from './library';
import { advanceTime, press, renderApp } from './renderApp';
import { buildEvenMusic, RUN_FINGERINGS, RUN_MIDIS } from './scoring';
import { FakeBilling } from '../../dev/fakes/FakeBilling';

const READ_INTERVAL_MS = 100;
/** The silence at the start of every audio file. */
const LEAD_IN_MS = 200;
/** Long enough for a pass to be scored and saved at any latency offset. */
const RESULT_DELAY_MS = 800;

const SWIPE_TRANSLATIONS = {
  right: { translationX: 120, translationY: 0 },
  left: { translationX: -120, translationY: 0 },
  up: { translationX: 0, translationY: -120 },
  down: { translationX: 0, translationY: 120 },
};

/** Starts on the Library list. */
export const openScale = async (title = 'D major') => {
  await pressRow('Major scales');
  await pressRow(title);
};

export const readAttempts = async services =>
  (await readActivityLog(createRecordStore(services.storage))).attempts;

export const swipeStaff = async direction => {
  const translation = SWIPE_TRANSLATIONS[direction];
  await act(async () =>
    fireGestureHandler(getByGestureTestId('staff-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, ...translation },
      { state: State.END, ...translation },
    ]),
  );
  await advanceTime();
};

export const getValveBounds = valveNumber =>
  StyleSheet.flatten(screen.getByTestId(`valve-${valveNumber}`).props.style);

export const getValveCenter = valveNumber => {
  const { left, top, width, height } = getValveBounds(valveNumber);
  return { pageX: left + width / 2, pageY: top + height / 2 };
};

/** `touches` are all the fingers on the screen after the event. */
export const fireTouch = (eventName, touches, changedTouches = touches) =>
  act(async () =>
    fireEvent(screen.getByTestId('valve-surface'), eventName, {
      nativeEvent: { timestamp: performance.now(), touches, changedTouches },
    }),
  );

/** Holds exactly the valves of `digits`: "13", or "0" for none. */
export const holdValves = digits =>
  digits === '0'
    ? fireTouch('touchEnd', [])
    : fireTouch('touchStart', [...digits].map(getValveCenter));

/** Such as "F♯4, valves 2, missed", for the notes in view. */
export const listNoteLabels = () =>
  screen
    .getAllByLabelText(/^[A-G]\S*\d(,|$)/)
    .map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);

export const queryCurrentNoteLabel = () =>
  screen.queryByLabelText(/^Current (note|rest)/)?.props['aria-label'] ?? null;

/**
 * Presses Play and holds the valves that the highlighted note shows, until the
 * result sheet opens. `substitutes` names the valves to hold instead on a
 * pitch, as in `{ D4: '1' }`. Suits notes of 250 ms or longer.
 */
export const playOpenSong = async (substitutes = {}) => {
  await press('Play');
  let heldDigits = '0';
  while (screen.queryByLabelText('Stop')) {
    const label = queryCurrentNoteLabel();
    const [, pitch, shownDigits = '0'] =
      label?.match(/note (.+), valves (\d+)/) ?? [];
    const digits = label ? (substitutes[pitch] ?? shownDigits) : heldDigits;
    if (digits !== heldDigits) {
      heldDigits = digits;
      await holdValves(digits);
    }
    await advanceTime(READ_INTERVAL_MS);
  }
  await holdValves('0');
  await advanceTime();
};

export const advanceTo = clockMs =>
  advanceTime(Math.max(0, clockMs - performance.now()));

/** Clock time of the first note, for 4/4 music without a pickup. */
export const getFirstNoteMs = (services, tempoBpm) => {
  const measureMs = (4 * 60_000) / tempoBpm;
  const countInMs = measureMs < 1500 ? 2 * measureMs : measureMs;
  return (
    services.audioOutput.activePlayer.audioStartMs + LEAD_IN_MS + countInMs
  );
};

/**
 * Holds each entry of `fingerings` for `noteMs`, from `startMs` on. Resolves at
 * the end of the last one, with its valves still held.
 */
export const performFingerings = async (fingerings, startMs, noteMs) => {
  for (const [index, digits] of fingerings.entries()) {
    await advanceTo(startMs + index * noteMs);
    await holdValves(digits);
  }
  await advanceTo(startMs + fingerings.length * noteMs);
};

export const waitForResult = () => advanceTime(RESULT_DELAY_MS);

/** Launches on Standard with `music` imported as "Run", and opens it as written. */
export const openImportedMusic = async (
  music = buildEvenMusic(RUN_MIDIS),
  appOptions = {},
) => {
  const services = await renderApp({
    services: {
      ...createFakeServices(),
      billing: new FakeBilling({ tier: 'standard' }),
    },
    ...appOptions,
  });
  await importFile(services, { ...music, title: 'Run', defaultTranspose: 0 });
  await pressRow('Run');
  return services;
};

/** Presses Play and performs `fingerings` as even notes of `noteMs` at 120 BPM. */
export const playFingerings = async (
  services,
  fingerings = RUN_FINGERINGS,
  { noteMs = 500, delayMs = 0 } = {},
) => {
  await press('Play');
  const startMs = getFirstNoteMs(services, 120) + delayMs;
  await performFingerings(fingerings, startMs, noteMs);
};

/** As `playFingerings`, and then waits for the result sheet. */
export const playToResult = async (services, fingerings?, timing?) => {
  await playFingerings(services, fingerings, timing);
  await holdValves('0');
  await waitForResult();
};

/** Starts and ends with the options sheet closed. */
export const chooseOption = async (name, role = 'switch') => {
  await press('Practice options');
  await press(name, role);
  await press('Close');
};
