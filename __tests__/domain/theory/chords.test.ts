import { ChordType } from 'tonal';

import {
  CHORD_QUALITIES,
  formatWrittenChord,
  getChordPitchClasses,
  isNoChordSymbol,
  normalizeChordSymbol,
  transposeChordSymbol,
} from '@/domain/theory/chords';

import { parseWrittenKey } from '../../support/theory';

describe('normalizeChordSymbol', () => {
  it.each([
    ['Bb', 'Bb'],
    ['B♭', 'Bb'],
    ['Bbmaj7', 'Bbmaj7'],
    ['BbM7', 'Bbmaj7'],
    ['F#m7b5', 'F#m7b5'],
    ['F♯m7(♭5)', 'F#m7b5'],
    ['C/E', 'C/E'],
    [' Amin ', 'Am'],
    ['C6/9', 'C6/9'],
    ['Dsus', 'Dsus4'],
    ['Cadd9', 'Cadd9'],
    ['G+', 'Gaug'],
  ])('stores %j as %s', (text, expectedSymbol) => {
    expect(normalizeChordSymbol(text)).toBe(expectedSymbol);
  });

  it.each(['H7', 'Cfoo', 'C/', 'C/X', '7', 'Cconstructor', 'C###'])(
    'finds %j unreadable',
    text => {
      expect(normalizeChordSymbol(text)).toBeNull();
    },
  );

  it('leaves the qualities of the picker unchanged', () => {
    const symbols = CHORD_QUALITIES.map(quality => `Eb${quality}`);

    expect(symbols.map(normalizeChordSymbol)).toEqual(symbols);
  });

  it('is idempotent for every chord type', () => {
    const symbols = ChordType.all()
      .flatMap(({ aliases }) =>
        aliases.map(alias => normalizeChordSymbol(`C${alias}`)),
      )
      .filter(symbol => symbol !== null);

    expect(symbols.map(normalizeChordSymbol)).toEqual(symbols);
  });
});

it.each([
  ['', true],
  [' N.C. ', true],
  ['nc', true],
  ['C', false],
])('isNoChordSymbol(%j) is %s', (text, expectedResult) => {
  expect(isNoChordSymbol(text)).toBe(expectedResult);
});

describe('transposeChordSymbol', () => {
  it.each([
    ['Bbmaj7', 2, 'Cmaj7'],
    ['C/E', -2, 'Bb/D'],
    ['F#m7b5', 2, 'G#m7b5'],
    ['Cb', -2, 'A'],
  ])('moves %s by %i to %s', (symbol, semitones, expectedSymbol) => {
    expect(transposeChordSymbol(symbol, semitones)).toBe(expectedSymbol);
  });

  it('throws for an unreadable symbol', () => {
    expect(() => transposeChordSymbol('X', 2)).toThrow('received "X"');
  });
});

it.each([
  ['C7', { root: 0, bass: 0, tones: [0, 4, 7, 10] }],
  ['Bdim7', { root: 11, bass: 11, tones: [11, 2, 5, 8] }],
  ['Gm/Bb', { root: 7, bass: 10, tones: [7, 10, 2] }],
])('lists the pitch classes of %s', (symbol, expectedPitchClasses) => {
  expect(getChordPitchClasses(symbol)).toEqual(expectedPitchClasses);
});

it.each([
  ['G7', 'D major', 0, 'letters', 'A7'],
  ['G7', 'D major', 1, 'letters', 'B♭7'],
  ['B', 'Db major', 0, 'letters', 'D♭'],
  ['F#7/A#', 'Db major', 0, 'letters', 'A♭7/C'],
  ['Bb', 'C major', 6, 'letters', 'F♯'],
  ['Em7b5', 'C major', 0, 'letters', 'F♯m7♭5'],
  ['Am/E', 'D major', 0, 'german', 'Hm/Fis'],
  ['Ab7', 'F major', 0, 'solfege', 'Si♭7'],
])(
  'prints concert %s in written %s at %i in %s as %s',
  (symbol, keyName, transpose, style, expectedText) => {
    expect(
      formatWrittenChord(symbol, parseWrittenKey(keyName), transpose, style),
    ).toBe(expectedText);
  },
);
