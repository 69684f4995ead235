import type { EditContext } from './libraryEdits';
import {
  listSongIds,
  removeLibraryRecord,
  removeSongRecords,
} from './libraryRepository';
import { removeOwnedDrafts } from '../draftRepository';
import { removeSongHistory } from '../history/historyRepository';
import { removeSongTempos } from '../songTempoRepository';

/** Removes user songs with their attempts, tempos and drafts. Streaks and badges stay. */
export const deleteSongs = async (
  { transaction }: EditContext,
  songIds: string[],
): Promise<void> => {
  songIds.forEach(songId => removeSongRecords(transaction, songId));
  await removeSongHistory(transaction, songIds);
  await removeSongTempos(transaction, songIds);
  await removeOwnedDrafts(transaction, songIds);
};

export const deleteLibrary = async (
  context: EditContext,
  libraryId: string,
): Promise<void> => {
  await deleteSongs(context, listSongIds(context.index, libraryId));
  await removeOwnedDrafts(context.transaction, [libraryId]);
  removeLibraryRecord(context.transaction, libraryId);
};
