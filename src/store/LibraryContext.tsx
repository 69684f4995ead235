import {
  createContext,
  useCallback,
  useMemo,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import {
  BUILT_IN_LIBRARIES,
  getBuiltInSong,
  getBuiltInSongCount,
  listBuiltInSongs,
} from '@/catalog/catalog';
import {
  findUserLibrary,
  runLibraryEdit,
  type LibraryEdit,
} from '@/services/library/libraryEdits';
import {
  listSongIds,
  readLibraryIndex,
} from '@/services/library/libraryRepository';
import type { LibraryIndex, SongSummary } from '@/types/library';
import type { Library } from '@/types/song';
import { reuseUnchangedItems } from '@/utils/collections';

import { useServices } from './ServicesContext';
import { useStorage, useStoredState } from './StorageContext';
import { useRequiredContext } from './useRequiredContext';

/** Runs `edit` in one transaction, then updates the lists. Rejects on a failed write. */
type EditLibraries = <Result>(edit: LibraryEdit<Result>) => Promise<Result>;

type LibraryQueries = {
  builtInLibraries: readonly Library[];
  userLibraries: readonly Library[];
  getLibrary: (libraryId: string) => Library | undefined;
  countSongs: (libraryId: string) => number;
  listSongSummaries: (libraryId: string) => readonly SongSummary[];
  getSongSummary: (songId: string) => SongSummary | undefined;
};

type LibrariesValue = LibraryQueries & { editLibraries: EditLibraries };

const LibrariesContext = createContext<LibrariesValue | null>(null);

const createQueries = (index: LibraryIndex): LibraryQueries => ({
  builtInLibraries: BUILT_IN_LIBRARIES,
  userLibraries: index.libraries,
  getLibrary: libraryId =>
    findUserLibrary(index, libraryId) ??
    BUILT_IN_LIBRARIES.find(({ id }) => id === libraryId),
  countSongs: libraryId =>
    findUserLibrary(index, libraryId)
      ? listSongIds(index, libraryId).length
      : getBuiltInSongCount(libraryId),
  listSongSummaries: libraryId =>
    findUserLibrary(index, libraryId)
      ? index.songs.filter(song => song.libraryId === libraryId)
      : listBuiltInSongs(libraryId),
  getSongSummary: songId =>
    index.songs.find(({ id }) => id === songId) ??
    getBuiltInSong(songId) ??
    undefined,
});

export const LibraryProvider = ({ children }: PropsWithChildren): ReactNode => {
  const { clock } = useServices();
  const { recordStore } = useStorage();
  const [index, setIndex] = useStoredState(readLibraryIndex);

  const editLibraries = useCallback<EditLibraries>(
    async edit => {
      const edited = await runLibraryEdit(recordStore, clock.getDate(), edit);
      // Only the rows of changed songs render again.
      setIndex(previous => ({
        libraries: edited.index.libraries,
        songs: reuseUnchangedItems(edited.index.songs, previous?.songs ?? []),
      }));
      return edited.result;
    },
    [clock, recordStore, setIndex],
  );

  const value = useMemo(
    (): LibrariesValue | undefined =>
      index && { ...createQueries(index), editLibraries },
    [index, editLibraries],
  );

  return value ? (
    <LibrariesContext value={value}>{children}</LibrariesContext>
  ) : null;
};

export const useLibraries = (): LibrariesValue =>
  useRequiredContext(LibrariesContext, 'LibraryProvider');
