import type { EngravedNote } from '@/domain/notation/layoutTypes';
import type { ColorName } from '@/theme/theme';

import type { StaffMark, StaffProps } from './staffProps';

export type NoteAppearance = {
  mark: StaffMark | null;
  isHighlighted: boolean;
  isFingeringHidden: boolean;
};

const MARK_COLORS: Record<StaffMark, ColorName> = {
  correct: 'correct',
  missed: 'missed',
  muted: 'staffLine',
};

export const getNoteAppearance = (
  { eventIndex }: EngravedNote,
  { marks, highlightedEventIndex, isFingeringHidden }: StaffProps,
): NoteAppearance => ({
  mark: marks?.[eventIndex] ?? null,
  isHighlighted: eventIndex === highlightedEventIndex,
  isFingeringHidden: isFingeringHidden?.(eventIndex) ?? false,
});

export const areAppearancesEqual = (
  left: NoteAppearance,
  right: NoteAppearance,
): boolean =>
  left.mark === right.mark &&
  left.isHighlighted === right.isHighlighted &&
  left.isFingeringHidden === right.isFingeringHidden;

export const getNoteColor = ({
  mark,
  isHighlighted,
}: NoteAppearance): ColorName => {
  if (mark) {
    return MARK_COLORS[mark];
  }
  return isHighlighted ? 'accentText' : 'text';
};

export const getNoteNameColor = (appearance: NoteAppearance): ColorName =>
  appearance.isHighlighted && !appearance.mark ? 'accentText' : 'textMuted';
