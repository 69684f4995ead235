/*
 * A `fifthsIndex` is a spelled pitch class as one integer, its distance from C
 * in perfect fifths: B♭ is -2, F is -1, C is 0, G is 1 and F♯ is 6. Transposing
 * by an interval is an addition, and enharmonic spellings are 12 apart.
 */
import type { SpelledPitchClass } from '@/types/pitch';

import { computeModulo, getPitchClass, STEPS_PER_OCTAVE } from './pitch';

export const ENHARMONIC_FIFTHS = 12;

const STEP_FIFTHS_INDEXES = [0, 2, 4, -1, 1, 3, 5];
const STEPS_PER_FIFTH = 4;
const SEMITONES_PER_FIFTH = 7;

export const getAlteration = (fifthsIndex: number): number =>
  Math.floor((fifthsIndex + 1) / STEPS_PER_OCTAVE);

export const getFifthsIndex = (pitchClass: SpelledPitchClass): number =>
  STEP_FIFTHS_INDEXES[pitchClass.step] +
  pitchClass.alteration * STEPS_PER_OCTAVE;

export const spellFifthsIndex = (fifthsIndex: number): SpelledPitchClass => ({
  step: computeModulo(fifthsIndex * STEPS_PER_FIFTH, STEPS_PER_OCTAVE),
  alteration: getAlteration(fifthsIndex),
});

export const convertFifthsToPitchClass = (fifthsIndex: number): number =>
  getPitchClass(fifthsIndex * SEMITONES_PER_FIFTH);

/** The spelling of `midi` among the 12 indexes from `minFifthsIndex` up. */
export const findFifthsIndex = (midi: number, minFifthsIndex: number): number =>
  minFifthsIndex +
  computeModulo(midi * SEMITONES_PER_FIFTH - minFifthsIndex, ENHARMONIC_FIFTHS);

/** Respells enharmonically until at most `maxAlteration` sharps or flats remain. */
export const limitAlteration = (
  fifthsIndex: number,
  maxAlteration: 1 | 2,
): number => {
  let limitedIndex = fifthsIndex;
  while (Math.abs(getAlteration(limitedIndex)) > maxAlteration) {
    limitedIndex -= Math.sign(limitedIndex) * ENHARMONIC_FIFTHS;
  }
  return limitedIndex;
};
