import type { NoteTransition } from './pitch';
import type { MeasureRange } from './song';

/** One completed, scored pass. */
export type Attempt = MeasureRange & {
  id: string;
  songId: string;
  startedAt: string;
  /** `YYYY-MM-DD` in the time zone where the attempt was made. */
  localDate: string;
  tempoBpm: number;
  transpose: number;
  notesTotal: number;
  notesCorrect: number;
  /** Unrounded; displayed rounded down. */
  scorePct: number;
  clean: boolean;
  durationSec: number;
};

/** Result of one pitched note, the input of per-note accuracy. */
export type NoteOutcome = NoteTransition & { correct: boolean };

export type SongStats = {
  bestPct: number;
  averagePct: number;
  attemptCount: number;
  cleanRunCount: number;
  fastestCleanTempoBpm: number | null;
};
