import type { Attempt, SongStats } from '@/types/attempt';
import type { SongTotals } from '@/types/history';

import { getDisplayedPercent } from '../displayedPercent';

const KEY_COUNT = 12;

const NO_SONG_TOTALS: SongTotals = {
  attemptCount: 0,
  scoreSumPct: 0,
  bestPct: 0,
  bestUntransposedPct: 0,
  cleanRunCount: 0,
  fastestCleanTempoBpm: null,
  cleanTransposes: [],
  lastStartedAt: '',
};

export const addToSongTotals = (
  totals: SongTotals | undefined,
  attempt: Attempt,
): SongTotals => {
  const result = { ...(totals ?? NO_SONG_TOTALS) };
  result.attemptCount += 1;
  result.scoreSumPct += attempt.scorePct;
  result.bestPct = Math.max(result.bestPct, attempt.scorePct);
  result.lastStartedAt = attempt.startedAt;
  if (attempt.transpose === 0) {
    result.bestUntransposedPct = Math.max(
      result.bestUntransposedPct,
      attempt.scorePct,
    );
  }
  if (attempt.clean) {
    result.cleanRunCount += 1;
    result.fastestCleanTempoBpm = Math.max(
      result.fastestCleanTempoBpm ?? 0,
      attempt.tempoBpm,
    );
    const transpose = (attempt.transpose + KEY_COUNT) % KEY_COUNT;
    if (!result.cleanTransposes.includes(transpose)) {
      result.cleanTransposes = [...result.cleanTransposes, transpose];
    }
  }
  return result;
};

export const deriveSongStats = (totals: SongTotals): SongStats => ({
  bestPct: totals.bestPct,
  averagePct: totals.scoreSumPct / totals.attemptCount,
  attemptCount: totals.attemptCount,
  cleanRunCount: totals.cleanRunCount,
  fastestCleanTempoBpm: totals.fastestCleanTempoBpm,
});

/** Compares displayed values, and needs an earlier attempt. */
export const isNewBestScore = (
  earlierTotals: SongTotals | undefined,
  scorePct: number,
): boolean =>
  earlierTotals !== undefined &&
  getDisplayedPercent(scorePct) > getDisplayedPercent(earlierTotals.bestPct);
