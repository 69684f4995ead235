import {
  BUILT_IN_LIBRARIES,
  FREE_SONG_IDS,
  getBuiltInSong,
  getBuiltInSongCount,
  listBuiltInSongs,
} from '@/catalog/catalog';
import { getEndTick, listMusicEvents } from '@/domain/music/events';
import { METERS } from '@/domain/music/ticks';
import { findSongProblem } from '@/domain/songFile/validateSong';
import {
  formatWrittenChord,
  getChordPitchClasses,
} from '@/domain/theory/chords';
import { getWrittenKey } from '@/domain/theory/keys';
import { spellEvents } from '@/domain/theory/spelling';
import {
  findEasiestTranspose,
  resolveSemitoneShift,
} from '@/domain/theory/transposition';

import { spellMusic } from '../support/theory';

const SONGS = BUILT_IN_LIBRARIES.flatMap(({ id }) => listBuiltInSongs(id));
const ETUDES = listBuiltInSongs('etudes');

const listFailingIds = (songs, predicate) =>
  songs.filter(song => !predicate(song)).map(({ id }) => id);

describe('every built-in song', () => {
  it('passes the validation of imported songs', () => {
    expect(
      listFailingIds(SONGS, song => findSongProblem(song) === null),
    ).toEqual([]);
  });

  it('fills its measures without a gap or a tie', () => {
    const hasFullMeasures = ({ measures, timeSig }) =>
      measures.every(measure => {
        const events = listMusicEvents({ timeSig, measures: [measure] });
        return (
          events[0].startTick === 0 &&
          getEndTick(events.at(-1)) === METERS[timeSig].measureTicks
        );
      });

    expect(listFailingIds(SONGS, hasFullMeasures)).toEqual([]);
  });

  it('opens in range without an octave shift', () => {
    expect(
      listFailingIds(
        SONGS,
        song =>
          resolveSemitoneShift(song, song.defaultTranspose) ===
          song.defaultTranspose,
      ),
    ).toEqual([]);
  });

  it('has a melody note of each measure in its chord', () => {
    const hasFittingChords = ({ measures }) =>
      measures.every(
        ({ chord, notes }) =>
          chord !== null &&
          notes.some(
            ({ midi }) =>
              midi !== null &&
              getChordPitchClasses(chord).tones.includes(midi % 12),
          ),
      );

    expect(listFailingIds(SONGS, hasFittingChords)).toEqual([]);
  });

  it('starts on the pitch that its title names', () => {
    const keyedSongs = SONGS.filter(song => song.titleTemplate.tonic);
    const startsOnTitlePitch = song => {
      const [{ step, alteration }] = spellEvents(
        song,
        listMusicEvents(song),
        song.defaultTranspose,
      );
      const { tonic } = song.titleTemplate;
      return step === tonic.step && alteration === tonic.alteration;
    };

    expect(listFailingIds(keyedSongs, startsOnTitlePitch)).toEqual([]);
  });

  it.each(['id', 'title'])('has a unique %s', field => {
    expect(new Set(SONGS.map(song => song[field])).size).toBe(SONGS.length);
  });

  it('keeps the id that stored attempts refer to', () => {
    expect(SONGS.map(({ id }) => id).sort()).toMatchSnapshot();
  });

  it('is found by its id as the same object', () => {
    expect(
      listFailingIds(SONGS, song => getBuiltInSong(song.id) === song),
    ).toEqual([]);
  });
});

it('finds nothing for ids outside the catalog', () => {
  expect(getBuiltInSong('unknown')).toBeNull();
  expect(listBuiltInSongs('unknown')).toEqual([]);
});

it.each([
  ['major-scales', 7],
  ['advanced-majors', 24],
  ['minor-scales', 36],
  ['chromatics', 21],
  ['arpeggios', 42],
  ['etudes', 23],
])('counts the songs of %s', (libraryId, expectedCount) => {
  expect(getBuiltInSongCount(libraryId)).toBe(expectedCount);
});

