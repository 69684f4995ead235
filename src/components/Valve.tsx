import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';
import Svg, {
  Circle,
  Defs,
  LinearGradient,
  RadialGradient,
  Stop,
} from 'react-native-svg';

import { useAppTheme } from '@/hooks/useAppTheme';
import { RADII } from '@/theme/theme';

import { AppText } from './AppText';

const SINK_DURATION_MS = 45;

/** Proportions of the valve's diameter. */
const TRAVEL_RATIO = 0.055;
const HALO_RATIO = 0.05;
const DIGIT_RATIO = 0.3;

type ValveCapProps = { isPressed: boolean; size: number };

const ValveCap = ({ isPressed, size }: ValveCapProps): ReactNode => {
  const { colors } = useAppTheme();
  const id = useId();
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100">
      <Defs>
        <LinearGradient id={`${id}rim`} x1="0.2" y1="0" x2="0.7" y2="1">
          <Stop offset="0" stopColor={colors.brassLight} />
          <Stop offset="0.5" stopColor={colors.brassDark} />
          <Stop offset="1" stopColor={colors.brassShadow} />
        </LinearGradient>
        <RadialGradient id={`${id}face`} cx="0.38" cy="0.3" r="0.75">
          <Stop
            offset="0"
            stopColor={isPressed ? colors.brassLight : colors.control}
          />
          <Stop
            offset="1"
            stopColor={isPressed ? colors.accentFill : colors.card}
          />
        </RadialGradient>
      </Defs>
      <Circle cx={50} cy={50} r={50} fill={`url(#${id}rim)`} />
      <Circle cx={50} cy={50} r={45} fill={`url(#${id}face)`} />
    </Svg>
  );
};

type ValveProps = ValveCapProps & { valveNumber: number };

/** The drawing of a finger button, `size` dp across. It receives no touches. */
export const Valve = ({
  valveNumber,
  isPressed,
  size,
}: ValveProps): ReactNode => {
  const { colors } = useAppTheme();
  const capOffset = isPressed ? 0 : -size * TRAVEL_RATIO;
  const capStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(capOffset, { duration: SINK_DURATION_MS }) },
    ],
  }));
  return (
    <View aria-hidden style={[styles.valve, { width: size, height: size }]}>
      <View
        style={[
          styles.base,
          isPressed
            ? [styles.halo, { backgroundColor: colors.accentFill }]
            : { backgroundColor: colors.brassShadow },
        ]}
      />
      <Animated.View style={capStyle}>
        <ValveCap isPressed={isPressed} size={size} />
        <View style={styles.digit}>
          <AppText
            variant="title"
            color={isPressed ? 'onAccentFill' : 'text'}
            allowFontScaling={false}
            style={{
              fontSize: size * DIGIT_RATIO,
              lineHeight: size * DIGIT_RATIO * 1.25,
            }}
          >
            {valveNumber}
          </AppText>
        </View>
      </Animated.View>
    </View>
  );
};

const styles = StyleSheet.create({
  valve: { pointerEvents: 'none' },
  base: { ...StyleSheet.absoluteFill, borderRadius: RADII.pill },
  halo: { opacity: 0.25, transform: [{ scale: 1 + 2 * HALO_RATIO }] },
  digit: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
