import { useTranslation } from 'react-i18next';

import { useLibraryEdit } from '@/hooks/useLibraryEdit';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { findSong } from '@/services/library/findSong';
import {
  ensureImportedLibrary,
  saveSong,
} from '@/services/library/libraryEdits';
import { useShowToast } from '@/store/ToastContext';
import type { SongSummary } from '@/types/library';
import type { Library } from '@/types/song';

/** Returns a function that copies a song into `library`, or into "Imported" for `null`. */
export const useSongCopy = (): ((
  summary: SongSummary,
  library: Library | null,
) => void) => {
  const { t } = useTranslation('library');
  const { getSongTitle } = useMusicLabels();
  const { runEdit } = useLibraryEdit();
  const showToast = useShowToast();

  return (summary, library) => {
    const title = getSongTitle(summary);
    runEdit(
      async context => {
        const song = await findSong(context.transaction, summary.id);
        if (!song) {
          return null;
        }
        const destination =
          library ?? ensureImportedLibrary(context, t('importedLibraryName'));
        saveSong(context, {
          libraryId: destination.id,
          content: { ...song, title },
          source: 'user',
        });
        return destination;
      },
      destination =>
        showToast(
          destination
            ? { message: t('copy.done', { name: destination.name }) }
            : { message: t('unreadableSong', { name: title }), isError: true },
        ),
    );
  };
};
