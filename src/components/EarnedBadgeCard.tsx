import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { BadgeId } from '@/domain/progress/badges';
import { SPACING } from '@/theme/theme';

import { AppText } from './AppText';
import { BADGE_ICONS } from './badgeIcons';
import { BrassMedal } from './BrassMedal';
import { GradientFill } from './GradientFill';
import { Panel } from './Panel';

const SCALE_IN_DURATION_MS = 300;

type EarnedBadgeCardProps = { badgeId: BadgeId };

export const EarnedBadgeCard = ({
  badgeId,
}: EarnedBadgeCardProps): ReactNode => {
  const { t } = useTranslation('progress');
  return (
    <Panel accessible style={styles.card}>
      <GradientFill />
      <Animated.View entering={ZoomIn.duration(SCALE_IN_DURATION_MS)}>
        <BrassMedal icon={BADGE_ICONS[badgeId]} />
      </Animated.View>
      <View style={styles.texts}>
        <AppText variant="sectionLabel" color="accentText">
          {t('newBadge')}
        </AppText>
        <AppText variant="strong">{t(`badges.${badgeId}.name`)}</AppText>
        <AppText variant="secondary" color="textMuted">
          {t(`badges.${badgeId}.rule`)}
        </AppText>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.md,
  },
  texts: { flex: 1 },
});
