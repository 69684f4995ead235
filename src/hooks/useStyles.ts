import { useMemo } from 'react';

import type { AppTheme } from '@/theme/theme';

import { useAppTheme } from './useAppTheme';

/** `buildStyles` must be defined at module scope. */
export const useStyles = <Styles>(
  buildStyles: (theme: AppTheme) => Styles,
): Styles => {
  const theme = useAppTheme();
  return useMemo(() => buildStyles(theme), [buildStyles, theme]);
};
