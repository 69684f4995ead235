import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { ProgressBar } from '@/components/ProgressBar';
import { Valve } from '@/components/Valve';
import { CALIBRATION_CLICK_COUNT } from '@/domain/calibration/evaluateTaps';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { SPACING } from '@/theme/theme';

const VALVE_SIZE = { portrait: 120, landscape: 88 };

type TapPadProps = {
  isRunning: boolean;
  tappedClickCount: number;
  onTap: (timestampMs: number) => void;
};

/** Nothing here moves with the beat, since the player would follow it instead of the sound. */
export const TapPad = ({
  isRunning,
  tappedClickCount,
  onTap,
}: TapPadProps): ReactNode => {
  const { t } = useTranslation('calibration');
  const isLandscape = useIsLandscape();
  const [isPressed, setIsPressed] = useState(false);
  const phase = isRunning ? 'running' : 'ready';

  const handleTouchStart = (event: GestureResponderEvent): void => {
    setIsPressed(true);
    onTap(event.nativeEvent.timestamp);
  };

  return (
    <View
      aria-label={t('tapPad')}
      onStartShouldSetResponder={() => true}
      onResponderStart={handleTouchStart}
      onResponderRelease={() => setIsPressed(false)}
      onResponderTerminate={() => setIsPressed(false)}
      style={styles.pad}
    >
      <Valve
        valveNumber={1}
        isPressed={isPressed}
        size={isLandscape ? VALVE_SIZE.landscape : VALVE_SIZE.portrait}
      />
      <View style={styles.texts}>
        <AppText variant="heading" centered>
          {t(`${phase}.title`)}
        </AppText>
        <AppText color="textMuted" centered>
          {t(`${phase}.message`)}
        </AppText>
      </View>
      <View
        aria-hidden={!isRunning}
        style={[styles.progress, !isRunning && styles.invisible]}
      >
        <ProgressBar
          label={t('progress')}
          fraction={tappedClickCount / CALIBRATION_CLICK_COUNT}
        />
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    padding: SPACING.xl,
  },
  texts: { alignSelf: 'stretch', gap: SPACING.xs },
  progress: { width: '70%' },
  invisible: { opacity: 0 },
});
