/* After the figures of Herbert L. Clarke's Technical Studies (1912, public domain). */
import type { Pattern } from '../pattern';

/** The figure of the Second Study, on the tonic and the dominant. */
export const CLARKE_THREE_NOTE_GROUPS: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 80,
  measures: [
    'C: C4/8 D4 E4 C4 D4 E4 F4 D4',
    'C: E4/8 F4 G4 E4 C4 D4 E4 C4',
    'G7: D4/8 E4 F4 D4 B3 C4 D4 B3',
    'C: C4/8 E4 D4 C4 D4 F4 E4 D4',
    'G: G4/8 A4 B4 G4 A4 B4 C5 A4',
    'G: B4/8 C5 D5 B4 G4 A4 B4 G4',
    'D7: A4/8 B4 C5 A4 F#4 G4 A4 F#4',
    'G7: G4/8 B4 A4 G4 F4 A4 G4 B4',
    'C: C5/1',
  ],
};

/** The figure of the First Study, rising by semitones. */
export const CLARKE_CHROMATIC_TRITONES: Pattern = {
  mode: 'major',
  timeSig: '3/4',
  tempoBpm: 80,
  measures: [
    'Cdim7: C4/8 C#4 D4 D#4 E4 F4',
    'Cdim7: F#4/8 F4 E4 Eb4 D4 Db4',
    'C: C4/2 r/4',
    'C#dim7: C#4/8 D4 D#4 E4 F4 F#4',
    'C#dim7: G4/8 Gb4 F4 E4 Eb4 D4',
    'A7: C#4/2 r/4',
    'Ddim7: D4/8 D#4 E4 F4 F#4 G4',
    'Ddim7: Ab4/8 G4 Gb4 F4 E4 Eb4',
    'G7: D4/4 F4 B3',
    'C: C4/2.',
  ],
};

/** Broken chords as in the Third Study. */
export const CLARKE_BROKEN_CHORDS: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 70,
  measures: [
    'C: C4/8 E4 G4 C5 G4 E4 G4 E4',
    'F: C4/8 F4 A4 C5 A4 F4 A4 F4',
    'G7: D4/8 F4 G4 B4 G4 F4 G4 F4',
    'C: E4/8 G4 C5 E5 C5 G4 C5 G4',
    'F: F4/8 A4 C5 F5 C5 A4 C5 A4',
    'D7: F#4/8 A4 C5 D5 C5 A4 C5 A4',
    'G7: G4/8 B4 D5 B4 G4 F4 D4 B3',
    'C: C4/1',
  ],
};

/** Measured trills as in the Fourth Study. */
export const CLARKE_TRILLS: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 60,
  measures: [
    'C: C4/16 D4 C4 D4 C4 D4 C4 D4 C4 D4 E4 F4 E4/4',
    'G7: D4/16 E4 D4 E4 D4 E4 D4 E4 D4 E4 F4 G4 F4/4',
    'C: E4/16 F4 E4 F4 E4 F4 E4 F4 E4 F4 G4 A4 G4/4',
    'F: F4/16 G4 F4 G4 F4 G4 F4 G4 F4 G4 A4 B4 A4/4',
    'G: G4/16 A4 G4 A4 G4 A4 G4 A4 G4 A4 B4 C5 B4/4',
    'F: A4/16 B4 A4 B4 A4 B4 A4 B4 A4 B4 C5 D5 C5/4',
    'G7: B4/16 C5 B4 C5 D5 C5 B4 A4 G4 F4 E4 F4 D4/4',
    'C: C4/1',
  ],
};
