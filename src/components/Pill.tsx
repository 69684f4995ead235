import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/theme/theme';

import { AppIcon } from './AppIcon';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

type PillProps = {
  label: string;
  icon?: LucideIcon;
  tone?: 'accent' | 'neutral';
};

export const Pill = ({
  label,
  icon,
  tone = 'accent',
}: PillProps): ReactNode => {
  const { colors } = useAppTheme();
  const color = tone === 'accent' ? 'accentText' : 'text';
  return (
    <View
      style={[
        styles.pill,
        {
          backgroundColor:
            tone === 'accent' ? colors.accentTint : colors.control,
        },
      ]}
    >
      {icon && <AppIcon icon={icon} color={color} size={14} />}
      <AppText variant="secondaryStrong" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
};

type PillButtonProps = PillProps & {
  onPress: () => void;
  /** Set for one of several exclusive choices. */
  checked?: boolean;
  accessibilityLabel?: string;
};

export const PillButton = ({
  onPress,
  checked,
  accessibilityLabel,
  ...pillProps
}: PillButtonProps): ReactNode => (
  <Touchable
    role={checked === undefined ? 'button' : 'radio'}
    aria-checked={checked}
    aria-label={accessibilityLabel ?? pillProps.label}
    onPress={onPress}
    style={styles.touchTarget}
  >
    <Pill tone={checked ? 'accent' : 'neutral'} {...pillProps} />
  </Touchable>
);

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
  touchTarget: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    justifyContent: 'center',
  },
});
