import { GLYPHS, type GlyphName } from '@/assets/notation/glyphs';

import type { Column } from './columns';
import {
  ACCIDENTAL_GAP,
  DOT_GAP,
  HEAD_HALF_WIDTH,
  LEDGER_OVERHANG,
  STAFF_HEIGHT,
  STEM_THICKNESS,
} from './metrics';
import type { BaseValue } from './rhythm';

const HEAD_GLYPHS: Record<BaseValue, GlyphName> = {
  whole: 'noteheadWhole',
  half: 'noteheadHalf',
  quarter: 'noteheadBlack',
  eighth: 'noteheadBlack',
  sixteenth: 'noteheadBlack',
};
const REST_GLYPHS: Record<BaseValue, GlyphName> = {
  whole: 'restWhole',
  half: 'restHalf',
  quarter: 'restQuarter',
  eighth: 'rest8th',
  sixteenth: 'rest16th',
};
const UP_FLAG_GLYPHS: Partial<Record<BaseValue, GlyphName>> = {
  eighth: 'flag8thUp',
  sixteenth: 'flag16thUp',
};
const DOWN_FLAG_GLYPHS: Partial<Record<BaseValue, GlyphName>> = {
  eighth: 'flag8thDown',
  sixteenth: 'flag16thDown',
};

/** The glyphs of a column and their x offsets from its center. */
export type NoteGeometry = {
  /** The notehead or rest; `null` in a blank column. */
  glyph: GlyphName | null;
  flag: GlyphName | null;
  halfWidth: number;
  /** Half the width of the notehead with its ledger lines. */
  ledgerHalfWidth: number;
  /** Left edge of the stem. */
  stemX: number;
  dotX: number;
  left: number;
  right: number;
};

export const measureColumn = (column: Column): NoteGeometry => {
  const { value, head, accidental, isStemUp } = column;
  const glyph = value && (head ? HEAD_GLYPHS : REST_GLYPHS)[value.base];
  const flagGlyphs = isStemUp ? UP_FLAG_GLYPHS : DOWN_FLAG_GLYPHS;
  const flag =
    (value && head && !column.beamGroup && flagGlyphs[value.base]) || null;

  const halfWidth = glyph ? GLYPHS[glyph].right / 2 : HEAD_HALF_WIDTH;
  const hasLedger =
    head !== null && (head.y <= -1 || head.y >= STAFF_HEIGHT + 1);
  const ledgerHalfWidth = halfWidth + (hasLedger ? LEDGER_OVERHANG : 0);
  const stemX = isStemUp ? halfWidth - STEM_THICKNESS : -halfWidth;
  const bodyRight = Math.max(
    ledgerHalfWidth,
    flag ? stemX + GLYPHS[flag].right : 0,
  );
  const dotX = Math.max(halfWidth + DOT_GAP, bodyRight + DOT_GAP / 2);

  return {
    glyph,
    flag,
    halfWidth,
    ledgerHalfWidth,
    stemX,
    dotX,
    left:
      -ledgerHalfWidth -
      (accidental ? ACCIDENTAL_GAP + GLYPHS[accidental].right : 0),
    right: value?.isDotted ? dotX + GLYPHS.augmentationDot.right : bodyRight,
  };
};
