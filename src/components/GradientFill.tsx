import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import { useServices } from '@/store/ServicesContext';
import type { ColorName } from '@/theme/theme';

const START_POINT = { x: 0, y: 0 };
const END_POINTS = { vertical: { x: 0, y: 1 }, diagonal: { x: 1, y: 1 } };

type GradientFillProps = {
  from?: ColorName;
  to?: ColorName;
  direction?: keyof typeof END_POINTS;
};

/**
 * A childless background that fills its parent. As a container, the native
 * gradient view has layout faults on iOS.
 */
export const GradientFill = ({
  from = 'accentTint',
  to = 'card',
  direction = 'diagonal',
}: GradientFillProps): ReactNode => {
  const { Gradient } = useServices();
  const { colors } = useAppTheme();
  return (
    <Gradient
      colors={[colors[from], colors[to]]}
      start={START_POINT}
      end={END_POINTS[direction]}
      style={StyleSheet.absoluteFill}
    />
  );
};
