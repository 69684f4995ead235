import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { computeStaffLayout } from '@/domain/notation/computeStaffLayout';
import type { StaffLayout } from '@/domain/notation/layoutTypes';
import { useSettings } from '@/store/SettingsContext';
import { SPACING } from '@/theme/theme';

import type { StaffProps, StaffSize } from './staffProps';

const ESTIMATED_LINE_HEIGHT_DP = 128;

/** Engraves for the view that receives `onLayout`, and until then for an estimated size. */
export const useStaffLayout = ({
  music,
  expectedSize,
  transpose,
  visibleLineCount,
  ending,
  hidesTimeSignature,
  isSingleLine,
  firstMeasureNumber,
}: StaffProps): {
  layout: StaffLayout;
  onLayout: (event: LayoutChangeEvent) => void;
} => {
  const { noteNames, selectedAlternates } = useSettings().settings;
  const windowSize = useWindowDimensions();
  const [measuredSize, setMeasuredSize] = useState<StaffSize | null>(null);
  const size = measuredSize ??
    expectedSize ?? {
      width: windowSize.width - 2 * SPACING.lg,
      height: visibleLineCount * ESTIMATED_LINE_HEIGHT_DP,
    };
  // A measurement is snapped to physical pixels.
  const widthDp = Math.round(size.width);
  const heightDp = Math.round(size.height);

  const layout = useMemo(
    () =>
      computeStaffLayout(music, {
        widthDp,
        heightDp,
        visibleLineCount,
        noteNameStyle: noteNames,
        selectedAlternates,
        transpose,
        ending,
        hidesTimeSignature,
        isSingleLine,
        firstMeasureNumber,
      }),
    [
      music,
      widthDp,
      heightDp,
      visibleLineCount,
      noteNames,
      selectedAlternates,
      transpose,
      ending,
      hidesTimeSignature,
      isSingleLine,
      firstMeasureNumber,
    ],
  );

  const onLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    const { width, height } = nativeEvent.layout;
    // A screen that another covers may report an empty frame.
    if (width > 0 && height > 0) {
      setMeasuredSize({ width, height });
    }
  };
  return { layout, onLayout };
};
