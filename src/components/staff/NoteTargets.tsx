import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StaffLayout } from '@/domain/notation/layoutTypes';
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
  layout: StaffLayout;
  lineIndex: number;
  showsCursor: boolean;
  appearances: readonly NoteAppearance[];
  /** Omitted, the notes are labeled for screen readers but take no touches. */
  onTap: StaffTapHandler | undefined;
};

/** A target is as wide as a thumb, or reaches halfway to its neighbor. */
const getTargetFrame = (
  xs: readonly number[],
  index: number,
  { spaceDp, marginDp }: StaffLayout,
): { left: number; width: number } => {
  const x = xs[index];
  const getReachDp = (neighborIndex: number): number =>
    Math.min(
      TOUCH_TARGET_SIZE,
      Math.abs((xs[neighborIndex] ?? Infinity) - x) * spaceDp,
    ) / 2;
  return {
    left: marginDp + x * spaceDp - getReachDp(index - 1),
    width: getReachDp(index - 1) + getReachDp(index + 1),
  };
};

/** The accessible, pressable elements over the notes of a line. */
export const NoteTargets = ({
  layout,
  lineIndex,
  showsCursor,
  appearances,
  onTap,
}: NoteTargetsProps): ReactNode => {
  const styles = useStyles(buildStyles);
  const { describeNote } = useNoteDescriptions();
  const { cursor, spaceDp, marginDp } = layout;
  const line = layout.lines[lineIndex];
  const noteXs = line.notes.map(note => note.x);
  const targetXs = showsCursor ? [...noteXs, cursor.x] : noteXs;
  const blankStartX = noteXs[noteXs.length - 1] ?? line.headerEndX;
  const createTapHandler =
    (eventIndex: number | null) => (locationY: number | null) =>
      onTap?.(
        eventIndex,
        locationY === null ? null : (locationY - line.staffTopDp) / spaceDp,
      );

  return (
    <>
      {onTap && lineIndex >= cursor.lineIndex && (
        <TapTarget
          testID="staff-line"
          accessible={false}
          tabIndex={-1}
          style={[
            StyleSheet.absoluteFill,
            { left: marginDp + blankStartX * spaceDp },
          ]}
          onTap={createTapHandler(null)}
        />
      )}
      {line.notes.map((note, index) => {
        const frame = getTargetFrame(targetXs, index, layout);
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
