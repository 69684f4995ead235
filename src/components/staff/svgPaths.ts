import type { BarShape, TieShape } from '@/domain/notation/layoutTypes';
import {
  STAFF_HEIGHT,
  STAFF_LINE_THICKNESS,
  TIE_THICKNESS,
} from '@/domain/notation/metrics';

/** A cubic curve peaks at three quarters of the height of its control points. */
const CONTROL_POINT_RATIO = 4 / 3;
const TIE_END_THICKNESS = 0.06;

const formatNumbers = (...values: number[]): string =>
  values.map(value => Math.round(value * 100) / 100).join(' ');

export const buildBarPath = ({
  x,
  y,
  width,
  height,
  rise,
}: Omit<BarShape, 'kind'>): string =>
  `M${formatNumbers(x, y)}l${formatNumbers(width, rise, 0, height, -width, -rise)}z`;

export const buildTiePath = ({ x, y, width, bulge }: TieShape): string => {
  const direction = Math.sign(bulge);
  const outerY = bulge * CONTROL_POINT_RATIO;
  const innerY =
    (bulge - direction * (TIE_THICKNESS - TIE_END_THICKNESS)) *
    CONTROL_POINT_RATIO;
  const inset = width / 4;
  return (
    `M${formatNumbers(x, y)}c${formatNumbers(inset, outerY, width - inset, outerY, width, 0)}` +
    `v${-direction * TIE_END_THICKNESS}c${formatNumbers(-inset, innerY, inset - width, innerY, -width, 0)}z`
  );
};

export const buildStaffLinesPath = (width: number): string =>
  Array.from({ length: STAFF_HEIGHT + 1 }, (_, y) =>
    buildBarPath({
      x: 0,
      y: y - STAFF_LINE_THICKNESS / 2,
      width,
      height: STAFF_LINE_THICKNESS,
      rise: 0,
    }),
  ).join('');

export const buildCrossPath = (
  centerX: number,
  centerY: number,
  size: number,
): string =>
  `M${formatNumbers(centerX - size / 2, centerY - size / 2)}l${formatNumbers(size, size)}m${formatNumbers(0, -size)}l${formatNumbers(-size, size)}`;
