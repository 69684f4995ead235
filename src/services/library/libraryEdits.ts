import { v4 as createUuid } from 'uuid';

import { findLibraryNameProblem, normalizeName } from '@/domain/songFile/names';
import { normalizeSong } from '@/domain/songFile/normalizeSong';
import { findSongProblem } from '@/domain/songFile/validateSong';
import type { LibraryIndex, SongSaveRequest } from '@/types/library';
import type { Library, Song } from '@/types/song';

import {
  buildUserLibrary,
  getNextSortOrder,
  readLibraryIndex,
  writeLibrary,
  writeSong,
} from './libraryRepository';
import type { RecordStore, Transaction } from '../storage/recordStore';

/** The library that the app creates for a song that has no other destination. */
const IMPORTED_LIBRARY_ID = 'imported';

export type EditContext = {
  transaction: Transaction;
  /** The stored state at the start of `transaction`. */
  index: LibraryIndex;
  /** ISO 8601. */
  timestamp: string;
};

export type LibraryEdit<Result> = (
  context: EditContext,
) => Result | Promise<Result>;

/** Commits `edit` atomically, and returns its result with the index that it leaves. */
export const runLibraryEdit = <Result>(
  recordStore: RecordStore,
  date: Date,
  edit: LibraryEdit<Result>,
): Promise<{ result: Result; index: LibraryIndex }> =>
  recordStore.runTransaction(async transaction => {
    const result = await edit({
      transaction,
      index: await readLibraryIndex(transaction),
      timestamp: date.toISOString(),
    });
    return { result, index: await readLibraryIndex(transaction) };
  });

export const findUserLibrary = (
  index: LibraryIndex,
  libraryId: string | null,
): Library | undefined => index.libraries.find(({ id }) => id === libraryId);

const getUserLibrary = (index: LibraryIndex, libraryId: string): Library => {
  const library = findUserLibrary(index, libraryId);
  if (!library) {
    throw new Error(
      `libraryId must identify a user library, received ${libraryId}`,
    );
  }
  return library;
};

const parseLibraryName = (name: string): string => {
  const problem = findLibraryNameProblem(name);
  if (problem) {
    throw new Error(`name is invalid (${problem}), received "${name}"`);
  }
  return normalizeName(name);
};

export const createLibrary = (
  { transaction, index, timestamp }: EditContext,
  name: string,
  id: string = createUuid(),
): Library => {
  const library = buildUserLibrary({
    id,
    name: parseLibraryName(name),
    sortOrder: getNextSortOrder(index.libraries),
    createdAt: timestamp,
  });
  writeLibrary(transaction, library);
  return library;
};

/** Finds the library by its id, which survives a rename, or else by `name`, which must stay unique. */
export const ensureImportedLibrary = (
  context: EditContext,
  name: string,
): Library =>
  findUserLibrary(context.index, IMPORTED_LIBRARY_ID) ??
  context.index.libraries.find(library => library.name === name) ??
  createLibrary(context, name, IMPORTED_LIBRARY_ID);

export const renameLibrary = (
  { transaction, index }: EditContext,
  libraryId: string,
  name: string,
): Library => {
  const library = {
    ...getUserLibrary(index, libraryId),
    name: parseLibraryName(name),
  };
  writeLibrary(transaction, library);
  return library;
};

/** `request.content` must be normalized. */
export const buildUserSong = (
  { libraryId, songId, content, source }: SongSaveRequest,
  updatedAt: string,
): Song => ({
  ...content,
  id: songId ?? createUuid(),
  libraryId,
  tier: 'standard',
  source: source === 'builtin' ? 'user' : source,
  updatedAt,
});

/** Replaces the song `request.songId` at its position, or appends a new song. */
export const saveSong = (
  { transaction, index, timestamp }: EditContext,
  request: SongSaveRequest,
): Song => {
  const problem = findSongProblem(request.content);
  if (problem) {
    throw new Error(
      `content is invalid: ${problem.code} at measureIndex ${problem.measureIndex}`,
    );
  }
  const song = buildUserSong(
    { ...request, content: normalizeSong(request.content) },
    timestamp,
  );
  const storedSummary = index.songs.find(({ id }) => id === song.id);
  writeSong(
    transaction,
    song,
    storedSummary?.sortOrder ?? getNextSortOrder(index.songs),
  );
  return song;
};
