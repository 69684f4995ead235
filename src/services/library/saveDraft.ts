import { convertToSongContent } from '@/domain/editor/editorSong';
import type { SongSaveRequest } from '@/types/library';
import type { Song } from '@/types/song';

import { saveSong, type EditContext } from './libraryEdits';
import { removeDraft, type Draft } from '../draftRepository';
import { removeSongTempos } from '../songTempoRepository';

export type SongDestination = Pick<SongSaveRequest, 'libraryId' | 'songId'>;

export const getDraftOwnerId = ({
  libraryId,
  songId,
}: SongDestination): string => songId ?? libraryId;

/** Replaces `draft` with a stored song, so that the work always exists in exactly one of the two. */
export const saveDraft = (
  context: EditContext,
  draft: Draft,
  { libraryId, songId }: SongDestination,
): Song => {
  const storedSong = context.index.songs.find(({ id }) => id === songId);
  // The last practised tempo would hide the author's new one.
  if (storedSong && storedSong.tempoBpm !== draft.song.tempoBpm) {
    removeSongTempos(context.transaction, [storedSong.id]);
  }
  removeDraft(context.transaction, draft);
  return saveSong(context, {
    libraryId,
    songId,
    content: convertToSongContent(draft.song),
    source: draft.source,
  });
};
