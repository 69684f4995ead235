import { isSameTriplet } from './beamGroups';
import type { Column } from './columns';
import { getMinLineWidth, type Spacing } from './spacing';
import type { Meter } from '../music/ticks';

/** Costs are in squared measures of deviation from the preferred line length. */
const HALF_MEASURE_BREAK_COST = 1;
const BEAT_BREAK_COST = 8;
/** A short last line is a lesser fault than a short line elsewhere. */
const SHORT_LAST_LINE_WEIGHT = 0.5;
/** Tried in turn to reduce the number of lines. The last outweighs every other cost. */
const LINE_COSTS = [0, 1, 4, 16, 1000];

export type LineBreakInput = {
  columns: readonly Column[];
  spacing: Spacing;
  meter: Meter;
  /** Width left for columns after the clef and signatures. */
  firstLineWidth: number;
  lineWidth: number;
  preferredMeasureCount: number;
  /** Music being written keeps its breaks as its last line grows. */
  isOpenEnded: boolean;
};

const fitsOnLine = (
  { spacing, firstLineWidth, lineWidth }: LineBreakInput,
  startIndex: number,
  endIndex: number,
): boolean =>
  getMinLineWidth(spacing, startIndex, endIndex) <=
  (startIndex === 0 ? firstLineWidth : lineWidth);

/** In 6/8 a triplet can hide the second pulse, so its edges count as beats too. */
const startsBeat = (previous: Column, column: Column, meter: Meter): boolean =>
  previous.value?.isTriplet || column.value?.isTriplet
    ? !isSameTriplet(previous, column)
    : column.startTick % meter.pulseTicks === 0;

/**
 * Column indexes at which a line may start, then `columns.length`: barlines,
 * and the beats of a measure that is too wide for a line.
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
        if (startsBeat(columns[innerIndex - 1], columns[innerIndex], meter)) {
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
  lineCost: number,
): number[] => {
  const { columns, meter, preferredMeasureCount } = input;
  const lastLineWeight = input.isOpenEnded ? 0 : SHORT_LAST_LINE_WEIGHT;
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
      const lengthCost =
        excess * excess * (isLastLine && excess < 0 ? lastLineWeight : 1);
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
  maxLineCount: number,
): number[] => {
  const canFit = !input.isOpenEnded && countFewestLines(input) <= maxLineCount;
  let breaks: number[] = [];
  for (const lineCost of LINE_COSTS) {
    breaks = findCheapestBreaks(input, lineCost);
    if (!canFit || breaks.length - 1 <= maxLineCount) {
      break;
    }
  }
  return breaks;
};
