import type { NoteOutcome } from '@/types/attempt';
import type { SelectedAlternates } from '@/types/pitch';
import type {
  AttemptScore,
  Mistake,
  PassReview,
  ValveChange,
} from '@/types/scoring';
import type { Timeline } from '@/types/timeline';
import { groupItems } from '@/utils/collections';

import { diagnoseMistake } from './diagnoseMistake';
import { detectUniformDelayMs } from './lateness';
import { listScoringTargets, scoreAttempt } from './scoreAttempt';
import { scoreNote } from './scoreNote';
import { shiftValveChanges } from './valveChanges';

const listNoteOutcomes = (
  { events }: Timeline,
  score: AttemptScore,
): NoteOutcome[] =>
  events.flatMap(({ writtenMidi }, eventIndex) =>
    writtenMidi === null
      ? []
      : {
          fromWrittenMidi: events[eventIndex - 1]?.writtenMidi ?? null,
          toWrittenMidi: writtenMidi,
          correct: score.notes[eventIndex].correct,
        },
  );

/** Scores one pass like `scoreAttempt`, and explains each miss. */
export const reviewPass = (
  timeline: Timeline,
  changes: readonly ValveChange[],
  selectedAlternates: SelectedAlternates = {},
): PassReview => {
  const score = scoreAttempt(timeline, changes, selectedAlternates);
  if (score.isNoInput) {
    // An unplayed pass says nothing about which fingerings the player knows.
    return { ...score, mistakes: [], noteOutcomes: [], uniformDelayMs: null };
  }

  const targets = listScoringTargets(timeline, selectedAlternates);
  const uniformDelayMs = score.clean
    ? null
    : detectUniformDelayMs(targets, changes);
  const undelayedChanges = shiftValveChanges(changes, -(uniformDelayMs ?? 0));

  const mistakes = targets.flatMap((target, eventIndex): Mistake[] => {
    if (score.notes[eventIndex].correct) {
      return [];
    }
    const { kind, heldValveMask } = diagnoseMistake(target, changes);
    // A delay longer than the note moves the right press past the scored window.
    const isOnlyDelayed = scoreNote(target, undelayedChanges).correct;
    return [
      {
        eventIndex,
        writtenMidi: timeline.events[eventIndex].writtenMidi,
        kind: isOnlyDelayed ? 'late' : kind,
        expectedValveMask: target.acceptedValveMasks[0],
        heldValveMask,
      },
    ];
  });

  const noteOutcomes = listNoteOutcomes(timeline, score);
  return { ...score, mistakes, noteOutcomes, uniformDelayMs };
};

/** Groups by pitch, the most missed first; equal counts keep the order of the music. */
export const groupMistakes = (mistakes: readonly Mistake[]): Mistake[][] =>
  [
    ...groupItems(mistakes, ({ writtenMidi }) => `${writtenMidi}`).values(),
  ].sort((first, second) => second.length - first.length);
