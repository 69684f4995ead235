import type { MusicEvent } from '@/domain/music/events';
import type { SpelledPitch, SpelledPitchClass } from '@/types/pitch';
import type { Accidental } from '@/types/song';

import {
  getKeyAlteration,
  getWrittenKey,
  MAX_DIATONIC_OFFSET,
  MIN_DIATONIC_OFFSET,
  type Key,
  type MusicKey,
} from './keys';
import {
  ENHARMONIC_FIFTHS,
  findFifthsIndex,
  getAlteration,
  limitAlteration,
  spellFifthsIndex,
} from './lineOfFifths';
import { convertConcertToWritten, SEMITONES_PER_OCTAVE } from './pitch';

/** Offsets from `Key.fifths`: F♯ and G♯ in A minor. */
const RAISED_SIXTH_OFFSET = 6;
const RAISED_SEVENTH_OFFSET = 8;

/** Gives the names of a fingering chart: E♭, B♭, F♯, C♯ and G♯. */
const MIN_CHART_FIFTHS_INDEX = -3;

const chooseFifthsIndex = (
  writtenMidi: number,
  key: Key,
  accidental: Accidental,
  prefersRaised: boolean,
): number => {
  const raisedIndex = findFifthsIndex(
    writtenMidi,
    key.fifths + MIN_DIATONIC_OFFSET,
  );
  const offset = raisedIndex - key.fifths;
  if (offset <= MAX_DIATONIC_OFFSET || accidental === 'sharp') {
    return raisedIndex;
  }
  const loweredIndex = raisedIndex - ENHARMONIC_FIFTHS;
  if (accidental === 'flat') {
    return loweredIndex;
  }
  const isLoweredUnaltered = getAlteration(loweredIndex) === 0;
  if (accidental === 'natural' && isLoweredUnaltered) {
    return loweredIndex;
  }
  const isRaisedMinorDegree =
    key.mode === 'minor' &&
    (offset === RAISED_SIXTH_OFFSET || offset === RAISED_SEVENTH_OFFSET);
  if (isRaisedMinorDegree || getAlteration(raisedIndex) === 0) {
    return raisedIndex;
  }
  return prefersRaised && !isLoweredUnaltered ? raisedIndex : loweredIndex;
};

const buildPitch = (fifthsIndex: number, midi: number): SpelledPitch => {
  const { step, alteration } = spellFifthsIndex(fifthsIndex);
  const octave = Math.floor((midi - alteration) / SEMITONES_PER_OCTAVE) - 1;
  return { step, alteration, octave };
};

/**
 * The written pitch of each event, or `null` for a rest. Notes are spelled in
 * the untransposed key and then moved by interval, which keeps scale degrees.
 */
export const spellEvents = (
  music: MusicKey,
  events: readonly Pick<MusicEvent, 'concertMidi' | 'accidental'>[],
  semitoneShift: number,
): (SpelledPitch | null)[] => {
  const key = getWrittenKey(music, 0);
  const intervalFifths =
    getWrittenKey(music, semitoneShift).fifths - key.fifths;
  const pitches = new Array<SpelledPitch | null>(events.length).fill(null);
  let nextMidi = -Infinity;
  let isNextPitchHigher = false;

  // Backwards, because a chromatic note depends on the next different pitch.
  for (let index = events.length - 1; index >= 0; index--) {
    const { concertMidi, accidental } = events[index];
    if (concertMidi === null) {
      continue;
    }
    const midi = convertConcertToWritten(concertMidi);
    if (midi !== nextMidi) {
      isNextPitchHigher = nextMidi > midi;
      nextMidi = midi;
    }
    const fifthsIndex = chooseFifthsIndex(
      midi,
      key,
      accidental,
      isNextPitchHigher,
    );
    pitches[index] = buildPitch(
      limitAlteration(fifthsIndex + intervalFifths, 2),
      midi + semitoneShift,
    );
  }
  return pitches;
};

/** Spells a note without melodic context: by `key`, else as a fingering chart does. */
export const spellWrittenMidi = (
  writtenMidi: number,
  key?: Key,
): SpelledPitch => {
  const chartIndex = findFifthsIndex(writtenMidi, MIN_CHART_FIFTHS_INDEX);
  const fifthsIndex = key
    ? chooseFifthsIndex(writtenMidi, key, 'none', chartIndex > 0)
    : chartIndex;
  return buildPitch(fifthsIndex, writtenMidi);
};

/** The `accidental` to store so that a note in `key` is spelled as `pitchClass`. */
export const getStoredAccidental = (
  pitchClass: SpelledPitchClass,
  key: Key,
): Accidental => {
  const keyAlteration = getKeyAlteration(key, pitchClass.step);
  if (pitchClass.alteration === keyAlteration) {
    return 'none';
  }
  if (pitchClass.alteration === 0) {
    return 'natural';
  }
  return pitchClass.alteration > keyAlteration ? 'sharp' : 'flat';
};
