import {
  ADVANCE_WIDTHS,
  type LabelWeight,
} from '@/assets/notation/advanceWidths';
import { GLYPHS, type GlyphName } from '@/assets/notation/glyphs';

import type { Label, LabelRun } from './layoutTypes';

type InlineGlyph = { glyph: GlyphName; y: number; scale: number };

/** Inter has no accidentals, so they are Bravura outlines at capital height. */
const INLINE_GLYPHS: Record<string, InlineGlyph | undefined> = {
  '♯': { glyph: 'accidentalSharp', y: -0.38, scale: 0.36 },
  '♭': { glyph: 'accidentalFlat', y: -0.24, scale: 0.38 },
  '𝄪': { glyph: 'accidentalDoubleSharp', y: -0.36, scale: 0.46 },
  '𝄫': { glyph: 'accidentalDoubleFlat', y: -0.24, scale: 0.38 },
};
const ACCIDENTAL_PATTERN = /(♯|♭|𝄪|𝄫)/;
const SIDE_BEARING_EM = 0.05;

const measureTextEm = (text: string, weight: LabelWeight): number => {
  let widthEm = 0;
  for (const character of text) {
    widthEm += ADVANCE_WIDTHS[weight][character] ?? 1;
  }
  return widthEm;
};

const typesetLabel = (text: string, weight: LabelWeight): Label => {
  const runs: LabelRun[] = [];
  let widthEm = 0;
  for (const part of text.split(ACCIDENTAL_PATTERN).filter(Boolean)) {
    const inline = INLINE_GLYPHS[part];
    if (inline) {
      runs.push({ ...inline, x: widthEm + SIDE_BEARING_EM });
      widthEm +=
        GLYPHS[inline.glyph].right * inline.scale + 2 * SIDE_BEARING_EM;
    } else {
      runs.push({ text: part, x: widthEm });
      widthEm += measureTextEm(part, weight);
    }
  }
  return { text, weight, widthEm, runs };
};

/** Bounded by the vocabulary: fingerings, note names, chords and measure numbers. */
const labelCache = new Map<string, Label>();

export const getLabel = (text: string, weight: LabelWeight): Label => {
  const cacheKey = `${weight} ${text}`;
  let label = labelCache.get(cacheKey);
  if (!label) {
    label = typesetLabel(text, weight);
    labelCache.set(cacheKey, label);
  }
  return label;
};
