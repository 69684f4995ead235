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

/**
 * Draws the 3 of a triplet above the staff, where it cannot be read as a
 * fingering. A bracket is added unless one beam already spans the group.
 */
export const engraveTriplet = (group: readonly PlacedColumn[]): Shape[] => {
  const first = group[0];
  const last = group[group.length - 1];
  const isBeamed = first.column.beamGroup?.length === group.length;
  const stemOffset =
    isBeamed && first.column.isStemUp ? first.geometry.stemX : 0;
  const centerX = (first.x + last.x) / 2 + stemOffset;
  const baselineY = Math.min(0, ...group.map(getNoteTop)) - CLEARANCE;

  for (const placed of group) {
    extendBounds(placed, baselineY - NUMBER_HEIGHT, STAFF_HEIGHT);
  }
  const number = createGlyph(
    'tuplet3',
    centerX - NUMBER_WIDTH / 2,
    baselineY,
    NUMBER_SCALE,
  );
  return isBeamed || group.length === 1
    ? [number]
    : [
        number,
        ...engraveBracket(
          first.x - first.geometry.halfWidth,
          last.x + first.geometry.halfWidth,
          baselineY - NUMBER_HEIGHT / 2,
        ),
      ];
};
