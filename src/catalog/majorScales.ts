import { createExerciseFactory } from './exercise';
import type { Pattern } from './pattern';
import {
  ADVANCED_MAJOR_TONICS,
  BASIC_MAJOR_TONICS,
  MAJOR_TONICS,
} from './tonics';

const ONE_OCTAVE: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 90,
  measures: [
    'C: C4/4 D4 E4 F4',
    'G7: G4/4 A4 B4 C5',
    'Am: C5/4 B4 A4 G4',
    'F: F4/4 E4 D4 C4',
    'C: C4/4 E4 G4 C5',
    'C: C5/4 G4 E4 C4',
    'G7: D4/2 B3',
    'C: C4/1',
  ],
};

const THIRDS: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 90,
  measures: [
    'C: C4/4 E4 D4 F4',
    'C: E4/4 G4 F4 A4',
    'G: G4/4 B4 A4 C5',
    'G7: B4/4 D5 C5/2',
    'Am: C5/4 A4 B4 G4',
    'F: A4/4 F4 G4 E4',
    'Dm7: F4/4 D4 E4 C4',
    'C: D4/4 B3 C4/2',
  ],
};

const TWO_OCTAVES: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 70,
  measures: [
    'C: C4/4 D4/8 E4 F4 G4 A4 B4',
    'Am: C5/4 D5/8 E5 F5 G5 A5 B5',
    'C: C6/4 B5/8 A5 G5 F5 E5 D5',
    'F: C5/4 B4/8 A4 G4 F4 E4 D4',
    'C: C4/4 E4/8 G4 C5/4 E5/8 G5',
    'C: C6/4 G5/8 E5 C5/4 G4/8 E4',
    'G7: D4/4 G4 F4 D4',
    'C: C4/1',
  ],
};

/** The keys in which two octaves fit between F♯3 and C6. */
const TWO_OCTAVE_TONICS = ['C4', 'G3', 'Bb3', 'A3', 'Ab3', 'B3', 'F#3'];

const defineScale = createExerciseFactory('major', 'major', ONE_OCTAVE);

export const MAJOR_SCALES = BASIC_MAJOR_TONICS.map(defineScale);

export const ADVANCED_MAJORS = [
  ...ADVANCED_MAJOR_TONICS.map(defineScale),
  ...MAJOR_TONICS.map(
    createExerciseFactory('major-thirds', 'majorThirds', THIRDS),
  ),
  ...TWO_OCTAVE_TONICS.map(
    createExerciseFactory('major-two-octaves', 'majorTwoOctaves', TWO_OCTAVES),
  ),
];
