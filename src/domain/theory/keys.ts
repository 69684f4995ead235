import type { SpelledPitchClass } from '@/types/pitch';
import type { KeyMode, Music } from '@/types/song';

import {
  findFifthsIndex,
  getFifthsIndex,
  spellFifthsIndex,
} from './lineOfFifths';
import { convertConcertToWritten, STEPS_PER_OCTAVE } from './pitch';

export type Key = {
  tonic: SpelledPitchClass;
  mode: KeyMode;
  /** Sharps in the signature; flats are negative. */
  fifths: number;
};

export type MusicKey = Pick<Music, 'concertKey' | 'mode'>;

/** A key's seven notes have the fifths indexes `fifths - 1` to `fifths + 5`. */
export const MIN_DIATONIC_OFFSET = -1;
export const MAX_DIATONIC_OFFSET = 5;

/** Tonic of the key without a signature: C major and A minor. */
const NATURAL_TONIC_FIFTHS_INDEXES: Record<KeyMode, number> = {
  major: 0,
  minor: 3,
};

/** Makes the six-accidental keys F♯ major and E♭ minor. */
const MIN_SIGNATURE_FIFTHS: Record<KeyMode, number> = { major: -5, minor: -6 };

/** `tonicMidi` is a MIDI number or a pitch class. */
export const getKey = (tonicMidi: number, mode: KeyMode): Key => {
  const naturalTonicIndex = NATURAL_TONIC_FIFTHS_INDEXES[mode];
  const tonicIndex = findFifthsIndex(
    tonicMidi,
    naturalTonicIndex + MIN_SIGNATURE_FIFTHS[mode],
  );
  return {
    tonic: spellFifthsIndex(tonicIndex),
    mode,
    fifths: tonicIndex - naturalTonicIndex,
  };
};

export const getConcertKey = (music: MusicKey, transpose: number): Key =>
  getKey(music.concertKey + transpose, music.mode);

export const getWrittenKey = (music: MusicKey, transpose: number): Key =>
  getKey(convertConcertToWritten(music.concertKey + transpose), music.mode);

/** The alteration that the signature of `key` gives the letter `step`. */
export const getKeyAlteration = (key: Key, step: number): number =>
  Math.floor(
    (key.fifths +
      MAX_DIATONIC_OFFSET -
      getFifthsIndex({ step, alteration: 0 })) /
      STEPS_PER_OCTAVE,
  );
