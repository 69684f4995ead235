import moment from 'moment';

import type { ActivityTotals, DailyActivity } from '@/types/history';

import { addActivityTotals, NO_ACTIVITY } from './dailyActivity';
import { getLocalMonth, LOCAL_DATE_FORMAT } from './localDate';

export const TREND_PERIODS = ['day', 'week', 'month'] as const;
export type TrendPeriod = (typeof TREND_PERIODS)[number];

export const TREND_METRICS = ['accuracy', 'minutes', 'attempts'] as const;
export type TrendMetric = (typeof TREND_METRICS)[number];

const BUCKET_COUNTS: Record<TrendPeriod, number> = {
  day: 7,
  week: 12,
  month: 12,
};

/** One day, week or month, between inclusive local dates. */
export type TrendBucket = ActivityTotals & {
  firstDate: string;
  lastDate: string;
};

/** UTC has no daylight saving, so calendar arithmetic in it is exact. */
const getPeriodStart = (
  period: TrendPeriod,
  today: string,
  firstWeekday: number,
): moment.Moment => {
  const date = moment.utc(today);
  return period === 'week'
    ? date.subtract((date.day() - firstWeekday + 7) % 7, 'days')
    : date.startOf(period);
};

/** The months (`YYYY-MM`) whose activity any trend ending on `today` needs. */
export const listTrendMonths = (today: string): string[] =>
  buildTrend({}, 'month', today, 0).map(({ firstDate }) =>
    getLocalMonth(firstDate),
  );

/** Oldest first; the last bucket contains `today`. `firstWeekday` 0 is Sunday. */
export const buildTrend = (
  activity: DailyActivity,
  period: TrendPeriod,
  today: string,
  firstWeekday: number,
): TrendBucket[] => {
  const bucketCount = BUCKET_COUNTS[period];
  const latestStart = getPeriodStart(period, today, firstWeekday);
  const dates = Object.keys(activity);
  return Array.from({ length: bucketCount }, (_, index) => {
    const start = latestStart.clone().subtract(bucketCount - 1 - index, period);
    const end = start.clone().add(1, period).subtract(1, 'day');
    const firstDate = start.format(LOCAL_DATE_FORMAT);
    const lastDate = end.format(LOCAL_DATE_FORMAT);
    const totals = dates
      .filter(date => date >= firstDate && date <= lastDate)
      .map(date => activity[date])
      .reduce(addActivityTotals, NO_ACTIVITY);
    return { ...totals, firstDate, lastDate };
  });
};

/** `null` without practice, which is a gap and not 0% accuracy. */
export const getTrendValue = (
  totals: ActivityTotals,
  metric: TrendMetric,
): number | null => {
  if (totals.attemptCount === 0) {
    return null;
  }
  switch (metric) {
    case 'accuracy':
      return totals.scoreSumPct / totals.attemptCount;
    case 'minutes':
      return totals.durationSec / 60;
    case 'attempts':
      return totals.attemptCount;
  }
};
