import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { useStyles } from '@/hooks/useStyles';
import { RADII, SPACING, type AppTheme } from '@/theme/theme';

type PanelProps = ViewProps & { padded?: boolean };

/** A rounded, bordered card. */
export const Panel = ({
  padded = true,
  style,
  ...viewProps
}: PanelProps): ReactNode => {
  const styles = useStyles(buildStyles);
  return (
    <View
      {...viewProps}
      style={[styles.panel, padded && styles.padded, style]}
    />
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    panel: {
      backgroundColor: colors.card,
      borderColor: colors.divider,
      borderWidth: 1,
      borderRadius: RADII.card,
      overflow: 'hidden',
    },
    padded: { padding: SPACING.lg },
  });
