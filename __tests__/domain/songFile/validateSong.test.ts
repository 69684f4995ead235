import { findSongProblem } from '@/domain/songFile/validateSong';

import {
  buildFileNote as note,
  buildSongContent,
} from '../../support/songFiles';

const buildMeasures = (...noteLists) =>
  noteLists.map((notes, index) => ({ index, chord: null, notes }));

const findMeasureProblem = (...noteLists) =>
  findSongProblem(buildSongContent({ measures: buildMeasures(...noteLists) }));

const buildFullMeasures = count =>
  Array.from({ length: count }, () => [note(58, 0, 3)]);

it.each([
  ['titleMissing', { title: '  ' }],
  ['titleTooLong', { title: 'x'.repeat(81) }],
  ['tempoOutOfBounds', { tempoBpm: 39 }],
  ['tempoOutOfBounds', { tempoBpm: 241 }],
  ['tempoOutOfBounds', { tempoBpm: 80.5 }],
  ['noPitchedNote', { measures: [] }],
  ['noPitchedNote', { measures: buildMeasures([note(null, 0, 3)]) }],
])('reports %s for %j', (code, overrides) => {
  expect(findSongProblem(buildSongContent(overrides))).toEqual({
    code,
    measureIndex: null,
  });
});

it.each([
  ['overlap', [note(58, 0, 2), note(60, 1, 1)]],
  ['outsideMeasure', [note(58, 3, 1)]],
  ['outsideMeasure', [note(58, -1, 1)]],
  ['tooShort', [note(58, 0, 0)]],
  ['offGrid', [note(58, 0, 0.3)]],
  ['offGrid', [note(58, 0, 1 / 6)]],
  ['mixedGrids', [note(58, 0.25, 5 / 12)]],
  ['mixedGrids', [note(58, 0, 1 / 3), note(60, 0.5, 0.5)]],
  ['rangeTooWide', [note(52, 0, 1), note(83, 1, 1)]],
])('reports %s in the measure with %j', (code, notes) => {
  expect(findMeasureProblem([note(58, 0, 3)], notes)).toEqual({
    code,
    measureIndex: 1,
  });
});

it('reports a note that starts under a tie from the previous measure', () => {
  expect(findMeasureProblem([note(58, 0, 4)], [note(60, 0, 1)])).toEqual({
    code: 'overlap',
    measureIndex: 1,
  });
});

it('accepts triplets and sixteenths in neighbouring beats', () => {
  expect(
    findMeasureProblem([note(58, 2 / 3, 7 / 12), note(60, 1.25, 0.75)]),
  ).toBeNull();
});

it('quotes an unreadable chord', () => {
  const measures = [{ index: 0, chord: 'X7', notes: [note(58, 0, 3)] }];

  expect(findSongProblem(buildSongContent({ measures }))).toEqual({
    code: 'unreadableChord',
    measureIndex: 0,
    subject: 'X7',
  });
});

it('accepts 500 measures', () => {
  expect(findMeasureProblem(...buildFullMeasures(500))).toBeNull();
});

it('refuses 501 measures', () => {
  expect(findMeasureProblem(...buildFullMeasures(501)).code).toBe(
    'tooManyMeasures',
  );
});

it('refuses a tie that passes measure 500', () => {
  expect(findMeasureProblem([note(58, 0, 1501)]).code).toBe('tooManyMeasures');
});

describe('a song that fits the range only when transposed', () => {
  const measures = buildMeasures([note(60, 0, 3)], [note(83, 0, 3)]);

  it('is valid when it opens in its easiest key', () => {
    expect(findSongProblem(buildSongContent({ measures }))).toBeNull();
  });

  it('is invalid when it opens as written', () => {
    expect(
      findSongProblem(buildSongContent({ measures, openingKey: 'fixed' })),
    ).toEqual({ code: 'noteOutOfRange', measureIndex: 1 });
  });
});
