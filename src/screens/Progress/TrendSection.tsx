import { useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { HistoryReadError } from '@/components/HistoryReadError';
import { LoadingState } from '@/components/LoadingState';
import { Panel } from '@/components/Panel';
import { PillButton } from '@/components/Pill';
import { SegmentedControl } from '@/components/SegmentedControl';
import {
  listTrendMonths,
  TREND_METRICS,
  TREND_PERIODS,
  type TrendMetric,
  type TrendPeriod,
} from '@/domain/progress/trends';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { readDailyActivity } from '@/services/history/activityRepository';
import type { RecordReader } from '@/services/storage/recordStore';
import { useHistory } from '@/store/HistoryContext';
import { SPACING } from '@/theme/theme';

import { TrendChart } from './TrendChart';

/** The height with a chart, so that nothing below moves when it loads. */
const PANEL_HEIGHT = 276;

export const TrendSection = (): ReactNode => {
  const { t } = useTranslation('progress');
  const { today } = useHistory();
  const [period, setPeriod] = useState<TrendPeriod>('day');
  const [metric, setMetric] = useState<TrendMetric>('accuracy');
  const activity = useHistoryQuery(
    useCallback(
      (reader: RecordReader) =>
        readDailyActivity(reader, listTrendMonths(today)),
      [today],
    ),
  );

  return (
    <>
      <SegmentedControl
        label={t('trend.periodLabel')}
        options={TREND_PERIODS.map(value => ({
          value,
          label: t(`trend.periods.${value}`),
        }))}
        value={period}
        onChange={setPeriod}
      />
      <Panel style={styles.panel}>
        <View
          role="radiogroup"
          aria-label={t('trend.metricLabel')}
          style={styles.metrics}
        >
          {TREND_METRICS.map(value => (
            <PillButton
              key={value}
              label={t(`trend.metrics.${value}`)}
              checked={value === metric}
              onPress={() => setMetric(value)}
            />
          ))}
        </View>
        {activity.status === 'loading' && <LoadingState />}
        {activity.status === 'error' && (
          <HistoryReadError onRetry={activity.retry} />
        )}
        {activity.status === 'loaded' && (
          <TrendChart
            key={period}
            activity={activity.value}
            period={period}
            metric={metric}
          />
        )}
      </Panel>
    </>
  );
};

const styles = StyleSheet.create({
  panel: {
    minHeight: PANEL_HEIGHT,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
  },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
