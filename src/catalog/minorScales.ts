import { createExerciseFactory } from './exercise';
import type { Pattern } from './pattern';
import { MINOR_TONICS } from './tonics';

const NATURAL: Pattern = {
  mode: 'minor',
  timeSig: '4/4',
  tempoBpm: 90,
  measures: [
    'Am: A3/4 B3 C4 D4',
    'C: E4/4 F4 G4 A4',
    'F: A4/4 G4 F4 E4',
    'Dm: D4/4 C4 B3 A3',
    'Am: A3/4 C4 E4 A4',
    'Am: A4/4 E4 C4 A3',
    'G: D4/2 B3',
    'Am: A3/1',
  ],
};

const LEADING_TONE_ENDING = [
  'Am: A3/4 C4 E4 A4',
  'Am: A4/4 E4 C4 A3',
  'E7: B3/2 G#3',
  'Am: A3/1',
];

const HARMONIC: Pattern = {
  ...NATURAL,
  measures: [
    'Am: A3/4 B3 C4 D4',
    'E7: E4/4 F4 G#4 A4',
    'Dm: A4/4 G#4 F4 E4',
    'E7: D4/4 C4 B3 A3',
    ...LEADING_TONE_ENDING,
  ],
};

const MELODIC: Pattern = {
  ...NATURAL,
  measures: [
    'Am: A3/4 B3 C4 D4',
    'E7: E4/4 F#4 G#4 A4',
    'F: A4/4 G4 F4 E4',
    'Dm: D4/4 C4 B3 A3',
    ...LEADING_TONE_ENDING,
  ],
};

const SCALE_FACTORIES = [
  createExerciseFactory('natural-minor', 'naturalMinor', NATURAL),
  createExerciseFactory('harmonic-minor', 'harmonicMinor', HARMONIC),
  createExerciseFactory('melodic-minor', 'melodicMinor', MELODIC),
];

export const MINOR_SCALES = MINOR_TONICS.flatMap(tonic =>
  SCALE_FACTORIES.map(defineScale => defineScale(tonic)),
);
