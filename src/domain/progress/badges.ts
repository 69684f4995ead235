import type { HistoryTotals, UnlockedBadges } from '@/types/history';

import { getDisplayedPercent } from '../displayedPercent';

const MASTERED_SCALE_PCT = 90;

export type BadgeMetrics = {
  attemptCount: number;
  cleanRunCount: number;
  streakDays: number;
  practiceMinutes: number;
  cleanTempoBpm: number;
  songCount: number;
  /** The most keys in which one song was played clean. */
  cleanKeyCount: number;
  masteredScaleCount: number;
};

type BadgeRule = { metric: keyof BadgeMetrics; target: number };

/** In display order. The ids are stored. */
export const BADGE_RULES = {
  firstAttempt: { metric: 'attemptCount', target: 1 },
  firstCleanRun: { metric: 'cleanRunCount', target: 1 },
  streak3: { metric: 'streakDays', target: 3 },
  songs5: { metric: 'songCount', target: 5 },
  cleanRuns10: { metric: 'cleanRunCount', target: 10 },
  oneHour: { metric: 'practiceMinutes', target: 60 },
  streak7: { metric: 'streakDays', target: 7 },
  tempo120: { metric: 'cleanTempoBpm', target: 120 },
  keys3: { metric: 'cleanKeyCount', target: 3 },
  attempts100: { metric: 'attemptCount', target: 100 },
  everyMajorScale: { metric: 'masteredScaleCount', target: 7 },
  songs25: { metric: 'songCount', target: 25 },
  cleanRuns100: { metric: 'cleanRunCount', target: 100 },
  tenHours: { metric: 'practiceMinutes', target: 600 },
  streak30: { metric: 'streakDays', target: 30 },
  tempo180: { metric: 'cleanTempoBpm', target: 180 },
  keys12: { metric: 'cleanKeyCount', target: 12 },
  attempts1000: { metric: 'attemptCount', target: 1000 },
} as const satisfies Record<string, BadgeRule>;

export type BadgeId = keyof typeof BADGE_RULES;

export const BADGE_IDS = Object.keys(BADGE_RULES) as BadgeId[];

export const computeBadgeMetrics = (
  totals: HistoryTotals,
  majorScaleIds: readonly string[],
): BadgeMetrics => {
  const songs = Object.values(totals.songs);
  return {
    attemptCount: totals.attemptCount,
    cleanRunCount: songs.reduce((sum, song) => sum + song.cleanRunCount, 0),
    streakDays: totals.streaks.longestDays,
    practiceMinutes: Math.floor(totals.durationSec / 60),
    cleanTempoBpm: Math.max(
      0,
      ...songs.map(song => song.fastestCleanTempoBpm ?? 0),
    ),
    songCount: songs.length,
    cleanKeyCount: Math.max(
      0,
      ...songs.map(song => song.cleanTransposes.length),
    ),
    masteredScaleCount: majorScaleIds.filter(
      songId =>
        getDisplayedPercent(totals.songs[songId]?.bestUntransposedPct ?? 0) >=
        MASTERED_SCALE_PCT,
    ).length,
  };
};

/** Adds the badges whose rule `metrics` meets. An unlocked badge keeps its time. */
export const unlockEarnedBadges = (
  unlockedBadges: UnlockedBadges,
  metrics: BadgeMetrics,
  unlockedAt: string,
): UnlockedBadges => {
  const earnedIds = BADGE_IDS.filter(
    badgeId =>
      metrics[BADGE_RULES[badgeId].metric] >= BADGE_RULES[badgeId].target,
  );
  return {
    ...Object.fromEntries(earnedIds.map(badgeId => [badgeId, unlockedAt])),
    ...unlockedBadges,
  };
};
