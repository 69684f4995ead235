import type { NoteScore, ScoringTarget, ValveChange } from '@/types/scoring';

import { listHeldSpans } from './valveChanges';

const GRACE_MS = 50;
const MIN_CORRECT_CREDIT = 0.6;

/** Keeps a credit of exactly 60% correct despite binary rounding of timestamps. */
const CREDIT_TOLERANCE = 1e-6;

type ScoredWindow = { startMs: number; endMs: number };

/** The note without the grace at each edge: 50 ms, or a third of a shorter note. */
export const getScoredWindow = ({
  startMs,
  endMs,
}: ScoringTarget): ScoredWindow => {
  const graceMs = Math.min(GRACE_MS, (endMs - startMs) / 3);
  return { startMs: startMs + graceMs, endMs: endMs - graceMs };
};

/** Credit from 0 to 1 that `target` has earned by `untilMs`. */
export const computeCredit = (
  target: ScoringTarget,
  changes: readonly ValveChange[],
  untilMs = Infinity,
): number => {
  const { startMs, endMs } = getScoredWindow(target);
  const acceptedMs = listHeldSpans(changes, startMs, Math.min(endMs, untilMs))
    .filter(span => target.acceptedValveMasks.includes(span.valveMask))
    .reduce((totalMs, span) => totalMs + span.durationMs, 0);
  return acceptedMs / (endMs - startMs);
};

export const scoreNote = (
  target: ScoringTarget,
  changes: readonly ValveChange[],
): NoteScore => {
  const credit = computeCredit(target, changes);
  return { credit, correct: credit >= MIN_CORRECT_CREDIT - CREDIT_TOLERANCE };
};
