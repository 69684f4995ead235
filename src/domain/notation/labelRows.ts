import { getNoteTop, type PlacedColumn } from './engraveNote';
import type { EngravedNote, Label, PlacedLabel } from './layoutTypes';
import {
  CAP_HEIGHT_EM,
  CREDIT_METER_GAP_DP,
  CREDIT_METER_HEIGHT_DP,
  CROSS_SIZE_DP,
  HEAD_HALF_WIDTH,
  type StaffScale,
} from './metrics';

/** Ordinary stems and the clef stay above this y, so most lines share one label position. */
export const DEFAULT_BOTTOM_Y = 5.6;
/** Crosses and chord symbols stay above this y. */
export const DEFAULT_TOP_Y = -0.2;

const FINGERING_GAP = 0.38;
const NOTE_NAME_GAP = 0.6;
const HIGHLIGHT_PADDING = 0.5;
const CROSS_GAP_DP = 2;
const CHORD_DESCENT_EM = 0.22;
/** An inline flat is the tallest part of a label. */
const CHORD_ASCENT_EM = 0.92;

/** Baselines and edges of the rows under the notes. */
type LowerRows = {
  fingeringY: number;
  noteNameY: number;
  labelBottom: number;
  bottom: number;
};

export const computeLowerRows = (
  notesBottom: number,
  { dp, fingeringSize, noteNameSize }: StaffScale,
): LowerRows => {
  const fingeringY =
    notesBottom + FINGERING_GAP + CAP_HEIGHT_EM * fingeringSize;
  const noteNameY = fingeringY + NOTE_NAME_GAP + CAP_HEIGHT_EM * noteNameSize;
  const labelBottom = noteNameY + HIGHLIGHT_PADDING;
  const bottom =
    labelBottom + (CREDIT_METER_GAP_DP + CREDIT_METER_HEIGHT_DP) * dp;
  return { fingeringY, noteNameY, labelBottom, bottom };
};

export const getCrossTop = (noteTop: number, { dp }: StaffScale): number =>
  Math.min(noteTop, DEFAULT_TOP_Y) - (CROSS_GAP_DP + CROSS_SIZE_DP) * dp;

/** Top of a chord symbol that stands on `y`. */
export const getChordTop = (y: number, { chordSize }: StaffScale): number =>
  y - (CHORD_DESCENT_EM + CHORD_ASCENT_EM) * chordSize;

const centerLabel = (
  label: Label | null | undefined,
  centerX: number,
  y: number,
  fontSize: number,
): PlacedLabel | null =>
  label
    ? { label, x: centerX - (label.widthEm * fontSize) / 2, y, fontSize }
    : null;

export const labelNote = (
  placed: PlacedColumn,
  rows: LowerRows,
  scale: StaffScale,
): EngravedNote => {
  const { column, geometry, x } = placed;
  const labeledHead = column.isEventStart ? column.head : null;
  const fingering = centerLabel(
    labeledHead?.fingering,
    x,
    rows.fingeringY,
    scale.fingeringSize,
  );
  const noteName = centerLabel(
    labeledHead?.noteName,
    x,
    rows.noteNameY,
    scale.noteNameSize,
  );
  const labelHalfWidth = x - Math.min(fingering?.x ?? x, noteName?.x ?? x);
  return {
    eventIndex: column.eventIndex,
    isEventStart: column.isEventStart,
    pitch: column.head?.pitch ?? null,
    valveMask: column.head?.valveMask ?? null,
    x,
    left: x + Math.min(geometry.left, -labelHalfWidth),
    right: x + Math.max(geometry.right, labelHalfWidth),
    top: getNoteTop(placed),
    crossY: getCrossTop(placed.top, scale) + (CROSS_SIZE_DP / 2) * scale.dp,
    shapes: placed.shapes,
    fingering,
    noteName,
  };
};

/**
 * Sets the chord symbols of a line on one baseline, above the notes under them
 * and those notes' crosses. `top` is the top of the row, or 0 without chords.
 */
export const placeChords = (
  placedColumns: readonly PlacedColumn[],
  scale: StaffScale,
): { chords: PlacedLabel[]; top: number } => {
  const fontSize = scale.chordSize;
  const chords: PlacedLabel[] = [];
  let chordEndX = 0;
  let clearY = 0;
  for (const placed of placedColumns) {
    const label = placed.column.chord;
    if (label) {
      const x = placed.beatX - HEAD_HALF_WIDTH;
      chords.push({ label, x, y: 0, fontSize });
      chordEndX = x + label.widthEm * fontSize;
    }
    if (placed.beatX + placed.geometry.left <= chordEndX) {
      clearY = Math.min(
        clearY,
        getCrossTop(placed.top, scale),
        getNoteTop(placed),
      );
    }
  }
  for (const chord of chords) {
    chord.y = clearY - CHORD_DESCENT_EM * fontSize;
  }
  return { chords, top: chords.length > 0 ? getChordTop(clearY, scale) : 0 };
};
