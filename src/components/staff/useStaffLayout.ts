import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';

import { computeStaffLayout } from '@/domain/notation/computeStaffLayout';
import type { StaffLayout } from '@/domain/notation/layoutTypes';
import { useSettings } from '@/store/SettingsContext';
import { SPACING } from '@/theme/theme';

import type { StaffProps } from './staffProps';

const ESTIMATED_LINE_HEIGHT_DP = 128;

type Size = { width: number; height: number };

/** Engraves for the view that receives `onLayout`, and until then for an estimated size. */
export const useStaffLayout = ({
  music,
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
  const [size, setSize] = useState<Size | null>(null);
  const widthDp = size?.width ?? windowSize.width - 2 * SPACING.lg;
  const heightDp = size?.height ?? visibleLineCount * ESTIMATED_LINE_HEIGHT_DP;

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
      setSize({ width, height });
    }
  };
  return { layout, onLayout };
};
