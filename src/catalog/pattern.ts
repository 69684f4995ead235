import { Note } from 'tonal';

import { buildMeasures, type MusicEvent } from '@/domain/music/events';
import { METERS, TICKS_PER_QUARTER } from '@/domain/music/ticks';
import { transposeChordSymbol } from '@/domain/theory/chords';
import {
  convertWrittenToConcert,
  getPitchClass,
  getPitchMidi,
} from '@/domain/theory/pitch';
import type { SpelledPitch } from '@/types/pitch';
import type { Accidental, KeyMode, Music } from '@/types/song';

/**
 * Music at written pitch in C major or A minor, so every sharp and flat is
 * explicit. A measure is a chord symbol and its notes: `G7: D4/4. F#4/8 G4/4 r`.
 * `r` is a rest. `/4` is a quarter note, `/4.` a dotted one and `/8t` a triplet
 * eighth; a note without a value repeats the previous value in its measure.
 */
export type Pattern = Pick<Music, 'mode' | 'timeSig' | 'tempoBpm'> & {
  measures: readonly string[];
};

const TONIC_PITCH_CLASSES: Record<KeyMode, number> = { major: 0, minor: 9 };

const VALUE_QUARTERS: Record<string, number> = {
  '1': 4,
  '2.': 3,
  '2': 2,
  '4.': 1.5,
  '4': 1,
  '8.': 0.75,
  '8': 0.5,
  '8t': 1 / 3,
  '16': 0.25,
};

const ACCIDENTALS_BY_ALTERATION: Record<number, Accidental> = {
  [-1]: 'flat',
  0: 'none',
  1: 'sharp',
};

/** Parses scientific pitch notation, such as `Bb3`. */
export const parsePitch = (name: string): SpelledPitch => {
  const { step, alt, oct } = Note.get(name);
  if (oct === undefined) {
    throw new Error(`name must be a pitch with an octave, received "${name}"`);
  }
  return { step, alteration: alt, octave: oct };
};

const parseNotes = (
  notesText: string,
  measureStartTick: number,
  semitones: number,
): MusicEvent[] => {
  let startTick = measureStartTick;
  let durationTicks = 0;
  return notesText.split(' ').map(token => {
    const [name, value] = token.split('/');
    startTick += durationTicks;
    if (value) {
      durationTicks = VALUE_QUARTERS[value] * TICKS_PER_QUARTER;
    }
    const pitch = name === 'r' ? null : parsePitch(name);
    return {
      startTick,
      durationTicks,
      concertMidi: pitch && getPitchMidi(pitch) + semitones,
      accidental: ACCIDENTALS_BY_ALTERATION[pitch?.alteration ?? 0],
    };
  });
};

const getFirstPitch = (pattern: Pattern): SpelledPitch =>
  parsePitch(pattern.measures[0].split(/[ /]/)[1]);

/** Transposes `pattern` so that it starts on the written `firstPitch`. */
export const buildPatternMusic = (
  pattern: Pattern,
  firstPitch: SpelledPitch = getFirstPitch(pattern),
): Music => {
  const { mode, timeSig, tempoBpm } = pattern;
  const semitones =
    convertWrittenToConcert(getPitchMidi(firstPitch)) -
    getPitchMidi(getFirstPitch(pattern));
  const measureParts = pattern.measures.map(measure => measure.split(': '));
  const chords = measureParts.map(([chord]) =>
    transposeChordSymbol(chord, semitones),
  );
  const events = measureParts.flatMap(([, notesText], measureIndex) =>
    parseNotes(
      notesText,
      measureIndex * METERS[timeSig].measureTicks,
      semitones,
    ),
  );
  return {
    concertKey: getPitchClass(TONIC_PITCH_CLASSES[mode] + semitones),
    mode,
    tempoBpm,
    timeSig,
    measures: buildMeasures(events, timeSig, chords),
  };
};
