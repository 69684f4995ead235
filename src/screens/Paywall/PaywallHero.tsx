import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Valve } from '@/components/Valve';
import { SPACING } from '@/theme/theme';
import type { PaidFeature } from '@/types/navigation';

const VALVE_SIZE = 58;

type PaywallHeroProps = {
  /** `complete` when nothing is left to unlock. */
  topic: PaidFeature | 'complete';
};

export const PaywallHero = ({ topic }: PaywallHeroProps): ReactNode => {
  const { t } = useTranslation('billing');
  return (
    <View style={styles.hero}>
      <View style={styles.valves}>
        {[1, 2, 3].map(valveNumber => (
          <Valve
            key={valveNumber}
            valveNumber={valveNumber}
            isPressed={valveNumber !== 2 || topic === 'complete'}
            size={VALVE_SIZE}
          />
        ))}
      </View>
      <AppText
        role="heading"
        variant="title"
        centered
        maxFontSizeMultiplier={1.5}
      >
        {t(`hero.${topic}.title`)}
      </AppText>
      <AppText color="textMuted" centered>
        {t(`hero.${topic}.subtitle`)}
      </AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  hero: { gap: SPACING.xs, paddingVertical: SPACING.sm },
  valves: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.md,
    marginBottom: SPACING.md,
  },
});
