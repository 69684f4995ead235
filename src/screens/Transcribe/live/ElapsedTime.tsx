import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { useStyles } from '@/hooks/useStyles';
import { RADII, SPACING, type AppTheme } from '@/theme/theme';

import { formatDuration } from '../formatDuration';

type ElapsedTimeProps = { elapsedMs: number };

export const ElapsedTime = ({ elapsedMs }: ElapsedTimeProps): ReactNode => {
  const { t } = useTranslation('transcribe');
  const styles = useStyles(buildStyles);
  const time = formatDuration(elapsedMs);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('live.elapsed', { time })}
      style={styles.pill}
    >
      <View style={styles.dot} />
      <AppText variant="secondaryStrong" tabular maxFontSizeMultiplier={1.5}>
        {time}
      </AppText>
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    pill: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingHorizontal: SPACING.md,
      paddingVertical: 6,
      borderRadius: RADII.pill,
      backgroundColor: colors.control,
    },
    dot: {
      width: 8,
      height: 8,
      borderRadius: RADII.pill,
      backgroundColor: colors.missed,
    },
  });
