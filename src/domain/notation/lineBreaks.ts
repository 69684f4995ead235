import type { Column } from './columns';
import { getMinLineWidth, type Spacing } from './spacing';
import type { Meter } from '../music/ticks';

/** Costs are in squared measures of deviation from the preferred line length. */
const HALF_MEASURE_BREAK_COST = 1;
const BEAT_BREAK_COST = 8;
/** Outweighs every other cost, so that the fewest lines win. */
const COMPACT_LINE_COST = 1000;

export type LineBreakInput = {
  columns: readonly Column[];
  spacing: Spacing;
  meter: Meter;
  /** Width left for columns after the clef and signatures. */
  firstLineWidth: number;
  lineWidth: number;
};

const fitsOnLine = (
  { spacing, firstLineWidth, lineWidth }: LineBreakInput,
  startIndex: number,
  endIndex: number,
): boolean =>
  getMinLineWidth(spacing, startIndex, endIndex) <=
  (startIndex === 0 ? firstLineWidth : lineWidth);

/**
 * Column indexes at which a line may start, then `columns.length`: barlines,
 * and the pulses of a measure that is too wide for a line.
 */
const listBreakCandidates = (input: LineBreakInput): number[] => {
  const { columns, meter } = input;
  const candidates = [0];
  let measureStartIndex = 0;
  for (let index = 1; index <= columns.length; index++) {
    if (index < columns.length && !columns[index].startsMeasure) {
      continue;
    }
    // The first full measure shares the line of its pickup.
    const followsPickup = !columns[0].startsMeasure && candidates.length === 2;
    if (!fitsOnLine(input, followsPickup ? 0 : measureStartIndex, index)) {
      for (
        let innerIndex = measureStartIndex + 1;
        innerIndex < index;
        innerIndex++
      ) {
        if (columns[innerIndex].startTick % meter.pulseTicks === 0) {
          candidates.push(innerIndex);
        }
      }
    }
    candidates.push(index);
    measureStartIndex = index;
  }
  return candidates;
};

export const countFewestLines = (input: LineBreakInput): number => {
  const candidates = listBreakCandidates(input);
  let lineCount = 1;
  let startIndex = 0;
  for (let index = 2; index < candidates.length; index++) {
    if (!fitsOnLine(input, startIndex, candidates[index])) {
      lineCount += 1;
      startIndex = candidates[index - 1];
    }
  }
  return lineCount;
};

export const countMeasures = (
  columns: readonly Column[],
  startIndex: number,
  endIndex: number,
  meter: Meter,
): number => {
  const lastColumn = columns[endIndex - 1];
  return (
    (lastColumn.startTick + lastColumn.ticks - columns[startIndex].startTick) /
    meter.measureTicks
  );
};

const getBreakCost = (column: Column | undefined, meter: Meter): number => {
  if (!column || column.startsMeasure) {
    return 0;
  }
  return column.startTick % (meter.measureTicks / 2) === 0
    ? HALF_MEASURE_BREAK_COST
    : BEAT_BREAK_COST;
};

/** The cheapest breaks, by dynamic programming over the candidates. */
const findCheapestBreaks = (
  input: LineBreakInput,
  preferredMeasureCount: number,
  lineCost: number,
): number[] => {
  const { columns, meter } = input;
  const candidates = listBreakCandidates(input);
  const costs = [0];
  const predecessors = [0];

  for (let end = 1; end < candidates.length; end++) {
    const isLastLine = end === candidates.length - 1;
    const breakCost = getBreakCost(columns[candidates[end]], meter);
    costs.push(Infinity);
    // The shortest line is accepted even when it does not fit.
    let start = end - 1;
    do {
      const excess =
        countMeasures(columns, candidates[start], candidates[end], meter) -
        preferredMeasureCount;
      const lengthCost = isLastLine && excess < 0 ? 0 : excess * excess;
      const cost = costs[start] + lineCost + breakCost + lengthCost;
      if (cost < costs[end]) {
        costs[end] = cost;
        predecessors[end] = start;
      }
      start -= 1;
    } while (
      start >= 0 &&
      fitsOnLine(input, candidates[start], candidates[end])
    );
  }

  const breaks: number[] = [];
  for (
    let index = candidates.length - 1;
    index > 0;
    index = predecessors[index]
  ) {
    breaks.push(candidates[index]);
  }
  return [0, ...breaks.reverse()];
};

/**
 * The column index at which each line starts, then `columns.length`. Lines hold
 * about `preferredMeasureCount` measures, unless fuller lines bring the total
 * down to `maxLineCount`.
 */
export const breakLines = (
  input: LineBreakInput,
  preferredMeasureCount: number,
  maxLineCount: number,
): number[] => {
  const breaks = findCheapestBreaks(input, preferredMeasureCount, 0);
  return breaks.length - 1 > maxLineCount &&
    countFewestLines(input) <= maxLineCount
    ? findCheapestBreaks(input, preferredMeasureCount, COMPACT_LINE_COST)
    : breaks;
};
