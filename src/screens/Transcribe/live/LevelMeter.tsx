import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Mic from 'lucide-react-native/icons/mic';
import { useTranslation } from 'react-i18next';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { AppIcon } from '@/components/AppIcon';
import { useAppTheme } from '@/hooks/useAppTheme';
import { RADII, SPACING } from '@/theme/theme';
import { clamp } from '@/utils/clamp';

import { useSmoothedValue } from './useSmoothedValue';

/** RMS levels in dBFS at the two ends of the bar. */
const MIN_LEVEL_DB = -70;
const MAX_LEVEL_DB = -6;

type LevelMeterProps = { levelDb: number; isTooLoud: boolean };

export const LevelMeter = ({
  levelDb,
  isTooLoud,
}: LevelMeterProps): ReactNode => {
  const { t } = useTranslation('transcribe');
  const { colors } = useAppTheme();
  const fraction = clamp(
    (levelDb - MIN_LEVEL_DB) / (MAX_LEVEL_DB - MIN_LEVEL_DB),
    0,
    1,
  );
  const smoothedFraction = useSmoothedValue(fraction);
  const fillStyle = useAnimatedStyle(() => ({
    transform: [{ scaleX: smoothedFraction.get() }],
  }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('live.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * fraction)}
      style={styles.meter}
    >
      <AppIcon
        icon={Mic}
        color={isTooLoud ? 'missed' : 'textMuted'}
        size={16}
      />
      <View style={[styles.track, { backgroundColor: colors.control }]}>
        <Animated.View
          style={[
            styles.fill,
            { backgroundColor: isTooLoud ? colors.missed : colors.correct },
            fillStyle,
          ]}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  meter: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  track: { flex: 1, height: 5, borderRadius: RADII.pill, overflow: 'hidden' },
  fill: { flex: 1, transformOrigin: 'left' },
});
