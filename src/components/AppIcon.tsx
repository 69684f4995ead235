import type { ReactNode } from 'react';
import type { LucideIcon } from 'lucide-react-native';

import { useAppTheme } from '@/hooks/useAppTheme';
import type { ColorName } from '@/theme/theme';

type AppIconProps = {
  /** Import from `lucide-react-native/icons/<name>`; the index bundles every icon. */
  icon: LucideIcon;
  color?: ColorName;
  size?: number;
  filled?: boolean;
};

export const AppIcon = ({
  icon: Icon,
  color = 'text',
  size = 20,
  filled,
}: AppIconProps): ReactNode => {
  const { colors } = useAppTheme();
  return (
    <Icon
      color={colors[color]}
      fill={filled ? colors[color] : 'none'}
      size={size}
      aria-hidden
    />
  );
};
