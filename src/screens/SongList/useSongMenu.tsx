import { useCallback, useState, type ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Copy from 'lucide-react-native/icons/copy';
import ListMusic from 'lucide-react-native/icons/list-music';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { DeletionSheet } from '@/components/library/DeletionSheet';
import { LibraryNameSheet } from '@/components/library/LibraryNameSheet';
import { useGatedAction } from '@/hooks/useGatedAction';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useSongSharing } from '@/hooks/useSongSharing';
import { deleteSongs } from '@/services/library/libraryDeletion';
import { useHistory } from '@/store/HistoryContext';
import { useLibraries } from '@/store/LibraryContext';
import type { SongSummary } from '@/types/library';

import { useSongCopy } from './useSongCopy';

type MenuState = {
  song: SongSummary;
  sheet: 'actions' | 'copy' | 'copyToNewLibrary' | 'delete';
};

type SongMenu = {
  openSongMenu: (song: SongSummary) => void;
  /** The open sheet, for the screen to render. */
  songSheet: ReactNode;
};

/** Stats, share and copy for any song; edit and delete for the user's own. */
export const useSongMenu = (): SongMenu => {
  const { t } = useTranslation('library');
  const navigation = useNavigation();
  const { userLibraries } = useLibraries();
  const { getSongStats } = useHistory();
  const { getSongTitle } = useMusicLabels();
  const { shareSong } = useSongSharing();
  const copySong = useSongCopy();
  const gateAction = useGatedAction();
  const [menu, setMenu] = useState<MenuState | null>(null);
  const closeMenu = (): void => setMenu(null);

  const listCommonActions = (song: SongSummary): SheetAction[] => [
    {
      label: t('actions.stats'),
      icon: ChartLine,
      onPress: () => navigation.navigate('SongStats', { songId: song.id }),
    },
    {
      label: t('actions.share'),
      icon: Share,
      ...gateAction('shareSong', () => shareSong(song)),
    },
    {
      label: t('actions.copy'),
      icon: Copy,
      ...gateAction('editSong', () => setMenu({ song, sheet: 'copy' })),
    },
  ];

  const listOwnerActions = (song: SongSummary): SheetAction[] => [
    {
      label: t('actions.edit'),
      icon: Pencil,
      ...gateAction('editSong', () =>
        navigation.navigate('SongEditor', {
          libraryId: song.libraryId,
          songId: song.id,
        }),
      ),
    },
    {
      label: t('actions.delete'),
      icon: Trash,
      destructive: true,
      onPress: () => setMenu({ song, sheet: 'delete' }),
    },
  ];

  /** Standard cannot create a library, so "Imported" is offered when there is none. */
  const listCopyActions = (song: SongSummary): SheetAction[] => [
    ...(userLibraries.length > 0 ? userLibraries : [null]).map(library => ({
      label: library?.name ?? t('importedLibraryName'),
      icon: ListMusic,
      onPress: () => copySong(song, library),
    })),
    {
      label: t('actions.newLibrary'),
      icon: Plus,
      ...gateAction('manageLibrary', () =>
        setMenu({ song, sheet: 'copyToNewLibrary' }),
      ),
    },
  ];

  const renderSheet = ({ song, sheet }: MenuState): ReactNode => {
    const name = getSongTitle(song);
    switch (sheet) {
      case 'actions':
        return (
          <ActionSheet
            title={name}
            actions={[
              ...listCommonActions(song),
              ...(song.source === 'builtin' ? [] : listOwnerActions(song)),
            ]}
            onClose={closeMenu}
          />
        );
      case 'copy':
        return (
          <ActionSheet
            title={t('copy.title', { name })}
            actions={listCopyActions(song)}
            onClose={closeMenu}
          />
        );
      case 'copyToNewLibrary':
        return (
          <LibraryNameSheet
            onSaved={library => {
              closeMenu();
              copySong(song, library);
            }}
            onClose={closeMenu}
          />
        );
      case 'delete': {
        const count = getSongStats(song.id)?.attemptCount ?? 0;
        return (
          <DeletionSheet
            name={name}
            message={
              count === 0
                ? t('deletion.song')
                : t('deletion.songWithAttempts', { count })
            }
            deletion={context => deleteSongs(context, [song.id])}
            onDeleted={closeMenu}
            onClose={closeMenu}
          />
        );
      }
    }
  };

  return {
    openSongMenu: useCallback(song => setMenu({ song, sheet: 'actions' }), []),
    songSheet: menu && renderSheet(menu),
  };
};
