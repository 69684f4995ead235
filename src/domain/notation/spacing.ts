import type { Column } from './columns';
import {
  FINAL_BARLINE_WIDTH,
  HEAD_HALF_WIDTH,
  type StaffScale,
} from './metrics';
import type { NoteGeometry } from './noteGeometry';
import { TICKS_PER_QUARTER } from '../music/ticks';

const GLYPH_GAP = 0.45;
const TIE_GAP = 1.5;
export const BARLINE_PADDING = 0.75;
const CHORD_GAP = 1;
/** Wide enough that "1" and "2" never read as "12". */
const FINGERING_GAP_EM = 0.52;
const NOTE_NAME_GAP_EM = 0.35;
/** The least distance after a quarter note; other values scale by their weight. */
const MIN_QUARTER_DISTANCE = 2.2;
/** Doubling a duration widens its space by about half. */
const DURATION_EXPONENT = 0.6;
/** Distance that a barline adds between two notes. */
const BARLINE_ALLOWANCE = 1.2;
/** Share of the stretch that goes before the first note of a line. */
const LEAD_WEIGHT = 0.15;

/** Minimum horizontal distances, indexed by column. */
export type Spacing = {
  /** From the line's signatures to the column's center, when it starts a line. */
  leads: number[];
  /** From the column's center to the end of the staff, when it ends a line. */
  tails: number[];
  /** Position of the column's center if all columns were on one line. */
  offsets: number[];
};

const getDurationWeight = ({ ticks }: Column): number =>
  (ticks / TICKS_PER_QUARTER) ** DURATION_EXPONENT;

export const computeSpacing = (
  columns: readonly Column[],
  geometries: readonly NoteGeometry[],
  { fingeringSize, noteNameSize, chordSize }: StaffScale,
  hasFinalBarline: boolean,
): Spacing => {
  const spacing: Spacing = { leads: [], tails: [], offsets: [] };
  // The x up to which each row is occupied, the gap after it included.
  let glyphEndX = 0;
  let durationEndX = 0;
  let fingeringEndX = 0;
  let noteNameEndX = 0;
  let chordEndX = 0;

  for (let index = 0; index < columns.length; index++) {
    const column = columns[index];
    const { left, right } = geometries[index];
    const head = column.isEventStart ? column.head : null;
    const fingeringHalfWidth =
      ((head?.fingering?.widthEm ?? 0) * fingeringSize) / 2;
    const noteNameHalfWidth =
      ((head?.noteName.widthEm ?? 0) * noteNameSize) / 2;
    const labelHalfWidth = Math.max(fingeringHalfWidth, noteNameHalfWidth);

    const x = Math.max(
      glyphEndX -
        left +
        (column.startsMeasure ? 2 * BARLINE_PADDING - GLYPH_GAP : 0),
      durationEndX,
      fingeringEndX + fingeringHalfWidth,
      noteNameEndX + noteNameHalfWidth,
      column.chord ? chordEndX + HEAD_HALF_WIDTH : 0,
    );
    glyphEndX = x + right + (column.isTiedToNext ? TIE_GAP : GLYPH_GAP);
    durationEndX = x + MIN_QUARTER_DISTANCE * getDurationWeight(column);
    fingeringEndX = x + fingeringHalfWidth + FINGERING_GAP_EM * fingeringSize;
    noteNameEndX = x + noteNameHalfWidth + NOTE_NAME_GAP_EM * noteNameSize;
    if (column.chord) {
      chordEndX =
        x - HEAD_HALF_WIDTH + column.chord.widthEm * chordSize + CHORD_GAP;
    }

    const continuesTie = column.head !== null && !column.isEventStart;
    const barlineWidth =
      hasFinalBarline && index === columns.length - 1 ? FINAL_BARLINE_WIDTH : 0;
    spacing.offsets.push(x);
    spacing.leads.push(
      Math.max(
        (continuesTie ? TIE_GAP : BARLINE_PADDING) - left,
        labelHalfWidth,
      ),
    );
    spacing.tails.push(
      Math.max(
        glyphEndX - x + BARLINE_PADDING - GLYPH_GAP + barlineWidth,
        labelHalfWidth,
        chordEndX - CHORD_GAP - x,
      ),
    );
  }
  return spacing;
};

/** The least width of a line with the columns from `startIndex` up to `endIndex`. */
export const getMinLineWidth = (
  { leads, tails, offsets }: Spacing,
  startIndex: number,
  endIndex: number,
): number =>
  leads[startIndex] +
  offsets[endIndex - 1] -
  offsets[startIndex] +
  tails[endIndex - 1];

type Spring = { minLength: number; baseLength: number; weight: number };

const getSpringLength = (spring: Spring, stretch: number): number =>
  Math.max(spring.minLength, spring.baseLength + spring.weight * stretch);

/** The stretch at which `springs` total `length`. */
const solveStretch = (springs: readonly Spring[], length: number): number => {
  let freeLength = length;
  let totalWeight = 0;
  for (const spring of springs) {
    freeLength -= spring.baseLength;
    totalWeight += spring.weight;
  }
  const stretch = freeLength / totalWeight;

  // Springs held at their minimum leave less length to the others.
  const stretchedSprings: Spring[] = [];
  let remainingLength = length;
  for (const spring of springs) {
    if (spring.baseLength + spring.weight * stretch < spring.minLength) {
      remainingLength -= spring.minLength;
    } else {
      stretchedSprings.push(spring);
    }
  }
  return stretchedSprings.length === springs.length ||
    stretchedSprings.length === 0
    ? stretch
    : solveStretch(stretchedSprings, remainingLength);
};

/** The x of each column of a line, spaced by duration from `startX` to `endX`. */
export const justifyColumns = (
  columns: readonly Column[],
  { leads, tails, offsets }: Spacing,
  startIndex: number,
  endIndex: number,
  startX: number,
  endX: number,
): number[] => {
  const springs: Spring[] = [
    {
      minLength: leads[startIndex],
      baseLength: leads[startIndex],
      weight: LEAD_WEIGHT,
    },
  ];
  for (let index = startIndex; index < endIndex; index++) {
    const isLast = index === endIndex - 1;
    const innerBaseLength =
      !isLast && columns[index + 1].startsMeasure ? BARLINE_ALLOWANCE : 0;
    springs.push({
      minLength: isLast ? tails[index] : offsets[index + 1] - offsets[index],
      baseLength: isLast ? -HEAD_HALF_WIDTH : innerBaseLength,
      weight: getDurationWeight(columns[index]),
    });
  }

  const stretch = solveStretch(springs, endX - startX);
  let x = startX;
  return springs
    .slice(0, -1)
    .map(spring => (x += getSpringLength(spring, stretch)));
};
