import { getContentKey } from '@/domain/songFile/serializeSongFile';
import type { SongFile } from '@/domain/songFile/songFile';
import type { Library, SongContent } from '@/types/song';

import {
  buildUserSong,
  createLibrary,
  ensureImportedLibrary,
  findUserLibrary,
  type EditContext,
} from './libraryEdits';
import {
  getNextSortOrder,
  listSongIds,
  readSongs,
  writeSong,
} from './libraryRepository';

export type ImportOutcome = {
  /** Holds every song of the file afterwards. */
  library: Library;
  addedSongCount: number;
  /** True when the import stored nothing. */
  isDuplicate: boolean;
};

type ImportDestination = {
  /** The library on screen, which receives a single song if it is the user's. */
  openLibraryId: string | null;
  importedLibraryName: string;
};

/** Lists the songs of a file that a library lacks. */
type ListAbsentSongs = (library: Library) => SongContent[];

/** Reads only the stored songs whose titles occur in `songs`. */
const compareWithStoredSongs = async (
  { transaction, index }: EditContext,
  songs: SongContent[],
): Promise<ListAbsentSongs> => {
  const titles = new Set(songs.map(({ title }) => title));
  const candidates = await readSongs(
    transaction,
    index.songs.filter(({ title }) => titles.has(title)).map(({ id }) => id),
  );
  return library => {
    const storedKeys = new Set(
      candidates
        .filter(({ libraryId }) => libraryId === library.id)
        .map(getContentKey),
    );
    return storedKeys.size === 0
      ? songs
      : songs.filter(song => !storedKeys.has(getContentKey(song)));
  };
};

const appendSongs = (
  { transaction, index, timestamp }: EditContext,
  library: Library,
  songs: SongContent[],
): ImportOutcome => {
  const firstSortOrder = getNextSortOrder(index.songs);
  songs.forEach((content, offset) =>
    writeSong(
      transaction,
      buildUserSong(
        { libraryId: library.id, content, source: 'imported' },
        timestamp,
      ),
      firstSortOrder + offset,
    ),
  );
  return {
    library,
    addedSongCount: songs.length,
    isDuplicate: songs.length === 0 && index.libraries.includes(library),
  };
};

/**
 * Stores the songs of `file` that are not stored yet, and overwrites nothing.
 * A library file extends the library of the same name, so that a teacher can
 * send an updated one.
 */
export const storeSongFile = async (
  context: EditContext,
  { libraryName, songs }: SongFile,
  { openLibraryId, importedLibraryName }: ImportDestination,
): Promise<ImportOutcome> => {
  const { index } = context;
  const listAbsentSongs = await compareWithStoredSongs(context, songs);
  const hasEverySong = (library: Library): boolean =>
    listAbsentSongs(library).length === 0;
  const isRenamedCopy = (library: Library): boolean =>
    songs.length > 0 &&
    listSongIds(index, library.id).length === songs.length &&
    hasEverySong(library);

  const openLibrary = findUserLibrary(index, openLibraryId);
  const library =
    libraryName === null
      ? ([openLibrary, ...index.libraries].find(
          candidate => candidate && hasEverySong(candidate),
        ) ??
        openLibrary ??
        ensureImportedLibrary(context, importedLibraryName))
      : (index.libraries.find(isRenamedCopy) ??
        index.libraries.find(({ name }) => name === libraryName) ??
        createLibrary(context, libraryName));

  return appendSongs(context, library, listAbsentSongs(library));
};
