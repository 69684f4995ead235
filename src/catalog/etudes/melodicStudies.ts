import type { Pattern } from '../pattern';

export const CHORALE: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 70,
  measures: [
    'C: C4/2 E4',
    'F: F4/2 A4',
    'C: G4/2 F4/4 E4',
    'G: D4/1',
    'Am: E4/2 A4',
    'F: A4/4 G4 F4/2',
    'G7: D4/4 E4 F4 D4',
    'C: C4/1',
  ],
};

export const WALTZ: Pattern = {
  mode: 'major',
  timeSig: '3/4',
  tempoBpm: 110,
  measures: [
    'C: E4/2 G4/4',
    'C: C5/2 B4/4',
    'F: A4/4 F4 A4',
    'C: G4/2.',
    'G7: F4/2 D4/4',
    'G7: B4/2 A4/4',
    'C: G4/4 E4 C4',
    'G: D4/2 r/4',
    'C: E4/2 G4/4',
    'C7: C5/2 Bb4/4',
    'F: A4/4 C5 D5',
    'Fm: C5/2 Ab4/4',
    'C: G4/4 C5 E4',
    'D7: F#4/2 A4/4',
    'G7: G4/4 F4 D4',
    'C: C4/2.',
  ],
};

export const LULLABY: Pattern = {
  mode: 'major',
  timeSig: '6/8',
  tempoBpm: 50,
  measures: [
    'C: G4/4 E4/8 G4/4 E4/8',
    'F: F4/8 G4 A4 C4/4.',
    'G7: F4/4 D4/8 F4/4 D4/8',
    'C: E4/8 F4 G4 C4/4.',
    'F: A4/4 F4/8 C5/4 A4/8',
    'C: G4/4 E4/8 C5/4.',
    'G7: B4/8 A4 G4 F4 E4 D4',
    'C: C4/2.',
  ],
};

export const MARCH: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 100,
  measures: [
    'C: C4/4 C4/8 E4 G4/4 G4',
    'F: A4/4. F4/8 C5/4 A4',
    'C: G4/4 E4/8 G4 C5/4 E4',
    'G7: D4/4 G4 G3 r',
    'C: C4/4 C4/8 E4 G4/4 C5',
    'D7: D5/4. C5/8 A4/4 F#4',
    'G7: G4/8 A4 B4 C5 D5/4 B4',
    'C: C5/4 G4 C4/2',
  ],
};

export const MINUET: Pattern = {
  mode: 'major',
  timeSig: '3/4',
  tempoBpm: 95,
  measures: [
    'C: C5/4 G4/8 F4 E4 G4',
    'F: A4/4 F4 F4',
    'G7: B4/8 C5 D5 B4 G4 F4',
    'C: E4/4 C4 C4',
    'Am: A4/8 B4 C5 A4 E4 A4',
    'D7: F#4/8 G4 A4 F#4 D4 C5',
    'G: B4/4 A4/8 G4 F#4 A4',
    'G: G4/2.',
    'Dm: F4/4 D4/8 E4 F4 A4',
    'C: G4/4 E4 C5',
    'E7: B4/4 G#4/8 A4 B4 D5',
    'Am: C5/4 A4 E4',
    'F: F4/8 G4 A4 C5 B4 A4',
    'C: G4/8 C5 E5 C5 G4 E4',
    'G7: F4/4 D4 B3',
    'C: C4/2.',
  ],
};

export const SICILIANA: Pattern = {
  mode: 'minor',
  timeSig: '6/8',
  tempoBpm: 45,
  measures: [
    'Am: E4/8. F4/16 E4/8 A4/4 C5/8',
    'E7: B4/8. A4/16 G#4/8 E4/4.',
    'Dm: F4/8. G4/16 F4/8 D4/4 A4/8',
    'E: G#4/8. F4/16 E4/8 B3/4.',
    'Am: C4/8. E4/16 A4/8 C5/4 A4/8',
    'Bb: Bb4/8. D5/16 Bb4/8 F4/4 D4/8',
    'E7: E4/8. F#4/16 G#4/8 B4/4 G#4/8',
    'Am: A4/2.',
  ],
};

export const JIG: Pattern = {
  mode: 'major',
  timeSig: '6/8',
  tempoBpm: 75,
  measures: [
    'C: C4/8 E4 G4 C5 G4 E4',
    'Dm: D4/8 F4 A4 D5/4 C5/8',
    'G: B4/8 A4 G4 D4 G4 B4',
    'C: C5/8 G4 E4 G4/4.',
    'F: A4/8 F4 A4 C5 B4 A4',
    'C: G4/8 E4 G4 E5 D5 C5',
    'G7: D5/8 B4 G4 F4 G4 B4',
    'C: C5/4. C4',
  ],
};

export const FANFARE: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 85,
  measures: [
    'C: G4/4 G4/8t E4 G4 C5/2',
    'Bb: Bb4/4 Bb4/8t F4 Bb4 D5/2',
    'Ab: C5/8t Bb4 Ab4 Eb4 Ab4 C5 Eb5/4 C5',
    'G: D5/2. r/4',
    'C: E5/4 C5/8t D5 E5 G4/4 C5',
    'F: A4/8t Bb4 C5 F4 A4 C5 F5/2',
    'G7: D5/8t C5 B4 A4 G4 F4 G4/4 B4',
    'C: C5/1',
  ],
};

export const RAGTIME: Pattern = {
  mode: 'major',
  timeSig: '4/4',
  tempoBpm: 100,
  measures: [
    'C: G4/8 E4/4 G4/8 A4 C5/4 A4/8',
    'E7: G#4/8 B4/4 G#4/8 E4/4 r',
    'A7: A4/8 C#5/4 A4/8 G4 E4/4 C#4/8',
    'A7: E4/8 F4 F#4 G4 A4/2',
    'D7: F#4/8 A4/4 F#4/8 D5 C5/4 A4/8',
    'G7: B4/8 Bb4 A4 G4 F4 D4/4 F4/8',
    'C: D#4/8 E4 G4 C5 A4 G4/4 E4/8',
    'C: C4/4 G3 C4/2',
  ],
};

export const TARANTELLA: Pattern = {
  mode: 'minor',
  timeSig: '6/8',
  tempoBpm: 90,
  measures: [
    'Am: A4/8 G#4 A4 E4 A4 B4',
    'Am: C5/8 B4 C5 A4 C5 D5',
    'E7: E5/8 D#5 E5 D5 C5 B4',
    'Am: C5/8 B4 A4 E4/4.',
    'Dm: F4/8 E4 F4 D4 F4 A4',
    'Am: E4/8 D#4 E4 C4 E4 A4',
    'B7: B4/8 A4 F#4 D#4 F#4 A4',
    'E: G#4/8 F#4 E4 B4/4.',
    'C: C5/8 B4 C5 G4 C5 E5',
    'G: D5/8 C#5 D5 B4 G4 B4',
    'F: C5/8 B4 C5 A4 F4 A4',
    'E: B4/8 A#4 B4 G#4/4.',
    'Dm: F5/8 E5 D5 A4 D5 F5',
    'Am: E5/8 D5 C5 A4 C5 E5',
    'E7: D5/8 C5 B4 E4 F#4 G#4',
    'Am: A4/4. A3',
  ],
};
