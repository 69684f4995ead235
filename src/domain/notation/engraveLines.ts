import type { Column } from './columns';
import { engraveLine, type LineContent } from './engraveLine';
import type { EngravedLine, StaffLayoutOptions } from './layoutTypes';
import { breakLines, countMeasures, type LineBreakInput } from './lineBreaks';
import { STAFF_HEIGHT, type StaffScale } from './metrics';
import type { NoteGeometry } from './noteGeometry';
import type { LineHeader } from './signatures';
import { computeSpacing, getMinLineWidth, justifyColumns } from './spacing';
import type { Meter } from '../music/ticks';

export const MARGIN_DP = 10;
/** Lines at least this wide hold four measures, and narrower ones two. */
const WIDE_LINE_DP = 520;
/** A last line that would fill less than this share of the width is not stretched to it. */
const MIN_JUSTIFIED_FILL = 0.7;
/** Width of a short last line relative to its least width. */
const SHORT_LINE_STRETCH = 1.3;

/** The music as symbols, before a staff size is chosen. */
export type Score = {
  columns: Column[];
  geometries: NoteGeometry[];
  meter: Meter;
  firstHeader: LineHeader;
  header: LineHeader;
  options: StaffLayoutOptions;
};

const getStaffWidth = (
  { widthDp }: StaffLayoutOptions,
  { dp }: StaffScale,
): number => (widthDp - 2 * MARGIN_DP) * dp;

export const getPreferredMeasureCount = ({
  widthDp,
}: StaffLayoutOptions): number => (widthDp >= WIDE_LINE_DP ? 4 : 2);

export const measureScore = (
  score: Score,
  scale: StaffScale,
): LineBreakInput => {
  const { columns, geometries, meter, options } = score;
  const staffWidth = getStaffWidth(options, scale);
  return {
    columns,
    meter,
    spacing: computeSpacing(
      columns,
      geometries,
      scale,
      options.ending === 'final',
    ),
    firstLineWidth: staffWidth - score.firstHeader.endX,
    lineWidth: staffWidth - score.header.endX,
    preferredMeasureCount: getPreferredMeasureCount(options),
    isOpenEnded: options.ending === 'open',
  };
};

const getLastLineWidth = (
  score: Score,
  input: LineBreakInput,
  startIndex: number,
  fullWidth: number,
): number => {
  const { columns, meter, options } = score;
  const fill = Math.max(
    countMeasures(columns, startIndex, columns.length, meter) /
      getPreferredMeasureCount(options),
    (getMinLineWidth(input.spacing, startIndex, columns.length) *
      SHORT_LINE_STRETCH) /
      fullWidth,
  );
  return fill >= MIN_JUSTIFIED_FILL || options.isSingleLine
    ? fullWidth
    : fill * fullWidth;
};

const getClosingBarline = (
  { columns, options }: Score,
  endIndex: number,
): LineContent['closingBarline'] => {
  if (endIndex < columns.length) {
    return columns[endIndex].startsMeasure ? 'single' : 'none';
  }
  return options.ending === 'final' ? 'final' : 'single';
};

const placeLine = (
  score: Score,
  input: LineBreakInput,
  startIndex: number,
  endIndex: number,
): LineContent => {
  const { columns, geometries, meter, options } = score;
  const header = startIndex === 0 ? score.firstHeader : score.header;
  const fullWidth = startIndex === 0 ? input.firstLineWidth : input.lineWidth;
  const width =
    endIndex === columns.length
      ? getLastLineWidth(score, input, startIndex, fullWidth)
      : fullWidth;
  const musicEndX = header.endX + width;
  const xs = justifyColumns(
    columns,
    input.spacing,
    startIndex,
    endIndex,
    header.endX,
    musicEndX,
  );

  const { startsMeasure, startTick } = columns[startIndex];
  const measureNumber =
    options.firstMeasureNumber !== undefined && startsMeasure
      ? options.firstMeasureNumber + startTick / meter.measureTicks
      : null;
  return {
    placedColumns: xs.map((x, index) => ({
      column: columns[startIndex + index],
      geometry: geometries[startIndex + index],
      beatX: x,
      x,
      shapes: [],
      top: 0,
      bottom: STAFF_HEIGHT,
    })),
    header,
    musicEndX,
    endX: header.endX + fullWidth,
    closingBarline: getClosingBarline(score, endIndex),
    measureNumber: measureNumber === 1 ? null : measureNumber,
  };
};

/** The lines of `score` at one staff size, followed by empty staves up to the visible count. */
export const engraveLines = (
  score: Score,
  scale: StaffScale,
): EngravedLine[] => {
  const { columns, header, options } = score;
  const input = measureScore(score, scale);
  const breaks = options.isSingleLine
    ? [0, columns.length]
    : breakLines(input, options.visibleLineCount);

  const lines = breaks
    .slice(1)
    .map((endIndex, index) =>
      engraveLine(placeLine(score, input, breaks[index], endIndex), scale),
    );
  const endX = getStaffWidth(options, scale);
  while (lines.length < options.visibleLineCount) {
    lines.push(
      engraveLine(
        {
          placedColumns: [],
          header,
          musicEndX: endX,
          endX,
          closingBarline: 'none',
          measureNumber: null,
        },
        scale,
      ),
    );
  }
  return lines;
};
