import { StyleSheet } from 'react-native';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';

import { buildMeasures } from '@/domain/music/events';
import { TICKS_PER_QUARTER } from '@/domain/music/ticks';
import { convertWrittenToConcert } from '@/domain/theory/pitch';
import { readSongAttempts } from '@/services/history/attemptRepository';
import { createRecordStore } from '@/services/storage/recordStore';

import { createFakeServices } from './createFakeServices';
import { importFile, pressRow } from './library';
import { advanceTime, press, renderApp } from './renderApp';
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

export const readAttempts = (services, songId) =>
  readSongAttempts(createRecordStore(services.storage), songId);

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

/** Written D4, E4, F4 and A♭4: every note needs a different, closed fingering. */
export const RUN_MIDIS = [62, 64, 65, 68];
export const RUN_FINGERINGS = ['13', '12', '1', '23'];

/** Music in written C major and 4/4, with one note of `durationBeats` for each of `writtenMidis`. */
export const buildEvenMusic = (writtenMidis, durationBeats = 1) => ({
  concertKey: 10,
  mode: 'major' as const,
  tempoBpm: 120,
  timeSig: '4/4' as const,
  measures: buildMeasures(
    writtenMidis.map((writtenMidi, index) => ({
      startTick: index * durationBeats * TICKS_PER_QUARTER,
      durationTicks: durationBeats * TICKS_PER_QUARTER,
      concertMidi: writtenMidi && convertWrittenToConcert(writtenMidi),
      accidental: 'none',
    })),
    '4/4',
  ),
});

export const repeatItems = (items, repeatCount) =>
  Array.from({ length: repeatCount }, () => items).flat();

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
