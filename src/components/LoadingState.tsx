import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';

import { useAppTheme } from '@/hooks/useAppTheme';
import { SPACING } from '@/theme/theme';

export const LoadingState = (): ReactNode => {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <ActivityIndicator
      accessible
      aria-label={t('loading')}
      size="large"
      color={colors.accentText}
      style={styles.indicator}
    />
  );
};

const styles = StyleSheet.create({
  indicator: { flexGrow: 1, padding: SPACING.xxl },
});
