import { readFileSync } from 'node:fs';
import path from 'node:path';

import { parse, type Font } from 'opentype.js';

import type { LabelWeight } from '@/assets/notation/advanceWidths';
import { FONT_FAMILIES } from '@/theme/theme';

export const loadFont = (fontPath: string): Font =>
  parse(new Uint8Array(readFileSync(fontPath)).buffer);

const loadLabelFont = (weight: LabelWeight): Font =>
  loadFont(
    path.join(__dirname, `../src/assets/fonts/${FONT_FAMILIES[weight]}.ttf`),
  );

/** The Inter files that staff labels are set in. */
export const loadLabelFonts = (): Record<LabelWeight, Font> => ({
  medium: loadLabelFont('medium'),
  semibold: loadLabelFont('semibold'),
  bold: loadLabelFont('bold'),
});
