import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { useFormatPercent } from '@/hooks/useFormatPercent';
import { SPACING } from '@/theme/theme';
import type { SongStats } from '@/types/attempt';

/** At a font scale of 1. Three tiles fit across a phone, and five in landscape. */
const MIN_TILE_WIDTH = 100;

type MetricTilesProps = { stats: SongStats };

export const MetricTiles = ({ stats }: MetricTilesProps): ReactNode => {
  const { t } = useTranslation(['progress', 'common']);
  const formatPercent = useFormatPercent();
  const { fontScale } = useWindowDimensions();
  const tiles = [
    { label: t('stats.best'), value: formatPercent(stats.bestPct) },
    { label: t('stats.average'), value: formatPercent(stats.averagePct) },
    { label: t('stats.attempts'), value: stats.attemptCount },
    { label: t('stats.cleanRuns'), value: stats.cleanRunCount },
    {
      label: t('stats.fastestClean'),
      value:
        stats.fastestCleanTempoBpm === null
          ? '–'
          : t('common:bpm', { value: stats.fastestCleanTempoBpm }),
    },
  ];
  return (
    <View style={styles.tiles}>
      {tiles.map(({ label, value }) => (
        <Panel
          key={label}
          accessible
          aria-label={t('metricLabel', { label, value })}
          style={[styles.tile, { minWidth: MIN_TILE_WIDTH * fontScale }]}
        >
          <AppText variant="metric">{value}</AppText>
          <AppText variant="secondary" color="textMuted">
            {label}
          </AppText>
        </Panel>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  tile: { flexGrow: 1, padding: SPACING.md },
});
