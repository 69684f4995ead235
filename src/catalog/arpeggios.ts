import { createExerciseFactory } from './exercise';
import type { Pattern } from './pattern';
import { MAJOR_TONICS, MINOR_TONICS } from './tonics';

const MAJOR: Pattern = {
  mode: 'major',
  timeSig: '3/4',
  tempoBpm: 90,
  measures: [
    'C: C4/4 E4 G4',
    'C: C5/4 G4 E4',
    'C: C4/4 G4 E4',
    'C: C5/2.',
    'C: C5/8 G4 E4 G4 C5/4',
    'C: G4/8 E4 C4 E4 G4/4',
    'G7: G4/4 D4 B3',
    'C: C4/2.',
  ],
};

const MINOR: Pattern = {
  ...MAJOR,
  mode: 'minor',
  measures: [
    'Am: A3/4 C4 E4',
    'Am: A4/4 E4 C4',
    'Am: A3/4 E4 C4',
    'Am: A4/2.',
    'Am: A4/8 E4 C4 E4 A4/4',
    'Am: E4/8 C4 A3 C4 E4/4',
    'E7: E4/4 B3 G#3',
    'Am: A3/2.',
  ],
};

/* Seventh arpeggios carry the signature of the key that they resolve to. */

const DOMINANT_SEVENTH: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 85,
  measures: [
    'G7: G3/4 B3 D4 F4',
    'G7: G4/4 F4 D4 B3',
    'G7: G3/4 D4 B3 F4',
    'G7: D4/4 G4 F4/2',
    'G7: G3/8 B3 D4 F4 G4/4 F4',
    'G7: G4/8 F4 D4 B3 G3/4 B3',
    'G7: D4/4 F4 D4 B3',
    'C: C4/1',
  ],
};

const DIMINISHED_SEVENTH: Pattern = {
  mode: 'minor',
  timeSig: '4/4',
  tempoBpm: 80,
  measures: [
    'G#dim7: G#3/4 B3 D4 F4',
    'G#dim7: G#4/4 F4 D4 B3',
    'G#dim7: G#3/4 D4 B3 F4',
    'G#dim7: D4/4 G#4 F4/2',
    'G#dim7: G#3/8t B3 D4 B3 D4 F4 D4 F4 G#4 F4/4',
    'G#dim7: G#4/8t F4 D4 F4 D4 B3 D4 B3 G#3 B3/4',
    'G#dim7: F4/4 D4 B3 G#3',
    'Am: A3/1',
  ],
};

/** The fifth degree of each of `MAJOR_TONICS`. */
const DOMINANT_ROOTS = [
  'G3',
  'D4',
  'C4',
  'A3',
  'F4',
  'E4',
  'Bb3',
  'B3',
  'Eb4',
  'F#3',
  'Ab3',
  'C#4',
];

/** The leading tones of the first minor keys: each of the three chords twice. */
const DIMINISHED_ROOTS = ['G#3', 'D#4', 'C#4', 'A#3', 'F#3', 'B3'];

export const ARPEGGIOS = [
  ...MAJOR_TONICS.map(
    createExerciseFactory('major-arpeggio', 'majorArpeggio', MAJOR),
  ),
  ...MINOR_TONICS.map(
    createExerciseFactory('minor-arpeggio', 'minorArpeggio', MINOR),
  ),
  ...DOMINANT_ROOTS.map(
    createExerciseFactory(
      'dominant-seventh',
      'dominantSeventh',
      DOMINANT_SEVENTH,
    ),
  ),
  ...DIMINISHED_ROOTS.map(
    createExerciseFactory(
      'diminished-seventh',
      'diminishedSeventh',
      DIMINISHED_SEVENTH,
    ),
  ),
];
