import type { Streak, Streaks } from '@/types/history';

import { getDayNumber } from './localDate';

/** More than one is kept because a time-zone or clock change can fill an earlier gap. */
const MAX_RECENT_STREAK_COUNT = 10;

export const NO_STREAKS: Streaks = { recent: [], longestDays: 0 };

const getLengthDays = ({ firstDay, lastDay }: Streak): number =>
  lastDay - firstDay + 1;

const isWithinOneDay = (streak: Streak, day: number): boolean =>
  day >= streak.firstDay - 1 && day <= streak.lastDay + 1;

export const addPracticeDay = (
  streaks: Streaks,
  localDate: string,
): Streaks => {
  const day = getDayNumber(localDate);
  const adjacent = streaks.recent.filter(streak => isWithinOneDay(streak, day));
  const joined = {
    firstDay: Math.min(day, ...adjacent.map(streak => streak.firstDay)),
    lastDay: Math.max(day, ...adjacent.map(streak => streak.lastDay)),
  };
  return {
    recent: [
      ...streaks.recent.filter(streak => !adjacent.includes(streak)),
      joined,
    ]
      .sort((left, right) => left.firstDay - right.firstDay)
      .slice(-MAX_RECENT_STREAK_COUNT),
    longestDays: Math.max(streaks.longestDays, getLengthDays(joined)),
  };
};

/** A streak stands if it includes yesterday, today or, after travelling west, tomorrow. */
export const getCurrentStreakDays = (
  streaks: Streaks,
  today: string,
): number => {
  const day = getDayNumber(today);
  return Math.max(
    0,
    ...streaks.recent
      .filter(streak => isWithinOneDay(streak, day))
      .map(getLengthDays),
  );
};
