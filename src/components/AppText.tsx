import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import { TEXT_STYLES, type ColorName, type TextVariant } from '@/theme/theme';

const MAX_FONT_SCALE = 2;

type AppTextProps = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  centered?: boolean;
  /** Gives digits equal widths, for values that change. */
  tabular?: boolean;
};

export const AppText = ({
  variant = 'body',
  color = 'text',
  centered,
  tabular,
  style,
  ...textProps
}: AppTextProps): ReactNode => {
  const { colors } = useAppTheme();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      lineBreakStrategyIOS="hangul-word"
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color] },
        centered && styles.centered,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
