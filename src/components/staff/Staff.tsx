import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { getNoteAppearance } from './noteAppearance';
import { PageControls } from './PageControls';
import { StaffLineView } from './StaffLineView';
import type { StaffProps } from './staffProps';
import { useStaffLayout } from './useStaffLayout';
import { useStaffScroll, type StaffScroll } from './useStaffScroll';
import { useStaffTaps } from './useStaffTaps';

const SCROLL_DURATION_MS = 280;

/** The visible rows; during play also one on each side, to slide out and in. */
const listMountedRows = (
  { firstRow, visibleLineCount, lineCount, isCyclic }: StaffScroll,
  isPlaying: boolean,
): number[] => {
  const overscan = isPlaying ? 1 : 0;
  return Array.from(
    { length: visibleLineCount + 2 * overscan },
    (_, index) => firstRow - overscan + index,
  ).filter(row => row >= 0 && (isCyclic || row < lineCount));
};

/** Engraved music that fills its parent. Only the lines in view are mounted. */
export const Staff = (props: StaffProps): ReactNode => {
  const {
    isPlaying = false,
    hidesNoteNames = false,
    showsCursor = false,
  } = props;
  const { layout, onLayout } = useStaffLayout(props);
  const scroll = useStaffScroll(layout, props);
  const handleTap = useStaffTaps(props, layout.key);
  const isMotionReduced = useReducedMotion();
  const { lineHeightDp } = layout;
  const { firstRow, lineCount, visibleLineCount } = scroll;

  return (
    <View
      testID="staff"
      style={[styles.viewport, isPlaying && styles.playing]}
      onLayout={onLayout}
    >
      {listMountedRows(scroll, isPlaying).map(row => {
        const lineIndex = row % lineCount;
        const position = row - firstRow;
        return (
          <Animated.View
            key={row}
            testID="staff-row"
            aria-hidden={position < 0 || position >= visibleLineCount}
            style={[
              styles.row,
              {
                height: lineHeightDp,
                transform: [{ translateY: position * lineHeightDp }],
                transitionProperty: 'transform',
                transitionDuration:
                  isPlaying && !isMotionReduced ? SCROLL_DURATION_MS : 0,
              },
            ]}
          >
            <StaffLineView
              layout={layout}
              lineIndex={lineIndex}
              appearances={layout.lines[lineIndex].notes.map(note =>
                getNoteAppearance(note, props),
              )}
              hidesNoteNames={hidesNoteNames}
              showsCursor={showsCursor && lineIndex === layout.cursor.lineIndex}
              highlightKind={props.highlightKind}
              playheadTick={props.playheadTick}
              creditFraction={props.creditFraction}
              onTap={handleTap}
            />
          </Animated.View>
        );
      })}
      {!isPlaying && (
        <PageControls
          scroll={scroll}
          lineHeightDp={lineHeightDp}
          onTurnPastStart={props.onTurnPastStart}
          onTurnPastEnd={props.onTurnPastEnd}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  // Android sends every finger to the view under the first, which must stay mounted.
  playing: { pointerEvents: 'box-only' },
  row: { position: 'absolute', top: 0, left: 0, right: 0 },
});
