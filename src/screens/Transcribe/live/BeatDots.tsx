import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useStyles } from '@/hooks/useStyles';
import { RADII, SPACING, type AppTheme } from '@/theme/theme';

type BeatDotsProps = { beatCount: number; beatNumber: number | null };

/** One dot for each beat of the measure. The current one is filled. */
export const BeatDots = ({
  beatCount,
  beatNumber,
}: BeatDotsProps): ReactNode => {
  const { t } = useTranslation('transcribe');
  const styles = useStyles(buildStyles);
  return (
    <View
      accessible
      role="img"
      aria-label={t('live.beat', { number: beatNumber ?? 1 })}
      aria-hidden={beatNumber === null}
      style={styles.row}
    >
      {Array.from({ length: beatCount }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index + 1 === beatNumber && styles.currentDot]}
        />
      ))}
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    row: { flexDirection: 'row', gap: SPACING.sm },
    dot: {
      width: 16,
      height: 16,
      borderRadius: RADII.pill,
      backgroundColor: colors.divider,
      transform: [{ scale: 0.65 }],
    },
    currentDot: {
      backgroundColor: colors.accentText,
      transform: [{ scale: 1 }],
    },
  });
