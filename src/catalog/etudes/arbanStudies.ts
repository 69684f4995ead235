/* After the exercise types of Jean-Baptiste Arban's method (1864, public domain). */
import type { Pattern } from '../pattern';

/** A stepwise sequence, as in the first studies. */
export const ARBAN_FIRST_STUDY: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 80,
  measures: [
    'C: C4/4 D4 E4 C4',
    'G7: D4/4 E4 F4 D4',
    'C: E4/4 F4 G4 E4',
    'F: F4/4 G4 A4/2',
    'F: A4/4 G4 F4 A4',
    'C: G4/4 F4 E4 G4',
    'G7: F4/4 E4 D4 B3',
    'C: C4/1',
  ],
};

export const ARBAN_SYNCOPATION: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 85,
  measures: [
    'C: C4/4 E4/2 G4/4',
    'F: A4/4 F4/2 A4/4',
    'C: G4/4 C5/2 E4/4',
    'G: D4/2. r/4',
    'C: E4/8 G4/4 E4/8 C5/4 G4',
    'F: F4/8 A4/4 F4/8 D5/4 A4',
    'G7: G4/8 B4/4 G4/8 F4/8 D4/4 B3/8',
    'C: C4/1',
  ],
};

/** Widening intervals from a pedal note. */
export const ARBAN_INTERVALS: Pattern = {
  mode: 'major',
  timeSig: '3/4',
  tempoBpm: 75,
  measures: [
    'C: C4/8 D4 C4 E4 C4 F4',
    'F: C4/8 G4 C4 A4 C4 B4',
    'C: C5/8 B4 C5 A4 C5 G4',
    'F: C5/8 F4 C5 E4 C5 D4',
    'C: E4/8 G3 G4 G3 E4 G3',
    'G7: F4/8 G3 D4 G3 B3 G3',
    'G7: D4/8 G4 F4 D4 B3 D4',
    'C: C4/2.',
  ],
};

export const ARBAN_DOTTED_RHYTHM: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 70,
  measures: [
    'C: C4/8. D4/16 E4/8. F4/16 G4/4 E4',
    'F: F4/8. G4/16 A4/8. B4/16 C5/4 A4',
    'C: G4/8. C5/16 G4/8. E4/16 C4/8. E4/16 G4/8. E4/16',
    'G: D4/8. G4/16 F#4/8. A4/16 G4/2',
    'Am: E5/8. D5/16 C5/8. B4/16 A4/4 C5',
    'Dm: D5/8. C5/16 B4/8. A4/16 F4/4 A4',
    'G7: G4/8. B4/16 D5/8. B4/16 G4/8. F4/16 E4/8. D4/16',
    'C: C4/1',
  ],
};
