import type { Column } from './columns';
import { MIDDLE_LINE_Y } from './metrics';
import { getQuarterIndex } from './rhythm';
import type { Meter } from '../music/ticks';

const hasFlagValue = ({ value }: Column): boolean =>
  value?.base === 'eighth' || value?.base === 'sixteenth';

export const isSameTriplet = (left: Column, right: Column): boolean =>
  Boolean(left.value?.isTriplet && right.value?.isTriplet) &&
  getQuarterIndex(left.startTick) === getQuarterIndex(right.startTick);

const canShareBeam = (
  left: Column,
  right: Column,
  { pulseTicks }: Meter,
): boolean => {
  if (
    !left.head ||
    !right.head ||
    !hasFlagValue(left) ||
    !hasFlagValue(right)
  ) {
    return false;
  }
  return left.value?.isTriplet || right.value?.isTriplet
    ? isSameTriplet(left, right)
    : Math.floor(left.startTick / pulseTicks) ===
        Math.floor(right.startTick / pulseTicks);
};

/** The note farthest from the middle line decides; down wins a tie. */
const alignStems = (group: Column[]): void => {
  let highestY = Infinity;
  let lowestY = -Infinity;
  for (const column of group) {
    highestY = Math.min(highestY, column.head!.y);
    lowestY = Math.max(lowestY, column.head!.y);
  }
  for (const column of group) {
    column.isStemUp = lowestY - MIDDLE_LINE_Y > MIDDLE_LINE_Y - highestY;
  }
};

/** Joins adjacent flagged notes of one pulse or triplet, and gives them one stem direction. */
export const assignBeamGroups = (columns: Column[], meter: Meter): void => {
  let startIndex = 0;
  for (let index = 1; index <= columns.length; index++) {
    if (
      index < columns.length &&
      canShareBeam(columns[index - 1], columns[index], meter)
    ) {
      continue;
    }
    if (index - startIndex > 1) {
      const group = columns.slice(startIndex, index);
      alignStems(group);
      for (const column of group) {
        column.beamGroup = group;
      }
    }
    startIndex = index;
  }
};