describe('scales and arpeggios', () => {
  it('are free for the seven major scales only', () => {
    const freeSongs = SONGS.filter(({ tier }) => tier === 'free');

    expect(freeSongs.map(({ id }) => id)).toEqual(FREE_SONG_IDS);
    expect(freeSongs.map(song => spellMusic(song).split(' ')[0])).toEqual([
      'C4',
      'G3',
      'F4',
      'D4',
      'B♭3',
      'A3',
      'E♭4',
    ]);
  });

  it.each(['major-scales', 'minor-scales'])(
    'are ordered from the easiest key in %s',
    libraryId => {
      const accidentalCounts = listBuiltInSongs(libraryId).map(song =>
        Math.abs(getWrittenKey(song, 0).fifths),
      );

      expect(accidentalCounts).toEqual([...accidentalCounts].sort());
    },
  );

  it.each([
    [
      'major-d',
      'D4 E4 F♯4 G4 A4 B4 C♯5 D5 D5 C♯5 B4 A4 G4 F♯4 E4 D4 D4 F♯4 A4 D5 D5 A4 F♯4 D4 E4 C♯4 D4',
    ],
    ['harmonic-minor-g-sharp', 'G♯3 A♯3 B3 C♯4 D♯4 E4 F𝄪4 G♯4'],
    ['natural-minor-e-flat', 'E♭4 F4 G♭4 A♭4 B♭4 C♭5 D♭5 E♭5'],
    ['melodic-minor-c', 'C4 D4 E♭4 F4 G4 A4 B4 C5 C5 B♭4 A♭4 G4'],
    ['dominant-seventh-c', 'C4 E4 G4 B♭4'],
    ['diminished-seventh-b', 'B3 D4 F4 A♭4'],
    [
      'chromatic-fifth-c-eighths',
      'C4 C♯4 D4 D♯4 E4 F4 F♯4 G4 G♭4 F4 E4 E♭4 D4 D♭4 C4',
    ],
  ])('spell %s', (songId, expectedOpening) => {
    expect(spellMusic(getBuiltInSong(songId))).toMatch(
      new RegExp(`^${expectedOpening}`),
    );
  });

  it.each([
    ['dominant-seventh-c', -1],
    ['diminished-seventh-b', -3],
  ])(
    'give %s the signature of the key that it resolves to',
    (songId, expectedFifths) => {
      expect(getWrittenKey(getBuiltInSong(songId), 0).fifths).toBe(
        expectedFifths,
      );
    },
  );

  it.each([
    ['major-d', 'D A7 Bm G D D A7 D'],
    ['major-d-flat', 'D♭ A♭7 B♭m G♭ D♭ D♭ A♭7 D♭'],
    ['harmonic-minor-e-flat', 'E♭m B♭7 A♭m B♭7 E♭m E♭m B♭7 E♭m'],
  ])('print the chords of %s in its written key', (songId, expectedChords) => {
    const song = getBuiltInSong(songId);

    const chords = song.measures.map(({ chord }) =>
      formatWrittenChord(chord, song, 0, 'letters'),
    );

    expect(chords.join(' ')).toBe(expectedChords);
  });
});

it('covers all 31 notes in a full-range chromatic', () => {
  const events = listMusicEvents(
    getBuiltInSong('chromatic-full-range-eighths'),
  );

  expect(new Set(events.map(({ concertMidi }) => concertMidi)).size).toBe(31);
});

describe('etudes', () => {
  it('open in their easiest key', () => {
    expect(
      listFailingIds(
        ETUDES,
        song => song.defaultTranspose === findEasiestTranspose(song),
      ),
    ).toEqual([]);
  });

  it('use all three time signatures', () => {
    expect(new Set(ETUDES.map(({ timeSig }) => timeSig)).size).toBe(3);
  });

  it('have different melodies', () => {
    expect(new Set(ETUDES.map(song => spellMusic(song))).size).toBe(
      ETUDES.length,
    );
  });
});
