/* No key signature, so that the easiest key keeps the intended fingerings. */
import type { Pattern } from '../pattern';

/** 1-3 and 1-2-3 against their neighbors. */
export const THIRD_VALVE_LOW_D: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 75,
  measures: [
    'C: C4/4 D4 E4 C4',
    'G: D4/4 B3 G3 B3',
    'A7: A3/4 C#4 E4 C#4',
    'Dm: D4/4 C#4 D4/2',
    'F: F4/4 D4 C4 A3',
    'D7: D4/4 A3 F#3 A3',
    'G7: G3/4 B3 D4 G3',
    'C: C4/1',
  ],
};

/** 2-3 on E♭ and A♭. */
export const THIRD_VALVE_FLATS: Pattern = {
  mode: 'major',
  timeSig: '3/4',
  tempoBpm: 80,
  measures: [
    'C: G4/8 Ab4 G4 Ab4 G4/4',
    'Fm: F4/8 Ab4 C5 Ab4 F4/4',
    'Cm: Eb4/8 D4 Eb4 F4 G4/4',
    'G: D4/8 Eb4 D4/2',
    'Ab: Ab3/8 C4 Eb4 Ab4 Eb4 C4',
    'Db: Db4/8 Eb4 F4 Ab4 F4 Db4',
    'G7: D4/8 B3 G3 Ab3 G3 B3',
    'C: C4/2.',
  ],
};

/** The third valve stays down while the others move. */
export const THIRD_VALVE_LOW_REGISTER: Pattern = {
  mode: 'minor',
  timeSig: '6/8',
  tempoBpm: 55,
  measures: [
    'Am: A3/8 G#3 A3 C4 B3 A3',
    'E7: G#3/8 F#3 G#3 B3 D4 G#3',
    'A7: A3/8 G3 A3 C#4 D4 C#4',
    'Dm: D4/8 C#4 D4 F4/4.',
    'B7: D#4/8 C#4 D#4 F#4 D#4 B3',
    'E7: E4/8 D#4 E4 G#4 E4 D4',
    'E7: B3/8 D4 B3 G#3 F#3 G#3',
    'Am: A3/2.',
  ],
};

/** One finger rises as the other falls. */
export const CROSS_FINGERING_FIRST_AND_SECOND: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 75,
  measures: [
    'F: F4/8 F#4 F4 F#4 F4/4 A4',
    'G: B4/8 Bb4 B4 Bb4 B4/4 G4',
    'G7: B4/8 D5 B4 D5 B4 F4 B4 F4',
    'C: E4/4 G4 C5/2',
    'D7: D5/8 F#4 D5 F#4 A4/4 F#4',
    'Bb: Bb4/8 D5 Eb5 D5 Bb4/4 F4',
    'G7: B3/8 F4 B3 F4 B4 F4 D4 B3',
    'C: C4/1',
  ],
};

/** 1 against 2-3, and 2 against 1-3. */
export const CROSS_FINGERING_ALL_VALVES: Pattern = {
  mode: 'minor',
  timeSig: '4/4',
  tempoBpm: 70,
  measures: [
    'Am: A4/8 G#4 A4 E4 F4 D#4 E4/4',
    'E7: G#4/8 F4 G#4 F4 E4 D4 B3 D4',
    'D7: D4/8 F#4 D4 F#4 A4 F#4 D4/4',
    'G: B3/8 D4 B3 G3 B3 D4 G4/4',
    'Bb7: Bb4/8 Ab4 Bb4 Ab4 F4 Eb4 F4/4',
    'B7: D#4/8 F#4 D#4 B3 D#4 F#4 B4/4',
    'E7: G#4/8 D5 G#4 F4 E4 D4 B3 G#3',
    'Am: A3/1',
  ],
};
