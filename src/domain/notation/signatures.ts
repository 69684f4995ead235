import { GLYPHS, type GlyphName } from '@/assets/notation/glyphs';
import type { TimeSignature } from '@/types/song';

import type { Shape } from './layoutTypes';
import { createGlyph } from './shapes';

const CLEF_X = 0.45;
const CLEF_Y = 3;
const SIGNATURE_GAP = 0.5;
const KEY_ACCIDENTAL_GAP = 0.04;
const SHARP_YS = [0, 1.5, -0.5, 1, 2.5, 0.5, 2];
const FLAT_YS = [2, 0.5, 2.5, 1, 3, 1.5, 3.5];

const TIME_SIGNATURE_GLYPHS: Record<TimeSignature, [GlyphName, GlyphName]> = {
  '4/4': ['timeSig4', 'timeSig4'],
  '3/4': ['timeSig3', 'timeSig4'],
  '6/8': ['timeSig6', 'timeSig8'],
};

/** The clef and signatures at the start of a line. */
export type LineHeader = { shapes: Shape[]; endX: number };

export const engraveHeader = (
  fifths: number,
  timeSig: TimeSignature | null,
): LineHeader => {
  const shapes = [createGlyph('gClef', CLEF_X, CLEF_Y)];
  let x = CLEF_X + GLYPHS.gClef.right;

  if (fifths !== 0) {
    const glyph = fifths > 0 ? 'accidentalSharp' : 'accidentalFlat';
    x += SIGNATURE_GAP;
    for (const y of (fifths > 0 ? SHARP_YS : FLAT_YS).slice(
      0,
      Math.abs(fifths),
    )) {
      shapes.push(createGlyph(glyph, x, y));
      x += GLYPHS[glyph].right + KEY_ACCIDENTAL_GAP;
    }
  }

  if (timeSig) {
    const [upper, lower] = TIME_SIGNATURE_GLYPHS[timeSig];
    const width = GLYPHS[lower].right;
    x += SIGNATURE_GAP;
    shapes.push(
      createGlyph(upper, x + (width - GLYPHS[upper].right) / 2, 1),
      createGlyph(lower, x, 3),
    );
    x += width;
  }
  return { shapes, endX: x + SIGNATURE_GAP / 2 };
};
