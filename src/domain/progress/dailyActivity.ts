import type {
  ActivityEntry,
  ActivityTotals,
  DailyActivity,
} from '@/types/history';
import { mergeRecords } from '@/utils/collections';

export const NO_ACTIVITY: ActivityTotals = {
  attemptCount: 0,
  durationSec: 0,
  scoreSumPct: 0,
};

export const addActivityTotals = (
  left: ActivityTotals,
  right: ActivityTotals,
): ActivityTotals => ({
  attemptCount: left.attemptCount + right.attemptCount,
  durationSec: left.durationSec + right.durationSec,
  scoreSumPct: left.scoreSumPct + right.scoreSumPct,
});

export const addActivityEntries = (
  activity: DailyActivity,
  entries: ActivityEntry[],
): DailyActivity => {
  const result = { ...activity };
  for (const { localDate, durationSec, scorePct } of entries) {
    result[localDate] = addActivityTotals(result[localDate] ?? NO_ACTIVITY, {
      attemptCount: 1,
      durationSec,
      scoreSumPct: scorePct,
    });
  }
  return result;
};

/** Both sides describe the same days, so each day takes the side with more attempts. */
export const mergeDailyActivity = (
  left: DailyActivity,
  right: DailyActivity,
): DailyActivity =>
  mergeRecords(left, right, (leftDay, rightDay) =>
    rightDay.attemptCount > leftDay.attemptCount ? rightDay : leftDay,
  );
