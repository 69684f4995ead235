import {
  MAX_TRANSPOSE,
  MAX_WRITTEN_MIDI,
  MIN_TRANSPOSE,
  MIN_WRITTEN_MIDI,
} from '@/domain/limits';
import type { Music } from '@/types/song';

import { getWrittenKey, type MusicKey } from './keys';
import { convertConcertToWritten, SEMITONES_PER_OCTAVE } from './pitch';

type MusicNotes = Pick<Music, 'measures'>;

/** Inclusive bounds of the semitone shifts that keep every note in range. */
type ShiftBounds = { minShift: number; maxShift: number };

type TransposeStep =
  | { status: 'moved'; transpose: number }
  | {
      status: 'octaveShifted';
      transpose: number;
      octaveDirection: 'up' | 'down';
    }
  | { status: 'refused' };

const TRANSPOSES = Array.from(
  { length: MAX_TRANSPOSE - MIN_TRANSPOSE + 1 },
  (_, index) => MIN_TRANSPOSE + index,
);

/** Music without a pitched note is unbounded. */
const computeShiftBounds = (music: MusicNotes): ShiftBounds => {
  let minConcertMidi = Infinity;
  let maxConcertMidi = -Infinity;
  for (const measure of music.measures) {
    for (const { midi } of measure.notes) {
      if (midi !== null) {
        minConcertMidi = Math.min(minConcertMidi, midi);
        maxConcertMidi = Math.max(maxConcertMidi, midi);
      }
    }
  }
  return {
    minShift: MIN_WRITTEN_MIDI - convertConcertToWritten(minConcertMidi),
    maxShift: MAX_WRITTEN_MIDI - convertConcertToWritten(maxConcertMidi),
  };
};

const findShift = (bounds: ShiftBounds, transpose: number): number | null =>
  [
    transpose,
    transpose + SEMITONES_PER_OCTAVE,
    transpose - SEMITONES_PER_OCTAVE,
  ].find(shift => shift >= bounds.minShift && shift <= bounds.maxShift) ?? null;

/**
 * Semitones by which the notes move at `transpose`, including the octave shift
 * that keeps them in range. `null` means that `transpose` is unplayable.
 */
export const resolveSemitoneShift = (
  music: MusicNotes,
  transpose: number,
): number | null => findShift(computeShiftBounds(music), transpose);

/** In ascending order, including those that need an octave shift. */
export const listPlayableTransposes = (music: MusicNotes): number[] => {
  const bounds = computeShiftBounds(music);
  return TRANSPOSES.filter(transpose => findShift(bounds, transpose) !== null);
};

const wrapTranspose = (transpose: number): number => {
  if (transpose > MAX_TRANSPOSE) {
    return MIN_TRANSPOSE;
  }
  return transpose < MIN_TRANSPOSE ? MAX_TRANSPOSE : transpose;
};

export const stepTranspose = (
  music: MusicNotes,
  transpose: number,
  direction: 1 | -1,
): TransposeStep => {
  const bounds = computeShiftBounds(music);
  const nextTranspose = wrapTranspose(transpose + direction);
  const nextShift = findShift(bounds, nextTranspose);
  if (nextShift === null) {
    return { status: 'refused' };
  }
  const movedSemitones =
    nextShift - (findShift(bounds, transpose) ?? transpose);
  if (Math.abs(movedSemitones) <= 1) {
    return { status: 'moved', transpose: nextTranspose };
  }
  return {
    status: 'octaveShifted',
    transpose: nextTranspose,
    octaveDirection: movedSemitones > 0 ? 'up' : 'down',
  };
};

/**
 * The transposition with the fewest sharps or flats in its written signature,
 * among those in range without an octave shift; `null` if there is none. Ties
 * go to the smallest absolute transposition, then to the lower one.
 */
export const findEasiestTranspose = (
  music: MusicNotes & MusicKey,
): number | null => {
  const bounds = computeShiftBounds(music);
  const countAccidentals = (transpose: number): number =>
    Math.abs(getWrittenKey(music, transpose).fifths);
  const candidates = TRANSPOSES.filter(
    transpose => findShift(bounds, transpose) === transpose,
  ).sort(
    (left, right) =>
      countAccidentals(left) - countAccidentals(right) ||
      Math.abs(left) - Math.abs(right) ||
      left - right,
  );
  return candidates[0] ?? null;
};
