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
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { readDailyActivity } from '@/services/history/activityRepository';
import type { RecordReader } from '@/services/storage/recordStore';
import { useHistory } from '@/store/HistoryContext';
import { SPACING } from '@/theme/theme';

import { TrendChart } from './TrendChart';

/** Reserved, so that nothing below moves when the chart loads. */
const CHART_HEIGHT = 206;

type TrendSectionProps = {
  /** Shown above the controls, which are beside the chart in landscape. */
  header: ReactNode;
};

export const TrendSection = ({ header }: TrendSectionProps): ReactNode => {
  const { t } = useTranslation('progress');
  const isLandscape = useIsLandscape();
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

  const metricChoices = (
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
  );

  return (
    <View style={[styles.group, isLandscape && styles.columns]}>
      <View style={[styles.group, isLandscape && styles.column]}>
        {header}
        <SegmentedControl
          label={t('trend.periodLabel')}
          options={TREND_PERIODS.map(value => ({
            value,
            label: t(`trend.periods.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
        {isLandscape && metricChoices}
      </View>
      <Panel style={[styles.panel, isLandscape && styles.column]}>
        {!isLandscape && metricChoices}
        <View style={styles.chart}>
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
        </View>
      </Panel>
    </View>
  );
};

const styles = StyleSheet.create({
  group: { gap: SPACING.md },
  columns: { flexDirection: 'row' },
  column: { width: '50%', flexShrink: 1 },
  panel: { paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  chart: { minHeight: CHART_HEIGHT },
  metrics: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
});
