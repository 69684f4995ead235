import type { LibraryIndex, UserSongSummary } from '@/types/library';
import type { Library, Song } from '@/types/song';

import {
  LIBRARY_FORMAT,
  LIBRARY_KEY_PREFIX,
  SONG_FORMAT,
  SONG_KEY_PREFIX,
  SUMMARY_FORMAT,
  SUMMARY_KEY_PREFIX,
} from './libraryRecords';
import { readRecordsByPrefix } from '../storage/readRecords';
import type { ReadResult } from '../storage/recordFormat';
import type { RecordReader, Transaction } from '../storage/recordStore';

type Ordered = { sortOrder: number };

const compareSortOrder = (left: Ordered, right: Ordered): number =>
  left.sortOrder - right.sortOrder;

export const getNextSortOrder = (items: readonly Ordered[]): number =>
  items.reduce((next, { sortOrder }) => Math.max(next, sortOrder + 1), 0);

const listFoundValues = <Value>(results: ReadResult<Value>[]): Value[] =>
  results.flatMap(result => (result.status === 'found' ? [result.value] : []));

const summarizeSong = (song: Song, sortOrder: number): UserSongSummary => ({
  id: song.id,
  libraryId: song.libraryId,
  title: song.title,
  concertKey: song.concertKey,
  mode: song.mode,
  tempoBpm: song.tempoBpm,
  timeSig: song.timeSig,
  defaultTranspose: song.defaultTranspose,
  openingKey: song.openingKey,
  tier: song.tier,
  source: song.source,
  updatedAt: song.updatedAt,
  sortOrder,
});

export const readSong = (
  reader: RecordReader,
  songId: string,
): Promise<ReadResult<Song>> =>
  reader.read(SONG_FORMAT, SONG_KEY_PREFIX + songId);

/** Leaves out the songs that are missing or unreadable. */
export const readSongs = async (
  reader: RecordReader,
  songIds: readonly string[],
): Promise<Song[]> =>
  listFoundValues(
    await reader.readMany(
      SONG_FORMAT,
      songIds.map(songId => SONG_KEY_PREFIX + songId),
    ),
  );

/** A song's music is read only when its summary has to be rebuilt. */
const readSummaries = async (
  reader: RecordReader,
): Promise<UserSongSummary[]> => {
  const songIds = (await reader.listKeys(SONG_KEY_PREFIX)).map(key =>
    key.slice(SONG_KEY_PREFIX.length),
  );
  const results = await reader.readMany(
    SUMMARY_FORMAT,
    songIds.map(songId => SUMMARY_KEY_PREFIX + songId),
  );
  const summaries = listFoundValues(results);
  const songsWithoutSummary = await readSongs(
    reader,
    songIds.filter((_, index) => results[index].status !== 'found'),
  );
  const sortOrder = getNextSortOrder(summaries);
  return [
    ...summaries,
    ...songsWithoutSummary.map(song => summarizeSong(song, sortOrder)),
  ].sort(compareSortOrder);
};

export const buildUserLibrary = (
  fields: Pick<Library, 'id' | 'name' | 'sortOrder' | 'createdAt'>,
): Library => ({ ...fields, builtIn: false, category: 'user' });

/**
 * Stands for an unreadable library record, so that its songs stay reachable.
 * The user can rename it, which writes a new record.
 */
const RECOVERED_LIBRARY_NAME = '?';

export const readLibraryIndex = async (
  reader: RecordReader,
): Promise<LibraryIndex> => {
  const songs = await readSummaries(reader);
  const records = await readRecordsByPrefix(
    reader,
    LIBRARY_FORMAT,
    LIBRARY_KEY_PREFIX,
  );
  const libraries = [...records.values()].sort(compareSortOrder);

  const libraryIds = new Set(libraries.map(({ id }) => id));
  for (const { libraryId, updatedAt } of songs) {
    if (!libraryIds.has(libraryId)) {
      libraryIds.add(libraryId);
      libraries.push(
        buildUserLibrary({
          id: libraryId,
          name: RECOVERED_LIBRARY_NAME,
          sortOrder: getNextSortOrder(libraries),
          createdAt: updatedAt,
        }),
      );
    }
  }
  return { libraries, songs };
};

export const listSongIds = (index: LibraryIndex, libraryId: string): string[] =>
  index.songs.filter(song => song.libraryId === libraryId).map(({ id }) => id);

export const writeLibrary = (
  transaction: Transaction,
  library: Library,
): void =>
  transaction.write(LIBRARY_FORMAT, LIBRARY_KEY_PREFIX + library.id, library);

export const writeSong = (
  transaction: Transaction,
  song: Song,
  sortOrder: number,
): void => {
  transaction.write(SONG_FORMAT, SONG_KEY_PREFIX + song.id, song);
  transaction.write(
    SUMMARY_FORMAT,
    SUMMARY_KEY_PREFIX + song.id,
    summarizeSong(song, sortOrder),
  );
};

export const removeLibraryRecord = (
  transaction: Transaction,
  libraryId: string,
): void => transaction.remove(LIBRARY_KEY_PREFIX + libraryId);

export const removeSongRecords = (
  transaction: Transaction,
  songId: string,
): void => {
  transaction.remove(SONG_KEY_PREFIX + songId);
  transaction.remove(SUMMARY_KEY_PREFIX + songId);
};
