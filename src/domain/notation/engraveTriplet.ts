import { GLYPHS } from '@/assets/notation/glyphs';

import { extendBounds, getNoteTop, type PlacedColumn } from './engraveNote';
import type { Shape } from './layoutTypes';
import { STAFF_HEIGHT } from './metrics';
import { createBar, createGlyph } from './shapes';

const NUMBER_SCALE = 0.8;
const NUMBER_WIDTH = GLYPHS.tuplet3.right * NUMBER_SCALE;
const NUMBER_HEIGHT = -GLYPHS.tuplet3.top * NUMBER_SCALE;
const CLEARANCE = 0.25;
const BRACKET_THICKNESS = 0.13;
const BRACKET_HOOK = 0.55;
const FIRST_UPPER_LEDGER_Y = -1;

const engraveBracket = (leftX: number, rightX: number, y: number): Shape[] => {
  const armWidth = (rightX - leftX - NUMBER_WIDTH) / 2 - CLEARANCE;
  return [
    createBar('bracket', leftX, y, BRACKET_THICKNESS, BRACKET_HOOK),
    createBar('bracket', leftX, y, armWidth, BRACKET_THICKNESS),
    createBar('bracket', rightX - armWidth, y, armWidth, BRACKET_THICKNESS),
    createBar(
      'bracket',
      rightX - BRACKET_THICKNESS,
      y,
      BRACKET_THICKNESS,
      BRACKET_HOOK,
    ),
  ];
};

const engraveNumber = (centerX: number, baselineY: number): Shape =>
  createGlyph('tuplet3', centerX - NUMBER_WIDTH / 2, baselineY, NUMBER_SCALE);

const engraveAbove = (
  group: readonly PlacedColumn[],
  isBeamed: boolean,
): Shape[] => {
  const first = group[0];
  const last = group[group.length - 1];
  const baselineY = Math.min(...group.map(getNoteTop)) - CLEARANCE;
  for (const placed of group) {
    extendBounds(placed, baselineY - NUMBER_HEIGHT, STAFF_HEIGHT);
  }

  const stemOffset =
    isBeamed && first.column.isStemUp ? first.geometry.stemX : 0;
  const number = engraveNumber((first.x + last.x) / 2 + stemOffset, baselineY);
  if (isBeamed || group.length === 1) {
    return [number];
  }
  const { halfWidth } = first.geometry;
  return [
    number,
    ...engraveBracket(
      first.x - halfWidth,
      last.x + halfWidth,
      baselineY - NUMBER_HEIGHT / 2,
    ),
  ];
};

const engraveBelowBeam = (group: readonly PlacedColumn[]): Shape[] => {
  const first = group[0];
  const baselineY =
    Math.max(...group.map(placed => placed.bottom)) + CLEARANCE + NUMBER_HEIGHT;
  extendBounds(first, 0, baselineY + CLEARANCE);
  return [
    engraveNumber(
      (first.x + group[group.length - 1].x) / 2 + first.geometry.stemX,
      baselineY,
    ),
  ];
};

/**
 * Draws the 3 of a triplet, with a bracket unless one beam spans the group. It
 * goes above, away from the fingerings, unless notes on ledger lines need that room.
 */
export const engraveTriplet = (group: readonly PlacedColumn[]): Shape[] => {
  const { beamGroup, isStemUp } = group[0].column;
  const isBeamed = beamGroup?.length === group.length;
  const isHigh =
    isBeamed &&
    !isStemUp &&
    group.some(({ column }) => column.head!.y <= FIRST_UPPER_LEDGER_Y);
  return isHigh ? engraveBelowBeam(group) : engraveAbove(group, isBeamed);
};
