import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Animated, {
  Extrapolation,
  interpolate,
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';

import type { StaffLayout, StaffLine } from '@/domain/notation/layoutTypes';
import { STAFF_HEIGHT } from '@/domain/notation/metrics';
import { useAppTheme } from '@/hooks/useAppTheme';

const WIDTH_DP = 2.5;
/** In staff spaces, above and below the staff. */
const OVERHANG = 1;

type CursorProps = { line: StaffLine; layout: StaffLayout };

/** A vertical bar across the staff, centered on x = 0. */
const getBarFrame = ({ line, layout }: CursorProps): ViewStyle => ({
  left: layout.marginDp - WIDTH_DP / 2,
  top: line.staffTopDp - OVERHANG * layout.spaceDp,
  height: (STAFF_HEIGHT + 2 * OVERHANG) * layout.spaceDp,
});

type PlayheadProps = CursorProps & { playheadTick: SharedValue<number> };

/** Moves on the UI thread, and shows only while `playheadTick` is on `line`. */
export const Playhead = ({
  playheadTick,
  ...cursorProps
}: PlayheadProps): ReactNode => {
  const { colors } = useAppTheme();
  const { playheadTicks, playheadXs } = cursorProps.line;
  const { spaceDp } = cursorProps.layout;
  const positionStyle = useAnimatedStyle(() => {
    const tick = playheadTick.value;
    const isOnLine =
      tick >= playheadTicks[0] &&
      tick < playheadTicks[playheadTicks.length - 1];
    const x = isOnLine
      ? interpolate(tick, playheadTicks, playheadXs, Extrapolation.CLAMP)
      : 0;
    return {
      opacity: isOnLine ? 1 : 0,
      transform: [{ translateX: x * spaceDp }],
    };
  });
  return (
    <Animated.View
      testID="playhead"
      style={[
        styles.bar,
        getBarFrame(cursorProps),
        { backgroundColor: colors.accentFill },
        positionStyle,
      ]}
    />
  );
};

export const InsertionCursor = (cursorProps: CursorProps): ReactNode => {
  const { colors } = useAppTheme();
  const { cursor, spaceDp } = cursorProps.layout;
  return (
    <View
      testID="insertion-cursor"
      style={[
        styles.bar,
        getBarFrame(cursorProps),
        {
          backgroundColor: colors.accentText,
          transform: [{ translateX: cursor.x * spaceDp }],
        },
      ]}
    />
  );
};

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    width: WIDTH_DP,
    borderRadius: WIDTH_DP / 2,
    pointerEvents: 'none',
  },
});
