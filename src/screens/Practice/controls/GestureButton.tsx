import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps } from 'react-native';
import { GestureDetector, useTapGesture } from 'react-native-gesture-handler';

import { IconCircle, type IconCircleProps } from '@/components/IconCircle';

import { createActivationProps } from './activationProps';

const MAX_TAP_DURATION_MS = 5000;
const MAX_TAP_DISTANCE = 32;

type GestureButtonProps = IconCircleProps &
  Pick<AccessibilityProps, 'role' | 'aria-checked'> & {
    /** Accessibility label. */
    label: string;
    onPress: () => void;
  };

/**
 * An icon button that works while valves are held and does not release them. On
 * Android, a `Pressable` receives nothing while another finger is down.
 */
export const GestureButton = ({
  label,
  onPress,
  role = 'button',
  'aria-checked': isChecked,
  ...circleProps
}: GestureButtonProps): ReactNode => {
  const [isPressed, setIsPressed] = useState(false);
  const gesture = useTapGesture({
    disableReanimated: true,
    cancelsJSResponder: false,
    maxDuration: MAX_TAP_DURATION_MS,
    maxDistance: MAX_TAP_DISTANCE,
    onBegin: () => setIsPressed(true),
    onActivate: onPress,
    onFinalize: () => setIsPressed(false),
  });
  return (
    <GestureDetector gesture={gesture}>
      <View
        {...createActivationProps(onPress)}
        role={role}
        aria-label={label}
        aria-checked={isChecked}
        style={isPressed && styles.pressed}
      >
        <IconCircle {...circleProps} />
      </View>
    </GestureDetector>
  );
};

const styles = StyleSheet.create({ pressed: { opacity: 0.65 } });
