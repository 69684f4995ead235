import type { GlyphName } from '@/assets/notation/glyphs';

import type { BarShape, GlyphShape } from './layoutTypes';

export const createGlyph = (
  glyph: GlyphName,
  x: number,
  y: number,
  scale = 1,
): GlyphShape => ({ kind: 'glyph', glyph, x, y, scale });

export const createBar = (
  kind: BarShape['kind'],
  x: number,
  y: number,
  width: number,
  height: number,
  rise = 0,
): BarShape => ({ kind, x, y, width, height, rise });
