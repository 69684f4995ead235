import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Info from 'lucide-react-native/icons/info';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { useStyles } from '@/hooks/useStyles';
import { RADII, SPACING, type AppTheme } from '@/theme/theme';

type EndNoticeProps = { message: string };

/** Says why a recording ended by itself. */
export const EndNotice = ({ message }: EndNoticeProps): ReactNode => {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.notice}>
      <AppIcon icon={Info} color="accentText" size={18} />
      <AppText variant="secondaryStrong" color="accentText" style={styles.text}>
        {message}
      </AppText>
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    notice: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACING.sm,
      padding: SPACING.md,
      borderRadius: RADII.control,
      backgroundColor: colors.accentTint,
    },
    text: { flex: 1 },
  });
