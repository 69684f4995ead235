import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import { RADII, type ColorName } from '@/theme/theme';
import { clamp } from '@/utils/clamp';

type ProgressBarProps = {
  /** 0 to 1. */
  fraction: number;
  /** Accessibility label. */
  label: string;
  color?: ColorName;
};

export const ProgressBar = ({
  fraction,
  label,
  color = 'accentFill',
}: ProgressBarProps): ReactNode => {
  const { colors } = useAppTheme();
  const percent = Math.round(clamp(fraction, 0, 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors.divider }]}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  track: {
    alignSelf: 'stretch',
    height: 4,
    borderRadius: RADII.pill,
    overflow: 'hidden',
  },
  fill: { height: '100%', borderRadius: RADII.pill },
});
