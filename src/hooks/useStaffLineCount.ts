import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { clamp } from '@/utils/clamp';

type StaffLineCount = {
  lineCount: number;
  /** For the view that the staff fills. */
  onLayout: (event: LayoutChangeEvent) => void;
};

/** How many staff lines fit a view's height; `maxLineCount` until it is measured. */
export const useStaffLineCount = (
  minLineHeightDp: number,
  maxLineCount: number,
): StaffLineCount => {
  const [lineCount, setLineCount] = useState(maxLineCount);
  return {
    lineCount,
    onLayout: ({ nativeEvent: { layout } }) =>
      setLineCount(
        clamp(Math.floor(layout.height / minLineHeightDp), 1, maxLineCount),
      ),
  };
};
