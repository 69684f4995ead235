import { ChordType, Interval } from 'tonal';

import type { SpelledPitchClass } from '@/types/pitch';

import { getFifthsIndex, spellFifthsIndex } from './lineOfFifths';
import { STEP_LETTERS } from './pitch';

type ChordQuality = {
  /** Normalized ASCII suffix, such as `m7b5`; empty for a major triad. */
  suffix: string;
  /** Chord tones above the root, in ascending order from 0. */
  semitones: readonly number[];
};

export type ParsedChord = {
  rootFifthsIndex: number;
  quality: ChordQuality;
  /** `null` without a slash bass. */
  bassFifthsIndex: number | null;
};

const CHORD_PATTERN = /^([A-G](?:##?|bb?)?)(.*?)(?:\/([A-G](?:##?|bb?)?))?$/;

/** Replaces tonal's first alias where lead sheets print another. */
const PREFERRED_SUFFIXES = ['', 'add9', 'mMaj7', '6/9'];

let qualitiesByAlias: Map<string, ChordQuality> | undefined;

const buildQualitiesByAlias = (): Map<string, ChordQuality> => {
  const qualities = new Map<string, ChordQuality>();
  for (const { aliases, intervals } of ChordType.all()) {
    // After a root, a leading `b` or `#` would read as the root's accidental.
    const suffixes = aliases.filter(alias => !/^[b#]/.test(alias));
    const quality = {
      suffix:
        PREFERRED_SUFFIXES.find(suffix => suffixes.includes(suffix)) ??
        suffixes[0],
      semitones: intervals.map(interval => Interval.semitones(interval)),
    };
    suffixes.forEach(suffix => qualities.set(suffix, quality));
  }
  return qualities;
};

const parseNoteName = (name: string): number =>
  getFifthsIndex({
    step: STEP_LETTERS.indexOf(name[0]),
    alteration: name[1] === 'b' ? 1 - name.length : name.length - 1,
  });

const parsedChords = new Map<string, ParsedChord>();

/** Parses an ASCII symbol such as `F#m7b5` or `C/E`; `null` if it is unreadable. */
export const parseChordSymbol = (symbol: string): ParsedChord | null => {
  const cachedChord = parsedChords.get(symbol);
  if (cachedChord) {
    return cachedChord;
  }
  qualitiesByAlias ??= buildQualitiesByAlias();
  const match = CHORD_PATTERN.exec(symbol);
  const quality = match && qualitiesByAlias.get(match[2]);
  if (!match || !quality) {
    return null;
  }
  const chord = {
    rootFifthsIndex: parseNoteName(match[1]),
    quality,
    bassFifthsIndex: match[3] ? parseNoteName(match[3]) : null,
  };
  parsedChords.set(symbol, chord);
  return chord;
};

/** The ASCII name that a stored chord symbol uses: `Bb`, `F#`. */
const serializeNoteName = (pitchClass: SpelledPitchClass): string =>
  STEP_LETTERS[pitchClass.step] +
  (pitchClass.alteration < 0 ? 'b' : '#').repeat(
    Math.abs(pitchClass.alteration),
  );

/** Joins root, `suffix` and slash bass, naming the notes with `formatNote`. */
export const joinChordSymbol = (
  chord: ParsedChord,
  suffix: string,
  formatNote: (pitchClass: SpelledPitchClass) => string,
): string => {
  const symbol = formatNote(spellFifthsIndex(chord.rootFifthsIndex)) + suffix;
  return chord.bassFifthsIndex === null
    ? symbol
    : `${symbol}/${formatNote(spellFifthsIndex(chord.bassFifthsIndex))}`;
};

export const serializeChord = (chord: ParsedChord): string =>
  joinChordSymbol(chord, chord.quality.suffix, serializeNoteName);
