import type { NoteOutcome } from '@/types/attempt';
import type { AccuracyEstimate, NoteAccuracy } from '@/types/history';
import type { NoteTransition } from '@/types/pitch';
import { mergeRecords } from '@/utils/collections';

/** Weight of the latest play. One miss makes a note weak for its next few plays. */
const LATEST_PLAY_WEIGHT = 0.15;
const WEAK_BELOW_PCT = 90;
const TRANSITION_KEY_SEPARATOR = '>';

/** Bounded by the range: 31 notes, and 31 × 30 changes between them. */
export const NO_NOTE_ACCURACY: NoteAccuracy = { notes: {}, transitions: {} };

export type WeakTransition = NoteTransition & {
  fromWrittenMidi: number;
  accuracyPct: number;
};

/** The plain mean of the first few plays, then an exponential moving average. */
const addPlay = (
  estimate: AccuracyEstimate | undefined,
  correct: boolean,
): AccuracyEstimate => {
  const { accuracy, playCount } = estimate ?? { accuracy: 0, playCount: 0 };
  const weight = Math.max(1 / (playCount + 1), LATEST_PLAY_WEIGHT);
  return {
    accuracy: accuracy + weight * (Number(correct) - accuracy),
    playCount: playCount + 1,
  };
};

/** Rounds to nearest, because a moving average never returns to exactly 1. */
const getAccuracyPct = ({ accuracy }: AccuracyEstimate): number =>
  Math.round(accuracy * 100);

export const addNoteOutcomes = (
  noteAccuracy: NoteAccuracy,
  outcomes: readonly NoteOutcome[],
): NoteAccuracy => {
  const notes = { ...noteAccuracy.notes };
  const transitions = { ...noteAccuracy.transitions };
  for (const { fromWrittenMidi, toWrittenMidi, correct } of outcomes) {
    notes[toWrittenMidi] = addPlay(notes[toWrittenMidi], correct);
    if (fromWrittenMidi !== null && fromWrittenMidi !== toWrittenMidi) {
      const key = fromWrittenMidi + TRANSITION_KEY_SEPARATOR + toWrittenMidi;
      transitions[key] = addPlay(transitions[key], correct);
    }
  }
  return { notes, transitions };
};

/** `null` for a note that was never played. */
export const getNoteAccuracyPct = (
  noteAccuracy: NoteAccuracy,
  writtenMidi: number,
): number | null => {
  const estimate = noteAccuracy.notes[writtenMidi];
  return estimate ? getAccuracyPct(estimate) : null;
};

/** A note that was never played is not weak. */
export const isWeakNote = (
  noteAccuracy: NoteAccuracy,
  writtenMidi: number,
): boolean =>
  (getNoteAccuracyPct(noteAccuracy, writtenMidi) ?? 100) < WEAK_BELOW_PCT;

/** Least accurate first; of equally accurate changes, the most played. */
export const listWeakestTransitions = (
  noteAccuracy: NoteAccuracy,
  maxCount: number,
): WeakTransition[] =>
  Object.entries(noteAccuracy.transitions)
    .filter(([, estimate]) => getAccuracyPct(estimate) < WEAK_BELOW_PCT)
    .sort(
      ([, left], [, right]) =>
        left.accuracy - right.accuracy || right.playCount - left.playCount,
    )
    .slice(0, maxCount)
    .map(([key, estimate]) => {
      const [fromWrittenMidi, toWrittenMidi] = key
        .split(TRANSITION_KEY_SEPARATOR)
        .map(Number);
      return {
        fromWrittenMidi,
        toWrittenMidi,
        accuracyPct: getAccuracyPct(estimate),
      };
    });

const selectMostPlayed = (
  left: AccuracyEstimate,
  right: AccuracyEstimate,
): AccuracyEstimate => (right.playCount > left.playCount ? right : left);

/** Two estimates may share plays and cannot be added, so the better-founded one is kept. */
export const mergeNoteAccuracy = (
  left: NoteAccuracy,
  right: NoteAccuracy,
): NoteAccuracy => ({
  notes: mergeRecords(left.notes, right.notes, selectMostPlayed),
  transitions: mergeRecords(
    left.transitions,
    right.transitions,
    selectMostPlayed,
  ),
});
