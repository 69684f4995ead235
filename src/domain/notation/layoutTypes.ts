/**
 * Lengths are in staff spaces unless their name ends in `Dp`. Within a line, x
 * is 0 at the left end of the staff, and y is 0 on its top line and 4 on its
 * bottom line.
 */
import type { LabelWeight } from '@/assets/notation/advanceWidths';
import type { GlyphName } from '@/assets/notation/glyphs';
import type {
  SelectedAlternates,
  SpelledPitch,
  ValveMask,
} from '@/types/pitch';
import type { NoteNameStyle } from '@/types/settings';

import type { Key } from '../theory/keys';

export type StaffLayoutOptions = {
  widthDp: number;
  heightDp: number;
  visibleLineCount: number;
  noteNameStyle: NoteNameStyle;
  selectedAlternates: SelectedAlternates;
  /** Omitted, the music is engraved as stored, without an octave shift. */
  transpose?: number;
  /**
   * `final` (default) ends with a final barline and `continued` with a plain
   * one. `open` is for music being written: it keeps room for the rest of an
   * incomplete measure and does not shrink to fit more measures.
   */
  ending?: 'final' | 'continued' | 'open';
  hidesTimeSignature?: boolean;
  /** Spreads all measures over one line. */
  isSingleLine?: boolean;
  /** Number of `music.measures[0]`. When given, lines show measure numbers. */
  firstMeasureNumber?: number;
};

/** Offsets from the label's origin, and `scale`, are in em. */
export type LabelRun =
  | { text: string; x: number }
  | { glyph: GlyphName; x: number; y: number; scale: number };

export type Label = {
  text: string;
  weight: LabelWeight;
  widthEm: number;
  runs: LabelRun[];
};

/** `x` is the left edge and `y` the baseline. */
export type PlacedLabel = {
  label: Label;
  x: number;
  y: number;
  fontSize: number;
};

export type GlyphShape = {
  kind: 'glyph';
  glyph: GlyphName;
  x: number;
  y: number;
  scale: number;
};

/** A parallelogram with vertical ends; `y` is its top left corner. */
export type BarShape = {
  kind: 'stem' | 'ledger' | 'barline' | 'beam' | 'bracket';
  x: number;
  y: number;
  width: number;
  height: number;
  /** y of the right end minus y of the left end. */
  rise: number;
};

/** `bulge` is the y offset of the middle of the arc from its ends. */
export type TieShape = {
  kind: 'tie';
  x: number;
  y: number;
  width: number;
  bulge: number;
};

export type Shape = GlyphShape | BarShape | TieShape;

/** One notehead or rest. An event has several when it is tied. */
export type EngravedNote = {
  eventIndex: number;
  isEventStart: boolean;
  /** Written pitch, or `null` for a rest. */
  pitch: SpelledPitch | null;
  valveMask: ValveMask | null;
  /** Center of the notehead or rest. */
  x: number;
  /** Bounds of the shapes and labels. */
  left: number;
  right: number;
  top: number;
  /** Center of the cross that marks a miss. */
  crossY: number;
  shapes: Shape[];
  fingering: PlacedLabel | null;
  noteName: PlacedLabel | null;
};

export type EngravedLine = {
  /** Right end of the clef and signatures. */
  headerEndX: number;
  /** Right end of the staff. */
  endX: number;
  /** Vertical bounds of everything drawn on the line, the credit meter included. */
  top: number;
  bottom: number;
  /** Lower edge of the highlight box. */
  labelBottom: number;
  /** Clef, signatures, beams, triplet signs and the final barline. */
  shapes: Shape[];
  barlines: Shape[];
  /** Chord symbols and the measure number. */
  annotations: PlacedLabel[];
  notes: EngravedNote[];
  /** The playhead is at `playheadXs[i]` at `playheadTicks[i]`; both ascend. */
  playheadTicks: number[];
  playheadXs: number[];
};

export type StaffLine = EngravedLine & {
  /** Distance from the top of the line's row to the top staff line. */
  staffTopDp: number;
};

export type StaffLayout = {
  spaceDp: number;
  marginDp: number;
  lineHeightDp: number;
  /** Fewer than requested only if the lines cannot fit at the smallest size. */
  visibleLineCount: number;
  /** At least `visibleLineCount` lines: short music is followed by empty staves. */
  lines: StaffLine[];
  /** Index of the line on which each event starts. */
  eventLineIndexes: number[];
  /** The insertion point after the last event. */
  cursor: { lineIndex: number; x: number };
  key: Key;
};
