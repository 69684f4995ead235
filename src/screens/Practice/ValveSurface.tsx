import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type GestureResponderEvent,
  type LayoutChangeEvent,
} from 'react-native';

import { computeValveMask } from '@/domain/scoring/valveHitTest';
import { useAppTheme } from '@/hooks/useAppTheme';
import type { ValveLog } from '@/services/practice/valveLog';
import { useServices } from '@/store/ServicesContext';

import type { PracticeLayout } from './practiceLayout';
import { ValveButtons } from './ValveButtons';

const SCREENSHOT_FINGER_COUNT = 3;

type ValveSurfaceProps = PropsWithChildren<{
  layout: PracticeLayout;
  valveLog: ValveLog;
  showsValves: boolean;
  onLayout: (event: LayoutChangeEvent) => void;
  /** Android cancelled a touch of three fingers, as a screenshot gesture does. */
  onThreeFingerCancel: () => void;
}>;

/**
 * The full-screen view that reads the valves. Android sends every finger to the
 * view under the first one, so with a smaller view a resting thumb would block them.
 */
export const ValveSurface = ({
  layout,
  valveLog,
  showsValves,
  onLayout,
  onThreeFingerCancel,
  children,
}: ValveSurfaceProps): ReactNode => {
  const { colors } = useAppTheme();
  const { clock } = useServices();
  const hitAreas = showsValves ? layout.valveHitAreas : [];

  useEffect(() => {
    if (!showsValves) {
      valveLog.recordTouch(clock.getMonotonicMs(), 0);
    }
  }, [showsValves, valveLog, clock]);

  const handleTouch = ({ nativeEvent }: GestureResponderEvent): void =>
    valveLog.recordTouch(
      nativeEvent.timestamp,
      computeValveMask(nativeEvent.touches, hitAreas),
    );

  const handleCancel = ({ nativeEvent }: GestureResponderEvent): void => {
    valveLog.recordTouch(nativeEvent.timestamp, 0);
    if (
      Platform.OS === 'android' &&
      nativeEvent.changedTouches.length >= SCREENSHOT_FINGER_COUNT
    ) {
      onThreeFingerCancel();
    }
  };

  const { top, right, bottom, left } = layout.padding;
  return (
    <View
      testID="valve-surface"
      onLayout={onLayout}
      onTouchStart={handleTouch}
      onTouchMove={handleTouch}
      onTouchEnd={handleTouch}
      onTouchCancel={handleCancel}
      style={[styles.surface, { backgroundColor: colors.background }]}
    >
      <View style={[styles.content, { top, right, bottom, left }]}>
        {children}
      </View>
      {showsValves && <ValveButtons layout={layout} valveLog={valveLog} />}
    </View>
  );
};

const styles = StyleSheet.create({
  surface: { flex: 1 },
  content: { position: 'absolute', pointerEvents: 'box-none' },
});
