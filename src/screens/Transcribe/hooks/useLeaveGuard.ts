import { useRef } from 'react';
import { useNavigation, usePreventRemove } from '@react-navigation/native';

/**
 * While `isGuarded`, an attempt to leave calls `onAttempt` with the function
 * that completes it. The returned function disables the guard permanently.
 */
export const useLeaveGuard = (
  isGuarded: boolean,
  onAttempt: (leave: () => void) => void,
): (() => void) => {
  const navigation = useNavigation();
  const isDisabledRef = useRef(false);
  usePreventRemove(isGuarded, ({ data }) => {
    const leave = (): void => navigation.dispatch(data.action);
    if (isDisabledRef.current) {
      leave();
    } else {
      onAttempt(leave);
    }
  });
  return () => {
    isDisabledRef.current = true;
  };
};
