import {
  parseSongFile,
  parseSongFileInSteps,
} from '@/domain/songFile/parseSongFile';

import {
  buildFileLibrary,
  buildFileNote,
  buildFileSong,
} from '../../support/songFiles';

const parseValue = value => parseSongFile(JSON.stringify(value));
const parseSong = overrides =>
  parseValue(buildFileSong(overrides)).file.songs[0];
const parseNotes = (...notes) => parseSong({ measures: [{ notes }] });
const findSongProblem = overrides =>
  parseValue(buildFileSong(overrides)).problem.songProblem;

describe('a valid file', () => {
  it('reads a song file as one song without a library', () => {
    expect(parseValue(buildFileSong()).file).toEqual({
      libraryName: null,
      songs: [
        { ...buildFileSong(), defaultTranspose: 0, openingKey: 'easiest' },
      ],
    });
  });

  it('reads the name and the songs of a library file', () => {
    const { file } = parseValue(buildFileLibrary('Warmups', ['One', 'Two']));

    expect(file.libraryName).toBe('Warmups');
    expect(file.songs.map(({ title }) => title)).toEqual(['One', 'Two']);
  });

  it('yields the completed fraction after each song', () => {
    const text = JSON.stringify(buildFileLibrary('Warmups', ['One', 'Two']));

    expect([...parseSongFileInSteps(text)]).toEqual([0.5, 1]);
  });

  it('opens a song without defaultTranspose in its easiest key', () => {
    expect(parseSong({ concertKey: 0 }).defaultTranspose).toBe(-2);
  });

  it('keeps a stated defaultTranspose', () => {
    expect(parseSong({ concertKey: 0, defaultTranspose: 0 })).toMatchObject({
      defaultTranspose: 0,
      openingKey: 'fixed',
    });
  });

  it('snaps rounded triplets to exact ticks', () => {
    const song = parseNotes(
      buildFileNote(58, 0, 0.33),
      buildFileNote(60, 0.33, 0.33),
      buildFileNote(62, 0.66, 0.33),
    );

    expect(song.measures[0].notes).toEqual([
      buildFileNote(58, 0, 1 / 3),
      buildFileNote(60, 1 / 3, 1 / 3),
      buildFileNote(62, 2 / 3, 1 / 3),
    ]);
  });

  it('keeps a pickup', () => {
    const song = parseNotes(buildFileNote(58, 2, 1));

    expect(song.measures[0].notes).toEqual([buildFileNote(58, 2, 1)]);
  });

  it('fills a gap with a rest', () => {
    const song = parseNotes(buildFileNote(58, 0, 1), buildFileNote(60, 2, 1));

    expect(song.measures[0].notes[1]).toEqual(buildFileNote(null, 1, 1));
  });

  it('adds the measure that a final tie reaches', () => {
    expect(parseNotes(buildFileNote(58, 0, 4)).measures).toHaveLength(2);
  });

  it('reads an empty first measure as a measure of rest', () => {
    const song = parseSong({
      measures: [{ notes: [] }, { notes: [buildFileNote(58, 0, 3)] }],
    });

    expect(song.measures[0].notes).toEqual([buildFileNote(null, 0, 3)]);
  });

  it('drops the measures after the last event', () => {
    const song = parseSong({
      measures: [{ notes: [buildFileNote(58, 0, 3)] }, { notes: [] }],
    });

    expect(song.measures).toHaveLength(1);
  });
});

