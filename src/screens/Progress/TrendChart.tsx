import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chart } from '@/components/charts/Chart';
import { getAxisMaximum } from '@/components/charts/chartGeometry';
import {
  addActivityTotals,
  NO_ACTIVITY,
} from '@/domain/progress/dailyActivity';
import {
  buildTrend,
  getTrendValue,
  type TrendBucket,
  type TrendMetric,
  type TrendPeriod,
} from '@/domain/progress/trends';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useFormatPercent } from '@/hooks/useFormatPercent';
import { useLanguage } from '@/hooks/useLanguage';
import { getFirstWeekday } from '@/i18n/momentLocales';
import { useHistory } from '@/store/HistoryContext';
import { SPACING } from '@/theme/theme';
import type { DailyActivity } from '@/types/history';

/** Distance between labelled buckets, counted from the latest. */
const LABEL_INTERVALS: Record<TrendPeriod, number> = {
  day: 1,
  week: 4,
  month: 2,
};

type TrendChartProps = {
  activity: DailyActivity;
  period: TrendPeriod;
  metric: TrendMetric;
};

export const TrendChart = ({
  activity,
  period,
  metric,
}: TrendChartProps): ReactNode => {
  const { t } = useTranslation('progress');
  const formatPercent = useFormatPercent();
  const dates = useDateLabels();
  const firstWeekday = getFirstWeekday(useLanguage());
  const { today } = useHistory();
  const buckets = useMemo(
    () => buildTrend(activity, period, today, firstWeekday),
    [activity, period, today, firstWeekday],
  );

  const overallValue = getTrendValue(
    buckets.reduce(addActivityTotals, NO_ACTIVITY),
    metric,
  );
  if (overallValue === null) {
    return (
      <AppText color="textMuted" centered style={styles.emptyMessage}>
        {t(`trend.empty.${period}`)}
      </AppText>
    );
  }

  const formatValue = (value: number): string => {
    switch (metric) {
      case 'accuracy':
        return formatPercent(value);
      case 'minutes':
        return value < 1
          ? t('trend.seconds', { value: Math.round(value * 60) })
          : t('trend.minutes', { value: Math.round(value) });
      case 'attempts':
        return t('attempts', { count: value });
    }
  };

  const formatBucket = ({ firstDate, lastDate }: TrendBucket): string => {
    if (period === 'month') {
      return dates.formatMonthAndYear(firstDate);
    }
    return period === 'week' && lastDate >= today
      ? t('dates.thisWeek')
      : dates.formatDayRange(firstDate, lastDate);
  };

  const formatAxisLabel = {
    day: dates.formatWeekday,
    week: dates.formatMonthDay,
    month: dates.formatMonth,
  }[period];

  const points = buckets.map((bucket, index) => ({
    value: getTrendValue(bucket, metric),
    axisLabel:
      (buckets.length - 1 - index) % LABEL_INTERVALS[period] === 0
        ? formatAxisLabel(bucket.firstDate)
        : undefined,
  }));

  return (
    <Chart
      kind={metric === 'accuracy' ? 'line' : 'bar'}
      points={points}
      axisMaximum={metric === 'accuracy' ? 100 : getAxisMaximum(points)}
      summary={t('trend.summary', {
        metric: t(`trend.metrics.${metric}`),
        dates: dates.formatDayRange(buckets[0].firstDate, today),
        value: formatValue(overallValue),
      })}
      describePoint={index => {
        const { value } = points[index];
        return {
          value: value === null ? t('trend.noPractice') : formatValue(value),
          caption: formatBucket(buckets[index]),
        };
      }}
    />
  );
};

const styles = StyleSheet.create({
  emptyMessage: { marginVertical: 'auto', padding: SPACING.lg },
});
