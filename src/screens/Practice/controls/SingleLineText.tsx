import type { ComponentProps, ReactNode } from 'react';

import { AppText } from '@/components/AppText';

/** Two lines at this scale fill a 48 dp bar. */
const MAX_FONT_SCALE = 1.2;

/** Text for the bars around the staff, whose height is fixed so that the staff never moves. */
export const SingleLineText = (
  props: ComponentProps<typeof AppText>,
): ReactNode => (
  <AppText
    numberOfLines={1}
    maxFontSizeMultiplier={MAX_FONT_SCALE}
    {...props}
  />
);
