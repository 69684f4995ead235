import * as v from 'valibot';

import { BUILT_IN_LIBRARIES, getBuiltInSong } from '@/catalog/catalog';
import type { Library, Song } from '@/types/song';
import { listDistinctById } from '@/utils/collections';

import { librarySchema, songSchema } from './libraryRecords';
import {
  getNextSortOrder,
  readLibraryIndex,
  readSongs,
  writeLibrary,
  writeSong,
} from './libraryRepository';
import type { RecordReader, Transaction } from '../storage/recordStore';

/** The user's libraries and songs with their ids, each in display order. */
export type UserContent = { libraries: Library[]; songs: Song[] };

const hasValidIds = ({ libraries, songs }: UserContent): boolean => {
  const libraryIds = new Set(libraries.map(({ id }) => id));
  return (
    BUILT_IN_LIBRARIES.every(({ id }) => !libraryIds.has(id)) &&
    songs.every(
      ({ id, libraryId }) => libraryIds.has(libraryId) && !getBuiltInSong(id),
    )
  );
};

export const userContentSchema: v.GenericSchema<unknown, UserContent> = v.pipe(
  v.object({ libraries: v.array(librarySchema), songs: v.array(songSchema) }),
  v.check(hasValidIds),
);

export const listUserContent = async (
  reader: RecordReader,
): Promise<UserContent> => {
  const { libraries, songs } = await readLibraryIndex(reader);
  const songIds = songs.map(({ id }) => id);
  return { libraries, songs: await readSongs(reader, songIds) };
};

/** Appends the libraries and songs whose ids are not stored, and overwrites nothing. */
export const mergeUserContent = async (
  transaction: Transaction,
  content: UserContent,
): Promise<{ addedLibraryCount: number; addedSongCount: number }> => {
  const index = await readLibraryIndex(transaction);

  const libraries = listDistinctById(content.libraries, index.libraries);
  const firstLibraryOrder = getNextSortOrder(index.libraries);
  libraries.forEach((library, offset) =>
    writeLibrary(transaction, {
      ...library,
      sortOrder: firstLibraryOrder + offset,
    }),
  );

  const songs = listDistinctById(content.songs, index.songs);
  const firstSongOrder = getNextSortOrder(index.songs);
  songs.forEach((song, offset) =>
    writeSong(transaction, song, firstSongOrder + offset),
  );

  return { addedLibraryCount: libraries.length, addedSongCount: songs.length };
};
