import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `isGuarded`, an attempt to leave calls `onAttempt` with the function
 * that completes it. The returned function lifts the guard for good.
 */
export const useLeaveGuard = (
  isGuarded: boolean,
  onAttempt: (leave: () => void) => void,
): (() => void) => {
  const navigation = useNavigation();
  const isLiftedRef = useRef(false);
  usePreventRemove(isGuarded, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isLiftedRef.current) {
      leave();
    } else {
      onAttempt(leave);
    }
  });
  return () => {
    isLiftedRef.current = true;
  };
};
