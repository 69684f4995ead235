import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Move from 'lucide-react-native/icons/move';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { GradientFill } from '@/components/GradientFill';
import { IconCircle } from '@/components/IconCircle';
import { Panel } from '@/components/Panel';
import { ValveRow } from '@/components/ValveRow';
import { useSettings } from '@/store/SettingsContext';
import { SPACING } from '@/theme/theme';

const VALVE_SIZE = 36;

const STEPS = [
  {
    name: 'fingers',
    picture: <ValveRow valveMask={0b111} size={VALVE_SIZE} />,
  },
  { name: 'open', picture: <ValveRow valveMask={0} size={VALVE_SIZE} /> },
  {
    name: 'swipes',
    picture: (
      <IconCircle
        icon={Move}
        variant="primary"
        size={VALVE_SIZE + SPACING.xs}
      />
    ),
  },
] as const;

/** The first-use introduction. It renders nothing once finished or skipped. */
export const IntroductionCard = (): ReactNode => {
  const { t } = useTranslation('settings', { keyPrefix: 'introduction' });
  const { settings, updateSettings } = useSettings();
  const [stepIndex, setStepIndex] = useState(0);
  if (settings.introductionDismissed) {
    return null;
  }

  const { name, picture } = STEPS[stepIndex];
  const nextStep = STEPS.at(stepIndex + 1);
  const dismissIntroduction = (): void =>
    updateSettings({ introductionDismissed: true });
  const showNextStep = (): void => {
    setStepIndex(stepIndex + 1);
    AccessibilityInfo.announceForAccessibility(
      t(`${STEPS[stepIndex + 1].name}.message`),
    );
  };

  return (
    <Panel style={styles.card}>
      <GradientFill />
      <AppText variant="sectionLabel" color="textMuted">
        {t('step', { number: stepIndex + 1, total: STEPS.length })}
      </AppText>
      <AppText role="heading" variant="heading">
        {t(`${name}.title`)}
      </AppText>
      <AppText variant="secondary" color="textMuted">
        {t(`${name}.message`)}
      </AppText>
      <View style={styles.footer}>
        {picture}
        <View style={styles.buttons}>
          {nextStep && (
            <AppButton
              variant="text"
              label={t('skip')}
              onPress={dismissIntroduction}
            />
          )}
          <AppButton
            label={t(nextStep ? 'next' : 'done')}
            onPress={nextStep ? showNextStep : dismissIntroduction}
          />
        </View>
      </View>
    </Panel>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.xs },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: SPACING.sm,
    marginTop: SPACING.sm,
  },
  buttons: { flexGrow: 1, flexDirection: 'row', justifyContent: 'flex-end' },
});
