import { GLYPHS } from '@/assets/notation/glyphs';
import { clamp } from '@/utils/clamp';

import { engraveStem, extendBounds, type PlacedColumn } from './engraveNote';
import type { Shape } from './layoutTypes';
import { HEAD_HALF_WIDTH, MIDDLE_LINE_Y, STEM_THICKNESS } from './metrics';
import { createBar } from './shapes';

const BEAM_THICKNESS = 0.5;
const BEAM_PITCH = 0.75;
const HOOK_WIDTH = 1.05;
const MAX_RISE = 1;
const MAX_SLOPE = 0.2;
const ACCIDENTAL_CLEARANCE = 0.2;
/** Length of the shortest stem. It shrinks where the beam lies outside the staff. */
const BEAMED_STEM_LENGTH = 3.25;
const MIN_BEAMED_STEM_LENGTH = 2.5;

const getStemX = ({ x, geometry }: PlacedColumn): number => x + geometry.stemX;
const getHeadY = ({ column }: PlacedColumn): number => column.head!.y;
const isSixteenth = (placed: PlacedColumn | undefined): boolean =>
  placed?.column.value?.base === 'sixteenth';

/** A beam follows its outer notes, and is level if an inner note is nearer to it. */
const computeSlope = (
  group: readonly PlacedColumn[],
  direction: number,
): number => {
  const first = group[0];
  const last = group[group.length - 1];
  const outerReach = Math.max(
    direction * getHeadY(first),
    direction * getHeadY(last),
  );
  if (group.some(placed => direction * getHeadY(placed) > outerReach)) {
    return 0;
  }
  const rise = clamp(
    (getHeadY(last) - getHeadY(first)) / 2,
    -MAX_RISE,
    MAX_RISE,
  );
  return clamp(rise / (last.x - first.x), -MAX_SLOPE, MAX_SLOPE);
};

/**
 * The y at x = 0 of the beam's outer edge. A reach is a y multiplied by
 * `direction`, so that larger means farther along the stems.
 */
const computeIntercept = (
  group: readonly PlacedColumn[],
  direction: number,
  slope: number,
): number => {
  const secondBeamDepth = group.some(isSixteenth) ? BEAM_PITCH : 0;
  let reach = -Infinity;
  for (const placed of group) {
    const headReach = direction * getHeadY(placed);
    const middleReach = direction * MIDDLE_LINE_Y;
    const stemLength =
      (headReach > middleReach ? MIN_BEAMED_STEM_LENGTH : BEAMED_STEM_LENGTH) +
      secondBeamDepth / 3;
    const tipReach = Math.max(headReach + stemLength, middleReach);
    reach = Math.max(reach, tipReach - direction * slope * getStemX(placed));

    const { accidental } = placed.column;
    if (accidental && placed !== group[0]) {
      const { top, bottom, right } = GLYPHS[accidental];
      const clearReach =
        headReach +
        (direction > 0 ? bottom : -top) +
        ACCIDENTAL_CLEARANCE +
        secondBeamDepth +
        BEAM_THICKNESS;
      const leftX = placed.x + placed.geometry.left;
      reach = Math.max(
        reach,
        clearReach - direction * slope * leftX,
        clearReach - direction * slope * (leftX + right),
      );
    }
  }
  return direction * reach;
};

/** Draws the stems of `group` and returns its beams. */
export const engraveBeam = (group: readonly PlacedColumn[]): Shape[] => {
  const direction = group[0].column.isStemUp ? -1 : 1;
  const slope = computeSlope(group, direction);
  const intercept = computeIntercept(group, direction, slope);

  const createBeam = (startX: number, endX: number, level: number): Shape => {
    const outerY = intercept + slope * startX - direction * level * BEAM_PITCH;
    const width = endX + STEM_THICKNESS - startX;
    return createBar(
      'beam',
      startX,
      direction > 0 ? outerY - BEAM_THICKNESS : outerY,
      width,
      BEAM_THICKNESS,
      slope * width,
    );
  };

  const beams = [
    createBeam(getStemX(group[0]), getStemX(group[group.length - 1]), 0),
  ];
  group.forEach((placed, index) => {
    const stemX = getStemX(placed);
    // The stem ends inside the beam, so that no corner protrudes from a slope.
    engraveStem(
      placed,
      intercept + slope * stemX - (direction * BEAM_THICKNESS) / 2,
    );
    const centerY = intercept + slope * placed.x;
    const slopeMargin = Math.abs(slope) * HEAD_HALF_WIDTH;
    extendBounds(placed, centerY - slopeMargin, centerY + slopeMargin);

    if (!isSixteenth(placed)) {
      return;
    }
    if (isSixteenth(group[index + 1])) {
      beams.push(createBeam(stemX, getStemX(group[index + 1]), 1));
    } else if (index === 0) {
      beams.push(createBeam(stemX, stemX + HOOK_WIDTH, 1));
    } else if (!isSixteenth(group[index - 1])) {
      beams.push(createBeam(stemX - HOOK_WIDTH, stemX, 1));
    }
  });
  return beams;
};
