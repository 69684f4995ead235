import type { Attempt } from '@/types/attempt';
import type { DailyActivity, HistoryTotals } from '@/types/history';

import { addActivityTotals, NO_ACTIVITY } from './dailyActivity';
import { addToSongTotals } from './songTotals';
import { addPracticeDay, NO_STREAKS } from './streaks';

const RECENT_ATTEMPT_ID_COUNT = 100;

/** Oldest first. UTC times in ISO format order like their text. */
export const sortByStartTime = (attempts: Attempt[]): Attempt[] =>
  [...attempts].sort(
    (left, right) =>
      Number(left.startedAt > right.startedAt) -
      Number(left.startedAt < right.startedAt),
  );

export const addToHistoryTotals = (
  totals: HistoryTotals,
  attempt: Attempt,
): HistoryTotals => ({
  songs: {
    ...totals.songs,
    [attempt.songId]: addToSongTotals(totals.songs[attempt.songId], attempt),
  },
  latestAttempt: attempt,
  recentAttemptIds: [...totals.recentAttemptIds, attempt.id].slice(
    -RECENT_ATTEMPT_ID_COUNT,
  ),
  attemptCount: totals.attemptCount + 1,
  durationSec: totals.durationSec + attempt.durationSec,
  streaks: addPracticeDay(totals.streaks, attempt.localDate),
});

/** `activity` must cover `attempts` and those of deleted songs. */
export const computeHistoryTotals = (
  attempts: Attempt[],
  activity: DailyActivity,
): HistoryTotals => {
  const sortedAttempts = sortByStartTime(attempts);
  const songs: HistoryTotals['songs'] = {};
  for (const attempt of sortedAttempts) {
    songs[attempt.songId] = addToSongTotals(songs[attempt.songId], attempt);
  }
  const { attemptCount, durationSec } = Object.values(activity).reduce(
    addActivityTotals,
    NO_ACTIVITY,
  );
  return {
    songs,
    latestAttempt: sortedAttempts[sortedAttempts.length - 1] ?? null,
    recentAttemptIds: sortedAttempts
      .slice(-RECENT_ATTEMPT_ID_COUNT)
      .map(attempt => attempt.id),
    attemptCount,
    durationSec,
    streaks: Object.keys(activity).sort().reduce(addPracticeDay, NO_STREAKS),
  };
};
