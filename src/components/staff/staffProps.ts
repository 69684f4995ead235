import type { SharedValue } from 'react-native-reanimated';

import type { StaffLayoutOptions } from '@/domain/notation/layoutTypes';
import type { SpelledPitch } from '@/types/pitch';
import type { Music } from '@/types/song';

/** `muted` dims a note, such as one discarded from a transcription. */
export type StaffMark = 'correct' | 'missed' | 'muted';

export type StaffPosition = {
  /** Written pitch of the pressed line or space, altered by the key signature. */
  pitch: SpelledPitch;
  /** The highlighted event if it was pressed, or `null` for the empty staff. */
  eventIndex: number | null;
};

export type StaffSize = { width: number; height: number };

export type StaffProps = Pick<
  StaffLayoutOptions,
  | 'transpose'
  | 'visibleLineCount'
  | 'ending'
  | 'hidesTimeSignature'
  | 'isSingleLine'
  | 'firstMeasureNumber'
> & {
  /** Must keep its identity between renders: a new object is engraved again. */
  music: Music;
  /** The size until the staff is measured. An exact one saves engraving twice. */
  expectedSize?: StaffSize;

  highlightedEventIndex?: number | null;
  /** Selects the accessibility label "Current note" (default) or "Selected note". */
  highlightKind?: 'current' | 'selected';
  /** Indexed by event. */
  marks?: readonly (StaffMark | null | undefined)[];
  isFingeringHidden?: (eventIndex: number) => boolean;
  hidesNoteNames?: boolean;
  /** Draws an insertion cursor after the last event and keeps it in view. */
  showsCursor?: boolean;

  /** Position on the tick axis of `music`. Outside the music, nothing is drawn. */
  playheadTick?: SharedValue<number>;
  /** 0 to 1. When given, a meter is drawn under the highlighted event. */
  creditFraction?: SharedValue<number>;
  /** The position to keep in view. Defaults to the start of the highlighted event. */
  focusedTick?: number | null;
  /** Scrolls ahead of the focused position, hides the page buttons and ignores touches. */
  isPlaying?: boolean;
  /** While playing, the first line follows the last. */
  isLooping?: boolean;

  onPressEvent?: (eventIndex: number) => void;
  /** Receives presses on the highlighted event and on the staff after the last event. */
  onPressPosition?: (position: StaffPosition) => void;
  /** For a window of a longer song: keeps the page button at that edge, and is called by it. */
  onTurnPastStart?: () => void;
  onTurnPastEnd?: () => void;
};
