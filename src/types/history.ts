import type { Attempt } from './attempt';

/** What one attempt adds to its day. It outlives the attempt's song. */
export type ActivityEntry = Pick<
  Attempt,
  'id' | 'localDate' | 'scorePct' | 'durationSec'
>;

export type ActivityTotals = {
  attemptCount: number;
  durationSec: number;
  scoreSumPct: number;
};

/** Keyed by local date. A day without an attempt has no entry. */
export type DailyActivity = Record<string, ActivityTotals>;

export type SongTotals = {
  attemptCount: number;
  scoreSumPct: number;
  bestPct: number;
  bestUntransposedPct: number;
  cleanRunCount: number;
  fastestCleanTempoBpm: number | null;
  /** Distinct transpositions of clean runs, modulo 12. */
  cleanTransposes: number[];
  lastStartedAt: string;
};

/** Consecutive practice days, as inclusive day numbers (`getDayNumber`). */
export type Streak = { firstDay: number; lastDay: number };

export type Streaks = {
  /** The latest few, in date order. */
  recent: Streak[];
  longestDays: number;
};

/** Everything derived from the attempts whose size is independent of their count. */
export type HistoryTotals = {
  /** Keyed by song id. */
  songs: Record<string, SongTotals>;
  latestAttempt: Attempt | null;
  /** Recognizes the retry of a save that was already committed. */
  recentAttemptIds: string[];
  /** Includes deleted songs, as do `durationSec` and `streaks`. */
  attemptCount: number;
  durationSec: number;
  streaks: Streaks;
};

export type AccuracyEstimate = {
  /** Share of correct plays from 0 to 1, weighted to recent ones. */
  accuracy: number;
  playCount: number;
};

export type NoteAccuracy = {
  /** Keyed by written MIDI number. */
  notes: Record<string, AccuracyEstimate>;
  /** Keyed by two written MIDI numbers, such as `62>64`. */
  transitions: Record<string, AccuracyEstimate>;
};

/** ISO time of unlocking, keyed by badge id. */
export type UnlockedBadges = Record<string, string>;
