import { buildPatternMusic, parsePitch } from '@/catalog/pattern';

import { spellMusic } from '../support/theory';

const PATTERN = {
  mode: 'major',
  timeSig: '3/4',
  tempoBpm: 80,
  measures: ['C7: C4/4. Bb4/8 r/8t F#4 E4'],
};

it('parses dotted values and triplets, and repeats the previous value', () => {
  const [{ notes }] = buildPatternMusic(PATTERN).measures;

  expect(notes.map(({ durationBeats }) => durationBeats)).toEqual([
    1.5,
    0.5,
    1 / 3,
    1 / 3,
    1 / 3,
  ]);
});

it('keeps the scale degrees of chromatic notes in another key', () => {
  expect(spellMusic(buildPatternMusic(PATTERN, parsePitch('E4')))).toBe(
    'E4 D5 r A♯4 G♯4',
  );
});

it('stores the key and chords at concert pitch', () => {
  expect(buildPatternMusic(PATTERN)).toMatchObject({
    concertKey: 10,
    measures: [{ chord: 'Bb7' }],
  });
});

it('throws for a pitch without an octave', () => {
  expect(() => parsePitch('C')).toThrow('received "C"');
});
