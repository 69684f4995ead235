import { useState } from 'react';

import type { StaffLayout } from '@/domain/notation/layoutTypes';
import {
  clampFirstRow,
  findTickLineIndex,
  followPlayedLine,
  revealLine,
  type ScrollRange,
} from '@/domain/notation/scrolling';

import type { StaffProps } from './staffProps';

export type StaffScroll = ScrollRange & {
  firstRow: number;
  turnPage: (direction: 1 | -1) => void;
};

type ScrollState = {
  firstRow: number;
  /** The inputs from which `firstRow` was last derived. */
  isPlaying: boolean;
  focusKey: string;
};

const findFocusedLineIndex = (
  layout: StaffLayout,
  { focusedTick = null, highlightedEventIndex = null, showsCursor }: StaffProps,
): number | undefined => {
  if (focusedTick !== null) {
    return findTickLineIndex(layout.lines, focusedTick);
  }
  if (highlightedEventIndex !== null) {
    return layout.eventLineIndexes[highlightedEventIndex];
  }
  return showsCursor ? layout.cursor.lineIndex : undefined;
};

/** Follows the focused position; while stopped, page turns hold until the focus moves. */
export const useStaffScroll = (
  layout: StaffLayout,
  props: StaffProps,
): StaffScroll => {
  const { isPlaying = false, isLooping = false } = props;
  const lineCount = layout.lines.length;
  const { visibleLineCount } = layout;
  const range = {
    lineCount,
    visibleLineCount,
    isCyclic: isPlaying && isLooping && lineCount > visibleLineCount,
  };

  const lineIndex = findFocusedLineIndex(layout, props);
  const focusKey = [
    props.highlightedEventIndex,
    lineIndex,
    layout.eventLineIndexes.length,
    lineCount,
    visibleLineCount,
    range.isCyclic,
  ].join();
  const [state, setState] = useState<ScrollState>({
    firstRow: 0,
    isPlaying,
    focusKey: '',
  });

  let { firstRow } = state;
  if (state.focusKey !== focusKey || state.isPlaying !== isPlaying) {
    if (isPlaying) {
      // Without a focus, as before the count-in, the first line is next.
      firstRow = followPlayedLine(
        state.isPlaying ? firstRow : 0,
        lineIndex ?? 0,
        range,
      );
    } else {
      firstRow = clampFirstRow(
        state.isPlaying ? firstRow % lineCount : firstRow,
        range,
      );
      firstRow = revealLine(firstRow, lineIndex ?? firstRow, range);
    }
    setState({ firstRow, isPlaying, focusKey });
  }

  return {
    ...range,
    firstRow,
    turnPage: direction =>
      setState({
        ...state,
        firstRow: clampFirstRow(firstRow + direction * visibleLineCount, range),
      }),
  };
};
