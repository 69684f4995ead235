import {
  addNoteOutcomes,
  getNoteAccuracyPct,
  isWeakNote,
  listWeakestTransitions,
  mergeNoteAccuracy,
  NO_NOTE_ACCURACY,
} from '@/domain/progress/noteAccuracy';

import { buildOutcome } from '../../support/history';

const repeatOutcome = (count, correct) =>
  Array(count).fill(buildOutcome(60, 62, correct));
const buildAccuracy = (...outcomes) =>
  addNoteOutcomes(NO_NOTE_ACCURACY, outcomes.flat());

it('has no accuracy for a note that was never played', () => {
  expect(getNoteAccuracyPct(NO_NOTE_ACCURACY, 62)).toBeNull();
});

it('does not call an unplayed note weak', () => {
  expect(isWeakNote(NO_NOTE_ACCURACY, 62)).toBe(false);
});

it('uses the plain mean of the first plays', () => {
  const accuracy = buildAccuracy(
    repeatOutcome(1, false),
    repeatOutcome(3, true),
  );

  expect(getNoteAccuracyPct(accuracy, 62)).toBe(75);
});

it('lets 20 recent correct plays outweigh 200 earlier misses', () => {
  const accuracy = buildAccuracy(
    repeatOutcome(200, false),
    repeatOutcome(20, true),
  );

  expect(getNoteAccuracyPct(accuracy, 62)).toBe(96);
});

it('calls a note weak right after a miss', () => {
  const accuracy = buildAccuracy(
    repeatOutcome(200, true),
    repeatOutcome(1, false),
  );

  expect(isWeakNote(accuracy, 62)).toBe(true);
});

it('keeps one estimate however often a change is played', () => {
  const { transitions } = buildAccuracy(repeatOutcome(5000, true));

  expect(Object.keys(transitions)).toEqual(['60>62']);
});

it('counts neither a first nor a repeated note as a change', () => {
  const accuracy = buildAccuracy(
    buildOutcome(null, 62, false),
    buildOutcome(62, 62, false),
  );

  expect(accuracy.transitions).toEqual({});
});

it('lists the missed changes, least accurate first', () => {
  const accuracy = buildAccuracy(
    buildOutcome(60, 62, true),
    buildOutcome(60, 62, false),
    buildOutcome(62, 64, true),
    buildOutcome(64, 66, false),
  );

  expect(listWeakestTransitions(accuracy, 5)).toEqual([
    { fromWrittenMidi: 64, toWrittenMidi: 66, accuracyPct: 0 },
    { fromWrittenMidi: 60, toWrittenMidi: 62, accuracyPct: 50 },
  ]);
});

it('merges to the estimate with more plays', () => {
  const merged = mergeNoteAccuracy(
    buildAccuracy(repeatOutcome(2, false)),
    buildAccuracy(repeatOutcome(30, true)),
  );

  expect(getNoteAccuracyPct(merged, 62)).toBe(100);
});
