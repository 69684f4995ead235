import { useTranslation } from 'react-i18next';

import { serializeSongFile } from '@/domain/songFile/serializeSongFile';
import {
  exceedsSizeLimit,
  SONG_FILE_SIZE_LIMIT_MB,
} from '@/domain/songFile/songFile';
import { findSong } from '@/services/library/findSong';
import { useLibraries } from '@/store/LibraryContext';
import { useServices } from '@/store/ServicesContext';
import { useStorage } from '@/store/StorageContext';
import { useShowToast } from '@/store/ToastContext';
import type { SongSummary } from '@/types/library';
import type { Library, SongContent } from '@/types/song';
import { createJsonFileName } from '@/utils/createJsonFileName';

import { useMusicLabels } from './useMusicLabels';

type SongSharing = {
  shareSong: (summary: SongSummary) => void;
  exportLibrary: (library: Library) => void;
};

/** Offers files in the system share sheet. The caller has checked the tier. */
export const useSongSharing = (): SongSharing => {
  const { t } = useTranslation('library');
  const { files } = useServices();
  const { recordStore } = useStorage();
  const { listSongSummaries } = useLibraries();
  const { getSongTitle } = useMusicLabels();
  const showToast = useShowToast();

  const showError = (message: string, detail: string): void =>
    showToast({ message, detail, isError: true });

  const showShareFailure = (): void =>
    showError(t('share.failed'), t('share.failedDetail'));

  const shareFile = async (
    libraryName: string | null,
    summaries: readonly SongSummary[],
  ): Promise<void> => {
    const songs: SongContent[] = [];
    for (const summary of summaries) {
      const title = getSongTitle(summary);
      const song = await findSong(recordStore, summary.id);
      if (!song) {
        showError(t('share.failed'), t('unreadableSong', { name: title }));
        return;
      }
      songs.push({ ...song, title });
    }
    const text = serializeSongFile({ libraryName, songs });
    if (exceedsSizeLimit(text)) {
      showError(
        t('share.tooLarge'),
        t('share.tooLargeDetail', { size: SONG_FILE_SIZE_LIMIT_MB }),
      );
      return;
    }
    await files.shareJsonFile(
      createJsonFileName(libraryName ?? songs[0].title),
      text,
    );
  };

  return {
    shareSong: summary => {
      shareFile(null, [summary]).catch(showShareFailure);
    },
    exportLibrary: ({ id, name }) => {
      shareFile(name, listSongSummaries(id)).catch(showShareFailure);
    },
  };
};
