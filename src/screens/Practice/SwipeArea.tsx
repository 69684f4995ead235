import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';

const ACTIVATION_DISTANCE = 16;
const MIN_SWIPE_DISTANCE = 40;

type SwipeAreaProps = PropsWithChildren<{
  /** Right is 1. */
  onHorizontalSwipe: (direction: 1 | -1) => void;
  /** Up is 1. */
  onVerticalSwipe: (direction: 1 | -1) => void;
}>;

export const SwipeArea = ({
  onHorizontalSwipe,
  onVerticalSwipe,
  children,
}: SwipeAreaProps): ReactNode => {
  const gesture = usePanGesture({
    testID: 'staff-swipe',
    disableReanimated: true,
    minDistance: ACTIVATION_DISTANCE,
    // By default an activated gesture cancels every touch, which would release the valves.
    cancelsJSResponder: false,
    onDeactivate: ({ translationX, translationY, canceled }) => {
      const distanceX = Math.abs(translationX);
      const distanceY = Math.abs(translationY);
      if (canceled || Math.max(distanceX, distanceY) < MIN_SWIPE_DISTANCE) {
        return;
      }
      if (distanceX > distanceY) {
        onHorizontalSwipe(translationX > 0 ? 1 : -1);
      } else {
        onVerticalSwipe(translationY < 0 ? 1 : -1);
      }
    },
  });
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.area}>
        {children}
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ area: { flex: 1 } });
