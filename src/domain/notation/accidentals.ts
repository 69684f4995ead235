import type { GlyphName } from '@/assets/notation/glyphs';
import type { SpelledPitch } from '@/types/pitch';

import { getPitchY } from './staffPosition';
import { getKeyAlteration, type Key } from '../theory/keys';

const ACCIDENTAL_GLYPHS: Record<number, GlyphName> = {
  [-2]: 'accidentalDoubleFlat',
  [-1]: 'accidentalFlat',
  0: 'accidentalNatural',
  1: 'accidentalSharp',
  2: 'accidentalDoubleSharp',
};

/** Equals no alteration, so the next note at the position prints its accidental. */
const AMBIGUOUS = NaN;

type AccidentalResolver = (
  pitch: SpelledPitch,
  measureIndex: number,
  isTiedFromPrevious: boolean,
) => GlyphName | null;

/**
 * Returns a function that takes the noteheads in time order and gives the
 * accidental to print before each. One lasts to the barline, per staff position.
 */
export const createAccidentalResolver = (key: Key): AccidentalResolver => {
  const alterationsByY = new Map<number, number>();
  let currentMeasureIndex = 0;

  return (pitch, measureIndex, isTiedFromPrevious) => {
    if (measureIndex !== currentMeasureIndex) {
      currentMeasureIndex = measureIndex;
      alterationsByY.clear();
    }
    const y = getPitchY(pitch);
    if (
      pitch.alteration ===
      (alterationsByY.get(y) ?? getKeyAlteration(key, pitch.step))
    ) {
      return null;
    }
    alterationsByY.set(y, isTiedFromPrevious ? AMBIGUOUS : pitch.alteration);
    return isTiedFromPrevious ? null : ACCIDENTAL_GLYPHS[pitch.alteration];
  };
};
