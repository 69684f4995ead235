import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LucideIcon } from 'lucide-react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import { RADII, TOUCH_TARGET_SIZE, type ColorName } from '@/theme/theme';

import { AppIcon } from './AppIcon';

const CIRCLE_COLORS = {
  outline: { background: 'card', border: 'divider', content: 'text' },
  primary: {
    background: 'accentFill',
    border: 'accentFill',
    content: 'onAccentFill',
  },
  tinted: {
    background: 'accentTint',
    border: 'accentTint',
    content: 'accentText',
  },
  plain: { background: null, border: null, content: 'textMuted' },
} as const satisfies Record<string, Record<string, ColorName | null>>;

export type IconCircleProps = {
  icon: LucideIcon;
  variant?: keyof typeof CIRCLE_COLORS;
  size?: number;
  filled?: boolean;
};

export const IconCircle = ({
  icon,
  variant = 'outline',
  size = TOUCH_TARGET_SIZE,
  filled,
}: IconCircleProps): ReactNode => {
  const { colors } = useAppTheme();
  const { background, border, content } = CIRCLE_COLORS[variant];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size },
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border] },
      ]}
    >
      <AppIcon
        icon={icon}
        color={content}
        size={Math.round(size * 0.42)}
        filled={filled}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
});
