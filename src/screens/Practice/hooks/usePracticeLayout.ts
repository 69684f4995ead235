import { useMemo, useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useSettings } from '@/store/SettingsContext';

import { computePracticeLayout, type PracticeLayout } from '../practiceLayout';

/** The second element is the `onLayout` of the full-screen view. */
export const usePracticeLayout = (): [
  PracticeLayout,
  (event: LayoutChangeEvent) => void,
] => {
  const insets = useSafeAreaInsets();
  const { buttonSize, leftHanded } = useSettings().settings;
  // On Android the window can exclude system bars that the screen draws behind.
  const windowSize = useWindowDimensions();
  const [screenSize, setScreenSize] = useState<{
    width: number;
    height: number;
  } | null>(null);
  const { width, height } = screenSize ?? windowSize;

  const layout = useMemo(
    () =>
      computePracticeLayout({ width, height, insets, buttonSize, leftHanded }),
    [width, height, insets, buttonSize, leftHanded],
  );

  const handleLayout = ({ nativeEvent }: LayoutChangeEvent): void => {
    // A screen that another one covers can report an empty size.
    if (nativeEvent.layout.width > 0) {
      setScreenSize(nativeEvent.layout);
    }
  };

  return [layout, handleLayout];
};
