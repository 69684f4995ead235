import type { ReactNode } from 'react';

import { IconCircle, type IconCircleProps } from './IconCircle';
import { Touchable } from './Touchable';

type IconButtonProps = IconCircleProps & {
  /** Accessibility label. */
  label: string;
  onPress: () => void;
  disabled?: boolean;
};

export const IconButton = ({
  label,
  onPress,
  disabled,
  ...circleProps
}: IconButtonProps): ReactNode => (
  <Touchable aria-label={label} onPress={onPress} disabled={disabled}>
    <IconCircle {...circleProps} />
  </Touchable>
);
