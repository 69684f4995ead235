import type { SpelledPitch } from '@/types/pitch';

export const SEMITONES_PER_OCTAVE = 12;
export const STEPS_PER_OCTAVE = 7;
/** B♭ instruments are written a major second above concert pitch. */
export const WRITTEN_OFFSET_SEMITONES = 2;
/** Letter of each `step`. */
export const STEP_LETTERS = 'CDEFGAB';

const STEP_SEMITONES = [0, 2, 4, 5, 7, 9, 11];
const A4_MIDI = 69;

/** Unlike `%`, never negative. */
export const computeModulo = (value: number, divisor: number): number =>
  ((value % divisor) + divisor) % divisor;

/** 0 is C and 11 is B. */
export const getPitchClass = (midi: number): number =>
  computeModulo(midi, SEMITONES_PER_OCTAVE);

export const convertConcertToWritten = (concertMidi: number): number =>
  concertMidi + WRITTEN_OFFSET_SEMITONES;

export const convertWrittenToConcert = (writtenMidi: number): number =>
  writtenMidi - WRITTEN_OFFSET_SEMITONES;

export const getPitchMidi = (pitch: SpelledPitch): number =>
  (pitch.octave + 1) * SEMITONES_PER_OCTAVE +
  STEP_SEMITONES[pitch.step] +
  pitch.alteration;

export const convertMidiToHz = (midi: number, a4Hz: number): number =>
  a4Hz * 2 ** ((midi - A4_MIDI) / SEMITONES_PER_OCTAVE);

/** The result is fractional; 0.01 is one cent. */
export const convertHzToMidi = (hz: number, a4Hz: number): number =>
  A4_MIDI + SEMITONES_PER_OCTAVE * Math.log2(hz / a4Hz);
