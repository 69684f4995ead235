import { formatNoteName } from '@/domain/theory/noteNames';
import { findEasiestTranspose } from '@/domain/theory/transposition';
import en from '@/i18n/locales/en.json';
import type { Library, LibraryCategory, Song } from '@/types/song';

import { ARPEGGIOS } from './arpeggios';
import { CHROMATICS } from './chromatics';
import { ETUDES } from './etudes/etudes';
import type { Exercise } from './exercise';
import { ADVANCED_MAJORS, MAJOR_SCALES } from './majorScales';
import { MINOR_SCALES } from './minorScales';

type LibraryDefinition = {
  id: keyof typeof en.catalog.libraries;
  category: LibraryCategory;
  /** Easiest first. */
  exercises: readonly Exercise[];
};

const CATALOG_TIMESTAMP = '2027-01-01T00:00:00.000Z';

const LIBRARY_DEFINITIONS: readonly LibraryDefinition[] = [
  { id: 'major-scales', category: 'major', exercises: MAJOR_SCALES },
  { id: 'advanced-majors', category: 'major', exercises: ADVANCED_MAJORS },
  { id: 'minor-scales', category: 'minor', exercises: MINOR_SCALES },
  { id: 'chromatics', category: 'chromatic', exercises: CHROMATICS },
  { id: 'arpeggios', category: 'arpeggio', exercises: ARPEGGIOS },
  { id: 'etudes', category: 'etude', exercises: ETUDES },
];

/** `name` is English; `useMusicLabels` translates it. */
export const BUILT_IN_LIBRARIES: readonly Library[] = LIBRARY_DEFINITIONS.map(
  ({ id, category }, sortOrder) => ({
    id,
    name: en.catalog.libraries[id],
    builtIn: true,
    category,
    sortOrder,
    createdAt: CATALOG_TIMESTAMP,
  }),
);

export const FREE_SONG_IDS: readonly string[] = MAJOR_SCALES.map(
  ({ id }) => id,
);

const formatEnglishTitle = ({
  key,
  tonic,
  number,
}: Exercise['titleTemplate']): string =>
  en.catalog.songs[key]
    .replace('{{tonic}}', tonic ? formatNoteName(tonic, 'letters') : '')
    .replace('{{number}}', String(number));

const buildSong = (exercise: Exercise, libraryId: string): Song => {
  const { id, titleTemplate } = exercise;
  const music = exercise.buildMusic();
  const titleNamesPitch = titleTemplate.tonic !== undefined;
  return {
    ...music,
    id,
    libraryId,
    title: formatEnglishTitle(titleTemplate),
    titleTemplate,
    defaultTranspose: titleNamesPitch ? 0 : (findEasiestTranspose(music) ?? 0),
    openingKey: titleNamesPitch ? 'fixed' : 'easiest',
    tier: FREE_SONG_IDS.includes(id) ? 'free' : 'standard',
    source: 'builtin',
    updatedAt: CATALOG_TIMESTAMP,
  };
};

const songsById = new Map<string, Song>();

/** Generates a song on first use, and returns the same object afterwards. */
const loadSong = (exercise: Exercise, libraryId: string): Song => {
  const song = songsById.get(exercise.id) ?? buildSong(exercise, libraryId);
  songsById.set(exercise.id, song);
  return song;
};

const listExercises = (libraryId: string): readonly Exercise[] =>
  LIBRARY_DEFINITIONS.find(({ id }) => id === libraryId)?.exercises ?? [];

/** Generates no song. */
export const getBuiltInSongCount = (libraryId: string): number =>
  listExercises(libraryId).length;

/** Easiest first; empty unless `libraryId` is a built-in library. */
export const listBuiltInSongs = (libraryId: string): Song[] =>
  listExercises(libraryId).map(exercise => loadSong(exercise, libraryId));

export const getBuiltInSong = (songId: string): Song | null => {
  for (const library of LIBRARY_DEFINITIONS) {
    const exercise = library.exercises.find(({ id }) => id === songId);
    if (exercise) {
      return loadSong(exercise, library.id);
    }
  }
  return null;
};
