import type { ValveMask } from '@/types/pitch';

type TouchPoint = { pageX: number; pageY: number };

/** A rectangle in page coordinates. Its right and bottom edges are excluded. */
export type ValveHitArea = {
  valveNumber: number;
  left: number;
  top: number;
  width: number;
  height: number;
};

export const getValveBit = (valveNumber: number): ValveMask =>
  1 << (valveNumber - 1);

const containsPoint = (
  { left, top, width, height }: ValveHitArea,
  { pageX, pageY }: TouchPoint,
): boolean =>
  pageX >= left && pageX < left + width && pageY >= top && pageY < top + height;

/** The valves under `touches`, which are all the fingers on the screen. */
export const computeValveMask = (
  touches: readonly TouchPoint[],
  hitAreas: readonly ValveHitArea[],
): ValveMask =>
  hitAreas
    .filter(area => touches.some(touch => containsPoint(area, touch)))
    .reduce((mask, area) => mask | getValveBit(area.valveNumber), 0);
