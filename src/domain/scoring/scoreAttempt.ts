import type { SelectedAlternates } from '@/types/pitch';
import type { AttemptScore, ScoringTarget, ValveChange } from '@/types/scoring';
import type { Timeline } from '@/types/timeline';

import { scoreNote } from './scoreNote';
import { listHeldSpans } from './valveChanges';
import { getAcceptedValveMasks } from '../theory/fingerings';

export const listScoringTargets = (
  timeline: Timeline,
  selectedAlternates: SelectedAlternates,
): ScoringTarget[] =>
  timeline.events.map(({ startMs, endMs, writtenMidi }) => ({
    startMs,
    endMs,
    acceptedValveMasks: getAcceptedValveMasks(writtenMidi, selectedAlternates),
  }));

const isUnplayed = (
  targets: readonly ScoringTarget[],
  changes: readonly ValveChange[],
): boolean =>
  targets.some(target => !target.acceptedValveMasks.includes(0)) &&
  listHeldSpans(
    changes,
    targets[0].startMs,
    targets[targets.length - 1].endMs,
  ).every(span => span.valveMask === 0);

/**
 * Scores one pass. `changes` are in time order and on the timeline's time base;
 * a change made during the count-in has a time before the first event.
 */
export const scoreAttempt = (
  timeline: Timeline,
  changes: readonly ValveChange[],
  selectedAlternates: SelectedAlternates = {},
): AttemptScore => {
  const targets = listScoringTargets(timeline, selectedAlternates);
  const isNoInput = isUnplayed(targets, changes);
  const notes = targets.map(target =>
    isNoInput ? { credit: 0, correct: false } : scoreNote(target, changes),
  );
  const notesCorrect = notes.filter(note => note.correct).length;
  return {
    notes,
    notesTotal: notes.length,
    notesCorrect,
    scorePct: (notesCorrect / notes.length) * 100,
    clean: notesCorrect === notes.length,
    isNoInput,
  };
};
