import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { systemClock } from '@/platform/systemClock';
import { startLearnRun } from '@/services/practice/learnRun';
import { createValveLog } from '@/services/practice/valveLog';

import { buildEvenMusic } from '../../support/scoring';

/** Each note lasts 500 ms. */
const startRun = (writtenMidis, isLooping = false) => {
  const valveLog = createValveLog();
  const onProgress = jest.fn();
  const playNote = jest.fn();
  const onEnd = jest.fn();
  valveLog.recordTouch(performance.now(), 0);
  const stop = startLearnRun({
    timeline: buildTimeline(buildEvenMusic(writtenMidis), 0, 120),
    selectedAlternates: {},
    valveLog,
    clock: systemClock,
    isLooping,
    onProgress,
    onCreditRamp: jest.fn(),
    playNote,
    onEnd,
  });
  const holdMask = (valveMask, durationMs) => {
    valveLog.recordTouch(performance.now(), valveMask);
    jest.advanceTimersByTime(durationMs);
  };
  const getProgress = () => onProgress.mock.lastCall[0];
  return { holdMask, getProgress, playNote, onEnd, stop };
};

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

it('waits in silence while the wrong valves are held', () => {
  const run = startRun([62, 64]);

  run.holdMask(1, 20_000);

  expect(run.getProgress().eventIndex).toBe(0);
  expect(run.playNote).not.toHaveBeenCalled();
});

it('sounds the note at concert pitch and moves on once its valves are held', () => {
  const run = startRun([62, 64]);

  run.holdMask(5, 60);

  expect(run.playNote.mock.calls).toEqual([[60, 500]]);
  expect(run.getProgress().eventIndex).toBe(1);
});

it('ignores a mask that the fingers only pass through', () => {
  const run = startRun([65, 64]);

  run.holdMask(1, 20);
  run.holdMask(5, 500);

  expect(run.getProgress().eventIndex).toBe(0);
});

it.each([
  ['an open note', [60, 62], 0],
  ['a rest', [null, 62], 0],
  ['a note that is repeated', [62, 62, 64], 5],
])('gives %s its full value', (_title, writtenMidis, valveMask) => {
  const run = startRun(writtenMidis);
  run.holdMask(valveMask, 550);
  expect(run.getProgress().eventIndex).toBe(0);

  run.holdMask(valveMask, 10);

  expect(run.getProgress().eventIndex).toBe(1);
});

it('offers the fingering after three seconds on one note', () => {
  const run = startRun([62]);

  run.holdMask(1, 3000);

  expect(run.getProgress().isHintDue).toBe(true);
});

it('ends after the last note', () => {
  const run = startRun([62]);

  run.holdMask(5, 560);

  expect(run.onEnd.mock.calls).toEqual([['completed']]);
});

it('returns to the first note in a loop', () => {
  const run = startRun([62, 64], true);

  run.holdMask(5, 60);
  run.holdMask(3, 560);

  expect(run.getProgress()).toMatchObject({ eventIndex: 0, results: [] });
});

it.each([
  ['while it waits', [62]],
  ['in a loop of open notes', [60]],
])('ends after five minutes without a touch %s', (_title, writtenMidis) => {
  const run = startRun(writtenMidis, true);

  jest.advanceTimersByTime(301_000);

  expect(run.onEnd.mock.calls).toEqual([['idle']]);
});

it('sounds nothing after it is stopped', () => {
  const run = startRun([62]);

  run.stop();
  run.holdMask(5, 1000);

  expect(run.playNote).not.toHaveBeenCalled();
});
