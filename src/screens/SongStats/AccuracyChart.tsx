import { useMemo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Chart } from '@/components/charts/Chart';
import { Panel } from '@/components/Panel';
import { buildAttemptSeries } from '@/domain/progress/attemptSeries';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useFormatPercent } from '@/hooks/useFormatPercent';
import { SPACING } from '@/theme/theme';
import type { Attempt } from '@/types/attempt';
import type { Song } from '@/types/song';

import { useDescribeTempoAndKey } from './useDescribeTempoAndKey';

type AccuracyChartProps = {
  song: Song;
  /** Oldest first; at least one. */
  attempts: Attempt[];
};

export const AccuracyChart = ({
  song,
  attempts,
}: AccuracyChartProps): ReactNode => {
  const { t } = useTranslation('progress');
  const formatPercent = useFormatPercent();
  const dates = useDateLabels();
  const describeTempoAndKey = useDescribeTempoAndKey(song);
  const series = useMemo(() => buildAttemptSeries(attempts), [attempts]);
  const lastIndex = series.length - 1;
  const groupSize = series[0].attempts.length;

  // Keyed by text, so that a day is labelled once, at its last labelled point.
  const indexByAxisLabel = new Map(
    [0, Math.floor(lastIndex / 2), lastIndex].map(index => {
      const group = series[index].attempts;
      return [dates.formatAxisDay(group[group.length - 1].startedAt), index];
    }),
  );
  const findAxisLabel = (index: number): string | undefined =>
    [...indexByAxisLabel].find(([, labelIndex]) => labelIndex === index)?.[0];

  const describeDates = (group: Attempt[]): string =>
    group.length === 1
      ? dates.formatDayAndTime(group[0].startedAt)
      : dates.formatDayRange(
          group[0].startedAt,
          group[group.length - 1].startedAt,
        );

  return (
    <Panel style={styles.panel}>
      <AppText role="heading" variant="strong">
        {t('stats.chartTitle')}
      </AppText>
      <Chart
        kind="line"
        points={series.map((point, index) => ({
          value: point.averagePct,
          isClean: point.isClean,
          axisLabel: findAxisLabel(index),
        }))}
        axisMaximum={100}
        summary={t('stats.chartSummary', {
          count: attempts.length,
          first: formatPercent(series[0].averagePct),
          last: formatPercent(series[lastIndex].averagePct),
        })}
        describePoint={index => ({
          value: formatPercent(series[index].averagePct),
          caption: [describeDates, describeTempoAndKey]
            .map(describe => describe(series[index].attempts))
            .join('\n'),
        })}
      />
      {groupSize > 1 && (
        <AppText variant="secondary" color="textMuted" centered>
          {t('stats.groupNote', { count: groupSize })}
        </AppText>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  panel: { gap: SPACING.xs, paddingBottom: SPACING.md },
});
