import { clamp } from '@/utils/clamp';

import { transposeChordSymbol } from '../theory/chords';
import { parseChordSymbol, serializeChord } from '../theory/chordSymbols';
import { getWrittenKey, type MusicKey } from '../theory/keys';
import { findFifthsIndex } from '../theory/lineOfFifths';
import {
  convertConcertToWritten,
  getPitchClass,
  SEMITONES_PER_OCTAVE,
  WRITTEN_OFFSET_SEMITONES,
} from '../theory/pitch';

/** `root` and `bass` are concert note names, such as `Bb`. */
export type ChordParts = { root: string; suffix: string; bass: string | null };

/** From `Key.fifths`: A♭ is the flattest root in C major, and E♭ in A minor. */
const FLATTEST_ROOT_OFFSETS = { major: -4, minor: -3 };
const C_FLAT_FIFTHS_INDEX = -7;
const MAJOR_TRIAD = { suffix: '', semitones: [0, 4, 7] };

/** A note's name is the symbol of its major triad. */
const serializeFifthsIndex = (rootFifthsIndex: number): string =>
  serializeChord({
    rootFifthsIndex,
    quality: MAJOR_TRIAD,
    bassFifthsIndex: null,
  });

/** The 12 concert note names, ascending from written C and spelled to suit `key`. */
export const listChordRoots = (key: MusicKey): string[] => {
  const minFifthsIndex = clamp(
    getWrittenKey(key, 0).fifths + FLATTEST_ROOT_OFFSETS[key.mode],
    C_FLAT_FIFTHS_INDEX,
    0,
  );
  return Array.from({ length: SEMITONES_PER_OCTAVE }, (_, pitchClass) =>
    transposeChordSymbol(
      serializeFifthsIndex(findFifthsIndex(pitchClass, minFifthsIndex)),
      -WRITTEN_OFFSET_SEMITONES,
    ),
  );
};

export const getTonicRoot = (key: MusicKey): string =>
  listChordRoots(key)[getPitchClass(convertConcertToWritten(key.concertKey))];

export const splitChord = (symbol: string | null): ChordParts | null => {
  const chord = symbol === null ? null : parseChordSymbol(symbol);
  return (
    chord && {
      root: serializeFifthsIndex(chord.rootFifthsIndex),
      suffix: chord.quality.suffix,
      bass:
        chord.bassFifthsIndex === null
          ? null
          : serializeFifthsIndex(chord.bassFifthsIndex),
    }
  );
};

export const joinChord = ({ root, suffix, bass }: ChordParts): string =>
  bass === null || bass === root ? root + suffix : `${root}${suffix}/${bass}`;
