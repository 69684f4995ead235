import { GLYPHS } from '@/assets/notation/glyphs';

import type { Column } from './columns';
import type { Shape } from './layoutTypes';
import {
  LEDGER_THICKNESS,
  MIDDLE_LINE_Y,
  STAFF_HEIGHT,
  STEM_LENGTH,
  STEM_THICKNESS,
} from './metrics';
import type { NoteGeometry } from './noteGeometry';
import { createBar, createGlyph } from './shapes';

/** Distance from the center of a notehead to where its stem joins it. */
const STEM_ANCHOR = 0.168;
const WHOLE_REST_Y = 1;
const REST_DOT_Y = 1.5;

/** A column at its position on a line. Engraving adds shapes and widens the bounds. */
export type PlacedColumn = {
  column: Column;
  geometry: NoteGeometry;
  /** Position of the column's start time. `x` differs for a centered measure rest. */
  beatX: number;
  x: number;
  shapes: Shape[];
  /** Top of what is drawn over the column's center, so without its accidental. */
  top: number;
  bottom: number;
};

/** Top of the column with its accidental. */
export const getNoteTop = ({ top, column }: PlacedColumn): number =>
  column.accidental
    ? Math.min(top, column.head!.y + GLYPHS[column.accidental].top)
    : top;

export const extendBounds = (
  placed: PlacedColumn,
  top: number,
  bottom: number,
): void => {
  placed.top = Math.min(placed.top, top);
  placed.bottom = Math.max(placed.bottom, bottom);
};

export const engraveStem = (placed: PlacedColumn, tipY: number): void => {
  const { isStemUp, head } = placed.column;
  const top = isStemUp ? tipY : head!.y + STEM_ANCHOR;
  const bottom = isStemUp ? head!.y - STEM_ANCHOR : tipY;
  placed.shapes.push(
    createBar(
      'stem',
      placed.x + placed.geometry.stemX,
      top,
      STEM_THICKNESS,
      bottom - top,
    ),
  );
  extendBounds(placed, top, bottom);
};

const engraveLedgers = (
  { x, geometry, shapes }: PlacedColumn,
  headY: number,
): void => {
  const { ledgerHalfWidth } = geometry;
  const firstY = headY < 0 ? Math.ceil(headY) : STAFF_HEIGHT + 1;
  const lastY = headY < 0 ? -1 : headY;
  for (let y = firstY; y <= lastY; y++) {
    shapes.push(
      createBar(
        'ledger',
        x - ledgerHalfWidth,
        y - LEDGER_THICKNESS / 2,
        2 * ledgerHalfWidth,
        LEDGER_THICKNESS,
      ),
    );
  }
};

/** Draws a notehead or rest with all that belongs to it alone; a beam draws its own stems. */
export const engraveNote = (placed: PlacedColumn): void => {
  const { column, geometry, x, shapes } = placed;
  const { value, head, accidental } = column;
  if (!value || !geometry.glyph) {
    return;
  }

  const y = head?.y ?? (value.base === 'whole' ? WHOLE_REST_Y : MIDDLE_LINE_Y);
  shapes.push(createGlyph(geometry.glyph, x - geometry.halfWidth, y));
  extendBounds(
    placed,
    y + GLYPHS[geometry.glyph].top,
    y + GLYPHS[geometry.glyph].bottom,
  );
  if (value.isDotted) {
    const dotY = head ? Math.ceil(y) - 0.5 : REST_DOT_Y;
    shapes.push(createGlyph('augmentationDot', x + geometry.dotX, dotY));
  }
  if (!head) {
    return;
  }

  engraveLedgers(placed, y);
  if (accidental) {
    shapes.push(createGlyph(accidental, x + geometry.left, y));
    extendBounds(placed, y, y + GLYPHS[accidental].bottom);
  }
  if (value.base !== 'whole' && !column.beamGroup) {
    // The stem of a note on ledger lines reaches the middle line.
    const tipY = column.isStemUp
      ? Math.min(y - STEM_LENGTH, MIDDLE_LINE_Y)
      : Math.max(y + STEM_LENGTH, MIDDLE_LINE_Y);
    engraveStem(placed, tipY);
    if (geometry.flag) {
      shapes.push(createGlyph(geometry.flag, x + geometry.stemX, tipY));
    }
  }
};
