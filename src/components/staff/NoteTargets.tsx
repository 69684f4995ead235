import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StaffLayout, StaffLine } from '@/domain/notation/layoutTypes';
import { useStyles } from '@/hooks/useStyles';
import { TOUCH_TARGET_SIZE, type AppTheme } from '@/theme/theme';

import type { NoteAppearance } from './noteAppearance';
import { TapTarget } from './TapTarget';
import { useNoteDescriptions } from './useNoteDescriptions';

/** `y` is in staff spaces from the top staff line, or `null` without a touch. */
export type StaffTapHandler = (
  eventIndex: number | null,
  y: number | null,
) => void;

type NoteTargetsProps = {
  line: StaffLine;
  layout: StaffLayout;
  appearances: readonly NoteAppearance[];
  /** Omitted, the notes are labeled for screen readers but take no touches. */
  onTap: StaffTapHandler | undefined;
};

/** A target is as wide as a thumb, or reaches halfway to its neighbor. */
const getTargetFrame = (
  { notes }: StaffLine,
  index: number,
  { spaceDp, marginDp }: StaffLayout,
): { left: number; width: number } => {
  const { x } = notes[index];
  const getReachDp = (neighborIndex: number): number =>
    Math.min(
      TOUCH_TARGET_SIZE,
      Math.abs((notes[neighborIndex]?.x ?? Infinity) - x) * spaceDp,
    ) / 2;
  return {
    left: marginDp + x * spaceDp - getReachDp(index - 1),
    width: getReachDp(index - 1) + getReachDp(index + 1),
  };
};

/** The accessible, pressable elements over the notes of a line. */
export const NoteTargets = ({
  line,
  layout,
  appearances,
  onTap,
}: NoteTargetsProps): ReactNode => {
  const styles = useStyles(buildStyles);
  const { describeNote } = useNoteDescriptions();
  const createTapHandler =
    (eventIndex: number | null) => (locationY: number | null) =>
      onTap?.(
        eventIndex,
        locationY === null
          ? null
          : (locationY - line.staffTopDp) / layout.spaceDp,
      );

  return (
    <>
      {onTap && (
        <TapTarget
          testID="staff-line"
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onTap={createTapHandler(null)}
        />
      )}
      {line.notes.map((note, index) => {
        const frame = getTargetFrame(line, index, layout);
        const label = describeNote(note, appearances[index]);
        // A tied note is announced once.
        const isAnnounced = note.isEventStart;
        return onTap ? (
          <TapTarget
            key={index}
            role="button"
            aria-label={label}
            aria-hidden={!isAnnounced}
            tabIndex={isAnnounced ? 0 : -1}
            style={({ pressed }) => [
              styles.target,
              frame,
              pressed && styles.pressed,
            ]}
            onTap={createTapHandler(note.eventIndex)}
          />
        ) : (
          isAnnounced && (
            <View
              key={index}
              accessible
              role="img"
              aria-label={label}
              style={[styles.target, styles.inert, frame]}
            />
          )
        );
      })}
    </>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    target: { position: 'absolute', top: 0, bottom: 0, borderRadius: 8 },
    inert: { pointerEvents: 'none' },
    pressed: { backgroundColor: colors.accentFill, opacity: 0.2 },
  });
