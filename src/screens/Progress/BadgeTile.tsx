import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { BADGE_ICONS } from '@/components/badgeIcons';
import { BrassMedal } from '@/components/BrassMedal';
import { GradientFill } from '@/components/GradientFill';
import { Panel } from '@/components/Panel';
import { ProgressBar } from '@/components/ProgressBar';
import {
  BADGE_RULES,
  type BadgeId,
  type BadgeMetrics,
} from '@/domain/progress/badges';
import { useDateLabels } from '@/hooks/useDateLabels';
import { FONTS, SPACING } from '@/theme/theme';

type BadgeTileProps = {
  badgeId: BadgeId;
  metrics: BadgeMetrics;
  /** `undefined` while the badge is locked. */
  unlockedAt: string | undefined;
};

export const BadgeTile = ({
  badgeId,
  metrics,
  unlockedAt,
}: BadgeTileProps): ReactNode => {
  const { t } = useTranslation('progress');
  const { formatDay } = useDateLabels();
  const { metric, target } = BADGE_RULES[badgeId];
  const name = t(`badges.${badgeId}.name`);
  const rule = t(`badges.${badgeId}.rule`);
  const isLocked = unlockedAt === undefined;
  const status = isLocked
    ? t('badgeGrid.progress', { value: metrics[metric], target })
    : formatDay(unlockedAt);

  return (
    <Panel
      accessible
      aria-label={t(isLocked ? 'badgeGrid.locked' : 'badgeGrid.unlocked', {
        name,
        rule,
        status,
      })}
      padded={false}
      style={styles.tile}
    >
      {!isLocked && <GradientFill direction="vertical" />}
      <BrassMedal icon={BADGE_ICONS[badgeId]} muted={isLocked} />
      <AppText variant="secondaryStrong" centered style={styles.name}>
        {name}
      </AppText>
      <AppText variant="small" color="textMuted" centered style={styles.rule}>
        {rule}
      </AppText>
      <View style={styles.status}>
        {isLocked && (
          <ProgressBar fraction={metrics[metric] / target} label={name} />
        )}
        <AppText
          variant="small"
          color={isLocked ? 'textMuted' : 'accentText'}
          centered
        >
          {status}
        </AppText>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
  },
  name: { alignSelf: 'stretch', marginTop: SPACING.sm, fontSize: 12 },
  rule: {
    alignSelf: 'stretch',
    flexGrow: 1,
    paddingHorizontal: SPACING.xs,
    ...FONTS.regular,
  },
  status: {
    alignSelf: 'stretch',
    gap: SPACING.xs,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.sm,
  },
});
