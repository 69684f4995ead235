import type { ViewProps } from 'react-native';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

/** Makes a plain `View` answer a screen reader's double tap: a tap on iOS, an action on Android. */
export const createActivationProps = (onActivate: () => void): ViewProps => ({
  accessible: true,
  accessibilityActions: ACCESSIBILITY_ACTIONS,
  onAccessibilityAction: onActivate,
  onAccessibilityTap: onActivate,
});
