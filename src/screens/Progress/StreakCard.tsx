import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Flame from 'lucide-react-native/icons/flame';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BrassMedal } from '@/components/BrassMedal';
import { GradientFill } from '@/components/GradientFill';
import { Panel } from '@/components/Panel';
import { useHistory } from '@/store/HistoryContext';
import { SPACING } from '@/theme/theme';

/** At a font scale of 1. With larger text the longest streak moves to a second line. */
const MIN_CURRENT_WIDTH = 100;

export const StreakCard = (): ReactNode => {
  const { t } = useTranslation('progress');
  const { currentStreakDays, totals } = useHistory();
  const { fontScale } = useWindowDimensions();
  const hasStreak = currentStreakDays > 0;
  const currentDays = t('streak.days', { count: currentStreakDays });
  return (
    <Panel style={styles.card}>
      <GradientFill />
      <BrassMedal icon={Flame} size={52} muted={!hasStreak} />
      <View
        accessible
        aria-label={t('metricLabel', {
          label: t('streak.current'),
          value: currentDays,
        })}
        style={[styles.current, { minWidth: MIN_CURRENT_WIDTH * fontScale }]}
      >
        <AppText variant="metric">{currentDays}</AppText>
        <AppText variant="secondary" color="textMuted">
          {t(hasStreak ? 'streak.current' : 'streak.start')}
        </AppText>
      </View>
      <View accessible style={styles.longest}>
        <AppText variant="metric">{totals.streaks.longestDays}</AppText>
        <AppText variant="secondary" color="textMuted">
          {t('streak.longest')}
        </AppText>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.md,
  },
  current: { flex: 1 },
  longest: { maxWidth: '40%', marginLeft: 'auto', alignItems: 'flex-end' },
});
