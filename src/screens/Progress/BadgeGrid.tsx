import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { FREE_SONG_IDS } from '@/catalog/catalog';
import { SectionLabel } from '@/components/SectionLabel';
import { BADGE_IDS, computeBadgeMetrics } from '@/domain/progress/badges';
import { useHistory } from '@/store/HistoryContext';
import { MAX_CONTENT_WIDTH, SPACING } from '@/theme/theme';
import { splitIntoChunks } from '@/utils/collections';

import { BadgeTile } from './BadgeTile';

/** At a font scale of 1, including the tile's share of the margins. */
const MIN_COLUMN_WIDTH = 112;
/** Each divides the number of badges, so that every row is full. */
const COLUMN_COUNTS = [6, 3, 2];

export const BadgeGrid = (): ReactNode => {
  const { t } = useTranslation('progress');
  const { width, fontScale } = useWindowDimensions();
  const { totals, unlockedBadges, currentStreakDays } = useHistory();
  // Only the running streak can still reach a locked streak badge.
  const metrics = {
    ...computeBadgeMetrics(totals, FREE_SONG_IDS),
    streakDays: currentStreakDays,
  };
  const unlockedIds = BADGE_IDS.filter(badgeId => badgeId in unlockedBadges);
  const lockedIds = BADGE_IDS.filter(badgeId => !(badgeId in unlockedBadges));
  const columnCount =
    COLUMN_COUNTS.find(
      count =>
        count * MIN_COLUMN_WIDTH * fontScale <=
        Math.min(width, MAX_CONTENT_WIDTH),
    ) ?? 1;

  return (
    <>
      <SectionLabel
        title={t('badgeGrid.title')}
        detail={t('badgeGrid.progress', {
          value: unlockedIds.length,
          target: BADGE_IDS.length,
        })}
      />
      <View style={styles.grid}>
        {splitIntoChunks([...unlockedIds, ...lockedIds], columnCount).map(
          (badgeIds, rowIndex) => (
            <View key={rowIndex} style={styles.row}>
              {badgeIds.map(badgeId => (
                <BadgeTile
                  key={badgeId}
                  badgeId={badgeId}
                  metrics={metrics}
                  unlockedAt={unlockedBadges[badgeId]}
                />
              ))}
            </View>
          ),
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
});
