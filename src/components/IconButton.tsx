import type { ReactNode } from 'react';

import { IconCircle, type IconCircleProps } from './IconCircle';
import { Touchable } from './Touchable';

type IconButtonProps = IconCircleProps & {
  /** Accessibility label. */
  label: string;
  /** The value that the button changes, which a screen reader reads after a press. */
  valueText?: string;
  onPress: () => void;
  disabled?: boolean;
};

export const IconButton = ({
  label,
  valueText,
  onPress,
  disabled,
  ...circleProps
}: IconButtonProps): ReactNode => (
  <Touchable
    aria-label={label}
    accessibilityValue={{ text: valueText }}
    onPress={onPress}
    disabled={disabled}
  >
    <IconCircle {...circleProps} />
  </Touchable>
);
