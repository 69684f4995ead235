import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { Stepper } from '@/components/Stepper';
import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/domain/limits';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useStyles } from '@/hooks/useStyles';
import { RADII, SPACING, type AppTheme } from '@/theme/theme';

import type { SetupControls } from '../hooks/usePracticeSetup';

const MAX_FULL_SIZE_FONT_SCALE = 1.1;

type SetupSteppersProps = {
  controls: SetupControls;
  /** `stacked` has tempo above key; the others are side by side. */
  arrangement: 'labelled' | 'inline' | 'compact' | 'stacked';
};

/** The visible alternative to the swipes on the staff. */
export const SetupSteppers = ({
  controls: { setup, music, changeTempo, changeKey },
  arrangement,
}: SetupSteppersProps): ReactNode => {
  const { t } = useTranslation(['practice', 'common']);
  const styles = useStyles(buildStyles);
  const { formatWrittenKey } = useMusicLabels();
  const { fontScale } = useWindowDimensions();
  const sizeProps = {
    showLabel: arrangement === 'labelled',
    compact: arrangement === 'compact' || fontScale > MAX_FULL_SIZE_FONT_SCALE,
  };
  return (
    <View
      style={[styles.steppers, arrangement !== 'stacked' && styles.sideBySide]}
    >
      <View style={styles.cell}>
        <View style={styles.card} />
        <Stepper
          {...sizeProps}
          label={t('tempo')}
          valueText={t('common:bpm', { value: setup.tempoBpm })}
          canDecrease={setup.tempoBpm > MIN_TEMPO_BPM}
          canIncrease={setup.tempoBpm < MAX_TEMPO_BPM}
          onStep={changeTempo}
        />
      </View>
      <View style={styles.cell}>
        <View style={styles.card} />
        <Stepper
          {...sizeProps}
          label={t('key')}
          valueText={formatWrittenKey(music, setup.transpose)}
          onStep={changeKey}
        />
      </View>
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    steppers: { flex: 1 },
    sideBySide: { flexDirection: 'row', gap: SPACING.sm },
    cell: { flex: 1, justifyContent: 'center' },
    // Lower than the touch targets, which leaves a gap between two 48 dp rows.
    card: {
      ...StyleSheet.absoluteFill,
      marginVertical: 2,
      borderWidth: 1,
      borderRadius: RADII.card,
      borderColor: colors.divider,
      backgroundColor: colors.card,
    },
  });
