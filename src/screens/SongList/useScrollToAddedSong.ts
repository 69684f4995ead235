import { useCallback, useRef, type RefObject } from 'react';
import type { FlatList, FlatListProps } from 'react-native';
import { useFocusEffect } from '@react-navigation/native';

import type { SongSummary } from '@/types/library';

/** Time for the list to mount and measure more rows. */
const SCROLL_DELAY_MS = 100;

type ScrollProps = Pick<FlatListProps<SongSummary>, 'onScrollToIndexFailed'> & {
  ref: RefObject<FlatList<SongSummary> | null>;
};

/** Returns `FlatList` props that scroll to the first appended song once the screen has focus. */
export const useScrollToAddedSong = (
  libraryId: string,
  songCount: number,
): ScrollProps => {
  const listRef = useRef<FlatList<SongSummary>>(null);
  const previousRef = useRef({ libraryId, songCount });
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  const scheduleScroll = useCallback((index: number): void => {
    timerRef.current = setTimeout(
      () =>
        listRef.current?.scrollToIndex({
          index,
          viewPosition: 0.5,
          animated: false,
        }),
      SCROLL_DELAY_MS,
    );
  }, []);

  useFocusEffect(
    useCallback(() => {
      const previous = previousRef.current;
      previousRef.current = { libraryId, songCount };
      if (libraryId === previous.libraryId && songCount > previous.songCount) {
        scheduleScroll(previous.songCount);
      }
      return () => clearTimeout(timerRef.current);
    }, [libraryId, songCount, scheduleScroll]),
  );

  return {
    ref: listRef,
    // Row heights vary, so an unmeasured row is approached by its estimated offset.
    onScrollToIndexFailed: ({ index, averageItemLength }) => {
      listRef.current?.scrollToOffset({
        offset: index * averageItemLength,
        animated: false,
      });
      scheduleScroll(index);
    },
  };
};
