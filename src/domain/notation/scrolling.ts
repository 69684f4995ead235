import { clamp } from '@/utils/clamp';

import type { EngravedLine } from './layoutTypes';

/**
 * A row is a position in the scrolled sequence of lines. While a loop plays,
 * rows continue past the last line, and row `r` shows line `r % lineCount`.
 */
export type ScrollRange = {
  lineCount: number;
  visibleLineCount: number;
  isCyclic: boolean;
};

export const clampFirstRow = (
  firstRow: number,
  { lineCount, visibleLineCount, isCyclic }: ScrollRange,
): number =>
  isCyclic ? firstRow : clamp(firstRow, 0, lineCount - visibleLineCount);

/** The first row during play: the following lines are in view, and with room the previous one. */
export const followPlayedLine = (
  firstRow: number,
  lineIndex: number,
  range: ScrollRange,
): number => {
  const { lineCount, visibleLineCount, isCyclic } = range;
  const precedingLineCount = visibleLineCount > 2 ? 1 : 0;
  if (!isCyclic) {
    return clampFirstRow(lineIndex - precedingLineCount, range);
  }
  const rowsAhead =
    (lineIndex - (firstRow % lineCount) + lineCount) % lineCount;
  return firstRow + Math.max(0, rowsAhead - precedingLineCount);
};

/** The nearest first row at which `lineIndex` is in view. */
export const revealLine = (
  firstRow: number,
  lineIndex: number,
  range: ScrollRange,
): number =>
  clampFirstRow(
    clamp(firstRow, lineIndex - range.visibleLineCount + 1, lineIndex),
    range,
  );

/** `tick` must lie within the music. */
export const findTickLineIndex = (
  lines: readonly EngravedLine[],
  tick: number,
): number =>
  lines.findIndex(
    ({ playheadTicks }) => tick < playheadTicks[playheadTicks.length - 1],
  );
