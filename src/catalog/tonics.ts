/* Written starting pitches, ordered by the size of the key signature. */

export const BASIC_MAJOR_TONICS = ['C4', 'G3', 'F4', 'D4', 'Bb3', 'A3', 'Eb4'];
export const ADVANCED_MAJOR_TONICS = ['E4', 'Ab3', 'B3', 'Db4', 'F#4'];
export const MAJOR_TONICS = [...BASIC_MAJOR_TONICS, ...ADVANCED_MAJOR_TONICS];

export const MINOR_TONICS = [
  'A3',
  'E4',
  'D4',
  'B3',
  'G3',
  'F#4',
  'C4',
  'C#4',
  'F4',
  'G#3',
  'Bb3',
  'Eb4',
];
