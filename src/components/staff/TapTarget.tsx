import { useRef, type ReactNode } from 'react';
import {
  Pressable,
  type GestureResponderEvent,
  type PressableProps,
} from 'react-native';

/** A touch that travels farther is a swipe. */
const MAX_TAP_TRAVEL_DP = 12;

type TouchStart = { pageX: number; pageY: number; locationY: number };

type TapTargetProps = Omit<PressableProps, 'onPress' | 'onPressIn'> & {
  /** `locationY` is `null` when a screen reader or keyboard activated the target. */
  onTap: (locationY: number | null) => void;
};

/**
 * A `Pressable` that ignores swipes. The swipe gesture around the staff leaves
 * touches uncancelled, so a swipe that ends inside a target would press it.
 */
export const TapTarget = ({
  onTap,
  ...pressableProps
}: TapTargetProps): ReactNode => {
  const touchStart = useRef<TouchStart | null>(null);

  const recordTouchStart = ({ nativeEvent }: GestureResponderEvent): void => {
    const { pageX, pageY, locationY } = nativeEvent;
    touchStart.current =
      pageX === undefined ? null : { pageX, pageY, locationY };
  };

  const handlePress = (event?: GestureResponderEvent): void => {
    const start = touchStart.current;
    touchStart.current = null;
    const end = event?.nativeEvent;
    if (!start || end?.pageX === undefined) {
      onTap(null);
    } else if (
      Math.hypot(end.pageX - start.pageX, end.pageY - start.pageY) <=
      MAX_TAP_TRAVEL_DP
    ) {
      onTap(start.locationY);
    }
  };

  return (
    <Pressable
      {...pressableProps}
      onPressIn={recordTouchStart}
      onPress={handlePress}
    />
  );
};
