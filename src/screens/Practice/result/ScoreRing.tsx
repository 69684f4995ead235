import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useFormatPercent } from '@/hooks/useFormatPercent';

const FILL_DURATION_MS = 600;

/** In the units of the 100 × 100 view box. */
const STROKE_WIDTH = 7.5;
const RADIUS = (100 - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

type ScoreRingProps = { scorePct: number; isClean: boolean; size: number };

export const ScoreRing = ({
  scorePct,
  isClean,
  size,
}: ScoreRingProps): ReactNode => {
  const { t } = useTranslation('practice');
  const { colors } = useAppTheme();
  const percent = useFormatPercent()(scorePct);
  const fraction = useSharedValue(0);
  useEffect(() => {
    fraction.set(withTiming(scorePct / 100, { duration: FILL_DURATION_MS }));
  }, [fraction, scorePct]);
  const arcProps = useAnimatedProps(() => ({
    strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()),
  }));
  const ring = {
    cx: 50,
    cy: 50,
    r: RADIUS,
    fill: 'none',
    strokeWidth: STROKE_WIDTH,
  };

  return (
    <View accessible role="img" aria-label={t('live.score', { percent })}>
      <Svg
        width={size}
        height={size}
        viewBox="0 0 100 100"
        style={styles.fromTop}
      >
        <Circle {...ring} stroke={colors.divider} />
        {scorePct > 0 && (
          <AnimatedCircle
            {...ring}
            stroke={isClean ? colors.correct : colors.accentFill}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={arcProps}
          />
        )}
      </Svg>
      <View style={styles.center}>
        <AppText
          variant="display"
          allowFontScaling={false}
          style={{ fontSize: size * 0.25, lineHeight: size * 0.32 }}
        >
          {percent}
        </AppText>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  fromTop: { transform: [{ rotate: '-90deg' }] },
  center: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
