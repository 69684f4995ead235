import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppText } from '@/components/AppText';
import { useAppTheme } from '@/hooks/useAppTheme';
import { useStyles } from '@/hooks/useStyles';
import { RADII, SPACING, type AppTheme } from '@/theme/theme';
import { clamp } from '@/utils/clamp';

import { useSmoothedValue } from './useSmoothedValue';

const MAX_CENTS = 50;
const GOOD_INTONATION_CENTS = 15;
const TICK_INDEXES = Array.from({ length: 21 }, (_, index) => index);
const MAJOR_TICK_INTERVAL = 5;
const SCALE_LABELS = [`−${MAX_CENTS}`, '0', `+${MAX_CENTS}`];
const LABEL_WIDTH = 32;
const NEEDLE_WIDTH = 4;

type CentsMeterProps = { cents: number | null };

/** A tuner's scale. The caption above it gives the same value as text. */
export const CentsMeter = ({ cents }: CentsMeterProps): ReactNode => {
  const styles = useStyles(buildStyles);
  const { colors } = useAppTheme();
  const positionPct = useSmoothedValue(
    50 + (50 * clamp(cents ?? 0, -MAX_CENTS, MAX_CENTS)) / MAX_CENTS,
  );
  const needleStyle = useAnimatedStyle(() => ({
    left: `${positionPct.get()}%`,
  }));
  const isInTune = Math.abs(cents ?? 0) <= GOOD_INTONATION_CENTS;
  return (
    <View aria-hidden>
      <View style={styles.scale}>
        {TICK_INDEXES.map(index => (
          <View
            key={index}
            style={[
              styles.tick,
              index % MAJOR_TICK_INTERVAL === 0 && styles.majorTick,
            ]}
          />
        ))}
        <Animated.View
          style={[
            styles.needle,
            {
              opacity: cents === null ? 0 : 1,
              backgroundColor: isInTune ? colors.correct : colors.accentText,
            },
            needleStyle,
          ]}
        />
      </View>
      <View style={styles.labels}>
        {SCALE_LABELS.map(label => (
          <AppText
            key={label}
            variant="small"
            color="textMuted"
            centered
            allowFontScaling={false}
            style={styles.label}
          >
            {label}
          </AppText>
        ))}
      </View>
    </View>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    scale: {
      height: 38,
      marginHorizontal: LABEL_WIDTH / 2,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'space-between',
    },
    tick: { width: 1, height: 12, backgroundColor: colors.staffLine },
    majorTick: { height: 24 },
    needle: {
      position: 'absolute',
      top: 0,
      bottom: 0,
      width: NEEDLE_WIDTH,
      marginLeft: -NEEDLE_WIDTH / 2,
      borderRadius: RADII.pill,
    },
    labels: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      marginTop: SPACING.xs,
    },
    label: { width: LABEL_WIDTH },
  });