describe('files as people save them', () => {
  const song = buildFileSong();
  const text = JSON.stringify(song, null, '\t');
  const rewriteValues = rewrite =>
    JSON.stringify(song, (key, value) => rewrite(value, key));

  it.each([
    ['a byte-order mark', `\uFEFF${text}`],
    ['CRLF', text.replace(/\n/g, '\r\n')],
    [
      'another key order',
      JSON.stringify(Object.fromEntries(Object.entries(song).reverse())),
    ],
    [
      'unknown and importer-assigned keys',
      JSON.stringify({
        ...song,
        composer: 'Anon',
        id: 'major-c',
        tier: 'free',
      }),
    ],
    [
      'numbers in quotes',
      rewriteValues(value =>
        typeof value === 'number' ? ` ${value} ` : value,
      ),
    ],
    [
      'spaces around values',
      rewriteValues(value =>
        typeof value === 'string' ? ` ${value} ` : value,
      ),
    ],
    [
      'enum values in capitals',
      text.replace('major', 'MAJOR').replace(/none/g, 'None'),
    ],
    [
      'no optional keys',
      rewriteValues((value, key) =>
        ['mode', 'index', 'accidental'].includes(key) ? undefined : value,
      ),
    ],
    [
      'measures counted from 1',
      rewriteValues((value, key) => (key === 'index' ? value + 1 : value)),
    ],
    [
      'notes out of order',
      rewriteValues((value, key) =>
        key === 'notes' ? [...value].reverse() : value,
      ),
    ],
    ['a no-break space', text.replace('First steps', 'First\u00a0steps')],
  ])('imports a file with %s like the clean file', (_, variant) => {
    expect(parseSongFile(variant)).toEqual(parseValue(song));
  });

  it.each([
    ['Bb', 'Bb'],
    ['B♭', 'Bb'],
    ['Bbmaj7', 'Bbmaj7'],
    ['BbM7', 'Bbmaj7'],
    ['F#m7b5', 'F#m7b5'],
    ['C/E', 'C/E'],
    ['', null],
    ['N.C.', null],
    [null, null],
  ])('reads the chord %p as %p', (chord, expectedChord) => {
    const { measures } = parseSong({
      measures: [{ chord, notes: [buildFileNote(58, 0, 3)] }],
    });

    expect(measures[0].chord).toBe(expectedChord);
  });

  it.each([
    ['きらきら星', 'きらきら星'],
    ['🎺'.repeat(80), '🎺'.repeat(80)],
    ['E\u0301tude', 'Étude'],
    [1812, '1812'],
  ])('reads the title %p', (title, expectedTitle) => {
    expect(parseSong({ title }).title).toBe(expectedTitle);
  });
});

describe('an invalid file', () => {
  it.each([
    ['empty', ' \n'],
    ['notJson', '{"title":'],
    ['notSongOrLibrary', 'null'],
    ['notSongOrLibrary', '[]'],
    ['notSongOrLibrary', '{"name":"package"}'],
    ['newerVersion', '{"formatVersion":2}'],
    ['invalidVersion', '{"formatVersion":"one"}'],
    ['invalidLibraryName', '{"songs":[]}'],
    ['invalidLibraryName', `{"name":"${'x'.repeat(61)}","songs":[]}`],
  ])('is refused as %s: %s', (code, text) => {
    expect(parseSongFile(text)).toEqual({ problem: { code } });
  });

  it.each([
    [2_097_151, undefined],
    [2_097_152, { code: 'tooLarge' }],
  ])('measures the size in bytes: %i', (sizeBytes, expectedProblem) => {
    const text = JSON.stringify(buildFileSong({ title: 'é星🎺' }));
    const padding = ' '.repeat(sizeBytes - Buffer.byteLength(text));

    expect(parseSongFile(text + padding).problem).toEqual(expectedProblem);
  });

  it.each([
    ['missingValue', 'tempoBpm', undefined],
    ['invalidValue', 'tempoBpm', ''],
    ['invalidValue', 'concertKey', 12],
    ['invalidValue', 'defaultTranspose', 7],
    ['invalidValue', 'timeSig', '5/4'],
    ['invalidValue', 'mode', 'dorian'],
  ])('reports %s for %s %p', (code, key, value) => {
    expect(findSongProblem({ [key]: value })).toEqual({
      code,
      subject: key,
      measureIndex: null,
    });
  });

  it('names the key and the measure of an invalid note value', () => {
    const measures = [{ notes: [] }, { notes: [buildFileNote('C4', 0, 1)] }];

    expect(findSongProblem({ measures })).toEqual({
      code: 'invalidValue',
      subject: 'midi',
      measureIndex: 1,
    });
  });

  it('refuses indexes that disagree with the order of the measures', () => {
    const [first, second] = buildFileSong().measures;

    expect(
      findSongProblem({ measures: [first, { ...second, index: 2 }] }),
    ).toEqual({ code: 'wrongMeasureIndex', measureIndex: 1 });
  });

  it('refuses a library for one invalid song, and names that song', () => {
    const library = buildFileLibrary('Warmups', ['One', 'Two']);
    library.songs[1].tempoBpm = 300;

    expect(parseValue(library).problem).toMatchObject({
      songIndex: 1,
      title: 'Two',
    });
  });
});
