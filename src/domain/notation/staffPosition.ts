import type { SpelledPitch } from '@/types/pitch';

import { getKeyAlteration, type Key } from '../theory/keys';
import { STEPS_PER_OCTAVE } from '../theory/pitch';

/** F5, counted in letters from C0. */
const TOP_LINE_STEP = 38;

export const getPitchY = ({ step, octave }: SpelledPitch): number =>
  (TOP_LINE_STEP - octave * STEPS_PER_OCTAVE - step) / 2;

/** The pitch in `key` of the line or space nearest to `y`. */
export const getPitchAtY = (y: number, key: Key): SpelledPitch => {
  const absoluteStep = TOP_LINE_STEP - Math.round(y * 2);
  const step = absoluteStep % STEPS_PER_OCTAVE;
  return {
    step,
    alteration: getKeyAlteration(key, step),
    octave: Math.floor(absoluteStep / STEPS_PER_OCTAVE),
  };
};
