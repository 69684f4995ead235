import type { GlyphName } from '@/assets/notation/glyphs';
import type { BaseValue } from '@/domain/notation/rhythm';

export const DURATION_GLYPHS: Record<BaseValue, GlyphName> = {
  whole: 'noteWhole',
  half: 'noteHalfUp',
  quarter: 'noteQuarterUp',
  eighth: 'note8thUp',
  sixteenth: 'note16thUp',
};
