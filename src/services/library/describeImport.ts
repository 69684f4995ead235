import type { TFunction } from 'i18next';

import type { SongFileProblem } from '@/domain/songFile/problems';
import type { SongFile } from '@/domain/songFile/songFile';

import { describeSongFileProblem } from './describeProblem';
import type { ImportOutcome } from './songImport';

type Description = { message: string; detail: string };

export const describeRefusedImport = (
  t: TFunction<'library'>,
  problem: SongFileProblem,
): Description => ({
  message: t(
    problem.code === 'newerVersion' ? 'import.updateNeeded' : 'import.invalid',
  ),
  detail: describeSongFileProblem(t, problem),
});

export const describeCompletedImport = (
  t: TFunction<'library'>,
  { libraryName, songs }: SongFile,
  { library, addedSongCount, isDuplicate }: ImportOutcome,
): Description => {
  const { name } = library;
  if (isDuplicate) {
    return {
      message: t('import.duplicate'),
      detail: t('import.duplicateDetail', { name }),
    };
  }
  if (libraryName === null) {
    return {
      message: t('import.done', { name: songs[0].title }),
      detail: t('import.songAdded', { name }),
    };
  }
  return {
    message: t('import.done', { name }),
    detail: t(
      addedSongCount < songs.length
        ? 'import.someSongsAdded'
        : 'import.songsAdded',
      { count: addedSongCount },
    ),
  };
};
