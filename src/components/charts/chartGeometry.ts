import { clamp } from '@/utils/clamp';

export const PLOT_HEIGHT = 148;
/** Keeps the outermost markers inside the drawing. */
const INSET = 8;

export type ChartPoint = {
  /** `null` is a gap. */
  value: number | null;
  isClean?: boolean;
  axisLabel?: string;
};

export type Position = { x: number; y: number };

/** Each point is centred in one of `pointCount` equal columns. */
export const getColumnWidth = (pointCount: number, width: number): number =>
  (width - INSET) / pointCount;

export const getPointX = (
  index: number,
  pointCount: number,
  width: number,
): number => INSET / 2 + (index + 0.5) * getColumnWidth(pointCount, width);

export const getPointIndex = (
  x: number,
  pointCount: number,
  width: number,
): number =>
  clamp(
    Math.floor((x - INSET / 2) / getColumnWidth(pointCount, width)),
    0,
    pointCount - 1,
  );

export const getValueY = (value: number, axisMaximum: number): number =>
  PLOT_HEIGHT - INSET - (value / axisMaximum) * (PLOT_HEIGHT - 2 * INSET);

export const listAxisTicks = (axisMaximum: number): number[] => [
  0,
  axisMaximum / 2,
  axisMaximum,
];

/** A round number that no point exceeds, and whose half is a whole number. */
export const getAxisMaximum = (points: ChartPoint[]): number => {
  const half = Math.max(2, ...points.map(point => point.value ?? 0)) / 2;
  const magnitude = 10 ** Math.floor(Math.log10(half));
  return 2 * Math.ceil(half / magnitude) * magnitude;
};

/** The runs of positions between gaps. */
export const splitAtGaps = (positions: (Position | null)[]): Position[][] => {
  const runs: Position[][] = [[]];
  for (const position of positions) {
    if (position) {
      runs[runs.length - 1].push(position);
    } else {
      runs.push([]);
    }
  }
  return runs.filter(run => run.length > 0);
};
