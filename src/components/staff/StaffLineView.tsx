import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { G } from 'react-native-svg';

import type { StaffLayout } from '@/domain/notation/layoutTypes';

import { areAppearancesEqual, type NoteAppearance } from './noteAppearance';
import { NoteHighlight } from './NoteHighlight';
import { NoteTargets, type StaffTapHandler } from './NoteTargets';
import { InsertionCursor, Playhead } from './StaffCursors';
import type { StaffProps } from './staffProps';
import { SvgLineFrame } from './SvgLineFrame';
import { SvgNote } from './SvgNote';
import { useNoteDescriptions } from './useNoteDescriptions';

type StaffLineViewProps = Pick<
  StaffProps,
  'highlightKind' | 'playheadTick' | 'creditFraction'
> & {
  layout: StaffLayout;
  lineIndex: number;
  /** One for each of the line's notes. */
  appearances: readonly NoteAppearance[];
  hidesNoteNames: boolean;
  showsCursor: boolean;
  onTap: StaffTapHandler | undefined;
};

const arePropsEqual = (
  previous: StaffLineViewProps,
  next: StaffLineViewProps,
): boolean =>
  (Object.keys(next) as (keyof StaffLineViewProps)[]).every(
    name => name === 'appearances' || previous[name] === next[name],
  ) &&
  next.appearances.every((appearance, index) =>
    areAppearancesEqual(appearance, previous.appearances[index]),
  );

/** One line of music. It renders again only when one of its own notes changes. */
export const StaffLineView = memo(function StaffLineView({
  layout,
  lineIndex,
  appearances,
  hidesNoteNames,
  showsCursor,
  highlightKind,
  playheadTick,
  creditFraction,
  onTap,
}: StaffLineViewProps): ReactNode {
  const { describeHighlight } = useNoteDescriptions();
  const { spaceDp, marginDp } = layout;
  const line = layout.lines[lineIndex];
  const highlightedIndex = appearances.findIndex(
    ({ isHighlighted }) => isHighlighted,
  );
  const highlightedNote = line.notes[highlightedIndex];

  return (
    <>
      {highlightedNote && (
        <NoteHighlight
          note={highlightedNote}
          line={line}
          layout={layout}
          label={
            highlightedNote.isEventStart
              ? describeHighlight(
                  highlightedNote,
                  appearances[highlightedIndex],
                  highlightKind,
                )
              : undefined
          }
          creditFraction={creditFraction}
        />
      )}
      {playheadTick && line.playheadTicks.length > 0 && (
        <Playhead line={line} layout={layout} playheadTick={playheadTick} />
      )}
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%">
          <G transform={[1, 0, 0, 1, marginDp, line.staffTopDp]}>
            <SvgLineFrame line={line} spaceDp={spaceDp} />
            {line.notes.map((note, index) => (
              <SvgNote
                key={index}
                note={note}
                spaceDp={spaceDp}
                hidesNoteName={hidesNoteNames}
                {...appearances[index]}
              />
            ))}
          </G>
        </Svg>
      </View>
      {showsCursor && <InsertionCursor line={line} layout={layout} />}
      <NoteTargets
        lineIndex={lineIndex}
        showsCursor={showsCursor}
        layout={layout}
        appearances={appearances}
        onTap={onTap}
      />
    </>
  );
}, arePropsEqual);

const styles = StyleSheet.create({
  drawing: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
