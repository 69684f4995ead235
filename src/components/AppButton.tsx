import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import {
  RADII,
  SPACING,
  TOUCH_TARGET_SIZE,
  type ColorName,
} from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const BUTTON_COLORS = {
  primary: { background: 'accentFill', content: 'onAccentFill' },
  secondary: { background: 'control', content: 'text' },
  destructive: { background: 'missed', content: 'onStatusFill' },
  text: { background: null, content: 'accentText' },
} as const satisfies Record<
  string,
  { background: ColorName | null; content: ColorName }
>;

type AppButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_COLORS;
  icon?: LucideIcon;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
};

export const AppButton = ({
  label,
  onPress,
  variant = 'primary',
  icon,
  disabled,
  busy,
  accessibilityLabel,
  style,
}: AppButtonProps): ReactNode => {
  const { colors } = useAppTheme();
  const { background, content } = BUTTON_COLORS[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={accessibilityLabel ?? label}
      style={[
        styles.button,
        background && { backgroundColor: colors[background] },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={colors[content]} />
      ) : (
        icon && <AppIcon icon={icon} color={content} size={18} />
      )}
      <AppText variant="strong" color={content} centered style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  label: { flexShrink: 1 },
});
