import type { NoteOutcome } from './attempt';
import type { ValveMask } from './pitch';

/** From `timeMs` until the next change, exactly `valveMask` is held. */
export type ValveChange = { timeMs: number; valveMask: ValveMask };

/** A note or rest on the time base of the valve changes. */
export type ScoringTarget = {
  startMs: number;
  endMs: number;
  acceptedValveMasks: readonly ValveMask[];
};

export type NoteScore = {
  /** Share of the scored window in which an accepted mask was held, 0 to 1. */
  credit: number;
  correct: boolean;
};

export type AttemptScore = {
  /** Indexed by `eventIndex`. */
  notes: NoteScore[];
  notesTotal: number;
  notesCorrect: number;
  scorePct: number;
  clean: boolean;
  /** The music needs a valve and none was held, so no note is correct. */
  isNoInput: boolean;
};

export type MistakeKind = 'wrong' | 'late' | 'releasedEarly';

export type Mistake = {
  eventIndex: number;
  /** `null` for a rest. */
  writtenMidi: number | null;
  kind: MistakeKind;
  expectedValveMask: ValveMask;
  /** The unaccepted mask that was held longest. */
  heldValveMask: ValveMask;
};

export type PassReview = AttemptScore & {
  mistakes: Mistake[];
  noteOutcomes: NoteOutcome[];
  /** Set when notes were missed and most presses were right but this late. */
  uniformDelayMs: number | null;
};
