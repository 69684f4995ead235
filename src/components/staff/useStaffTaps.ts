import { useCallback, useLayoutEffect, useRef } from 'react';

import { getPitchAtY } from '@/domain/notation/staffPosition';
import type { Key } from '@/domain/theory/keys';

import type { StaffTapHandler } from './NoteTargets';
import type { StaffProps } from './staffProps';

/**
 * Routes taps to `onPressEvent` and `onPressPosition`, or returns `undefined` if
 * the staff takes no touches. The handler keeps its identity, so that new
 * callbacks re-render no line.
 */
export const useStaffTaps = (
  props: StaffProps,
  key: Key,
): StaffTapHandler | undefined => {
  const latest = useRef({ props, key });
  useLayoutEffect(() => {
    latest.current = { props, key };
  });

  const handleTap = useCallback<StaffTapHandler>((eventIndex, y) => {
    const { onPressEvent, onPressPosition, highlightedEventIndex } =
      latest.current.props;
    const selectsPosition =
      eventIndex === null || eventIndex === highlightedEventIndex;
    if (onPressPosition && selectsPosition && y !== null) {
      onPressPosition({
        pitch: getPitchAtY(y, latest.current.key),
        eventIndex,
      });
    } else if (eventIndex !== null) {
      onPressEvent?.(eventIndex);
    }
  }, []);

  const takesTouches =
    !props.isPlaying && (props.onPressEvent || props.onPressPosition);
  return takesTouches ? handleTap : undefined;
};
