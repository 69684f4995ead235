import { useEffect } from 'react';
import {
  Easing,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** The interval between two readings. */
const TRANSITION_MS = 90;

/** Follows `value` on the UI thread, so that a meter moves between readings. */
export const useSmoothedValue = (value: number): SharedValue<number> => {
  const smoothedValue = useSharedValue(value);
  useEffect(() => {
    smoothedValue.set(
      withTiming(value, { duration: TRANSITION_MS, easing: Easing.linear }),
    );
  }, [smoothedValue, value]);
  return smoothedValue;
};
