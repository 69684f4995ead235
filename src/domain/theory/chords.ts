import type { NoteNameStyle } from '@/types/settings';

import {
  joinChordSymbol,
  parseChordSymbol,
  serializeChord,
  type ParsedChord,
} from './chordSymbols';
import { getWrittenKey, type MusicKey } from './keys';
import {
  convertFifthsToPitchClass,
  ENHARMONIC_FIFTHS,
  findFifthsIndex,
  limitAlteration,
} from './lineOfFifths';
import { formatNoteName } from './noteNames';
import { getPitchClass, WRITTEN_OFFSET_SEMITONES } from './pitch';

/** Suffixes that the chord picker offers; the first is the major triad. */
export const CHORD_QUALITIES = [
  '',
  'm',
  '7',
  'maj7',
  'm7',
  '6',
  'm6',
  '9',
  'sus4',
  'dim',
  'dim7',
  'm7b5',
  'aug',
] as const;

/** Pitch classes, where 0 is C. */
type ChordPitchClasses = {
  root: number;
  /** The root, unless the symbol has a slash bass. */
  bass: number;
  /** Starts with the root. */
  tones: number[];
};

/** Offsets from `Key.fifths` in which a root keeps its spelling: G♭ to D♯ in C. */
const MIN_ROOT_OFFSET = -6;
const MAX_ROOT_OFFSET = 9;

/** Whether `text` stands for a measure without a chord: blank or `N.C.`. */
export const isNoChordSymbol = (text: string): boolean =>
  /^(n\.?c\.?)?$/i.test(text.trim());

/**
 * The stored form of a typed symbol: `B♭M7` becomes `Bbmaj7`. Returns `null`
 * for text that names no chord; `isNoChordSymbol` tells whether that is valid.
 */
export const normalizeChordSymbol = (text: string): string | null => {
  const chord = parseChordSymbol(
    text
      .replace(/[\s()]/g, '')
      .replace(/♭/g, 'b')
      .replace(/♯/g, '#'),
  );
  return chord && serializeChord(chord);
};

const requireChord = (symbol: string): ParsedChord => {
  const chord = parseChordSymbol(symbol);
  if (!chord) {
    throw new Error(
      `symbol must be a normalized chord symbol, received "${symbol}"`,
    );
  }
  return chord;
};

/** The interval's usual spelling: a minor second, not an augmented unison. */
const convertSemitonesToFifths = (semitones: number): number =>
  findFifthsIndex(semitones, -5);

/** Chord symbols carry no double sharps or flats. */
const transposeChord = (
  chord: ParsedChord,
  intervalFifths: number,
): ParsedChord => {
  const rootFifthsIndex = limitAlteration(
    chord.rootFifthsIndex + intervalFifths,
    1,
  );
  const rootIntervalFifths = rootFifthsIndex - chord.rootFifthsIndex;
  return {
    rootFifthsIndex,
    quality: chord.quality,
    bassFifthsIndex:
      chord.bassFifthsIndex === null
        ? null
        : limitAlteration(chord.bassFifthsIndex + rootIntervalFifths, 1),
  };
};

export const transposeChordSymbol = (
  symbol: string,
  semitones: number,
): string =>
  serializeChord(
    transposeChord(requireChord(symbol), convertSemitonesToFifths(semitones)),
  );

export const getChordPitchClasses = (symbol: string): ChordPitchClasses => {
  const { rootFifthsIndex, bassFifthsIndex, quality } = requireChord(symbol);
  const root = convertFifthsToPitchClass(rootFifthsIndex);
  return {
    root,
    bass: convertFifthsToPitchClass(bassFifthsIndex ?? rootFifthsIndex),
    tones: quality.semitones.map(semitones => getPitchClass(root + semitones)),
  };
};

/** A suffix as it is printed: `m7b5` becomes "m7♭5". */
const formatChordQuality = (suffix: string): string =>
  suffix.replace(/b(?=\d)/g, '♭').replace(/#/g, '♯');

/** Prints the concert `symbol` at written pitch, spelled to match the signature. */
export const formatWrittenChord = (
  symbol: string,
  music: MusicKey,
  transpose: number,
  style: NoteNameStyle,
): string => {
  const chord = requireChord(symbol);
  let rootOffset =
    chord.rootFifthsIndex +
    convertSemitonesToFifths(WRITTEN_OFFSET_SEMITONES) -
    getWrittenKey(music, 0).fifths;
  // Concert B major is written D♭ major, so its B chord is D♭ and not C♯.
  while (rootOffset < MIN_ROOT_OFFSET || rootOffset > MAX_ROOT_OFFSET) {
    rootOffset -= Math.sign(rootOffset) * ENHARMONIC_FIFTHS;
  }
  const writtenRootIndex = getWrittenKey(music, transpose).fifths + rootOffset;
  return joinChordSymbol(
    transposeChord(chord, writtenRootIndex - chord.rootFifthsIndex),
    formatChordQuality(chord.quality.suffix),
    pitchClass => formatNoteName(pitchClass, style),
  );
};
