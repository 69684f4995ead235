import { useState, type ReactNode } from 'react';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { useGatedAction } from '@/hooks/useGatedAction';
import { useSongSharing } from '@/hooks/useSongSharing';
import { deleteLibrary } from '@/services/library/libraryDeletion';
import { useLibraries } from '@/store/LibraryContext';
import type { Library } from '@/types/song';

import { DeletionSheet } from './DeletionSheet';
import { LibraryNameSheet } from './LibraryNameSheet';
import { ActionSheet } from '../ActionSheet';

type MenuState = { library: Library; sheet: 'actions' | 'rename' | 'delete' };

type LibraryMenu = {
  openLibraryMenu: (library: Library) => void;
  /** The open sheet, for the screen to render. */
  librarySheet: ReactNode;
};

/** Rename, export and delete for a user library. */
export const useLibraryMenu = (onDeleted?: () => void): LibraryMenu => {
  const { t } = useTranslation('library');
  const { countSongs } = useLibraries();
  const { exportLibrary } = useSongSharing();
  const gateAction = useGatedAction();
  const [menu, setMenu] = useState<MenuState | null>(null);
  const closeMenu = (): void => setMenu(null);

  const renderSheet = ({ library, sheet }: MenuState): ReactNode => {
    if (sheet === 'rename') {
      return (
        <LibraryNameSheet
          library={library}
          onSaved={closeMenu}
          onClose={closeMenu}
        />
      );
    }
    if (sheet === 'delete') {
      const count = countSongs(library.id);
      return (
        <DeletionSheet
          name={library.name}
          message={
            count === 0
              ? t('deletion.emptyLibrary')
              : t('deletion.library', { count })
          }
          deletion={context => deleteLibrary(context, library.id)}
          onDeleted={() => {
            closeMenu();
            onDeleted?.();
          }}
          onClose={closeMenu}
        />
      );
    }
    return (
      <ActionSheet
        title={library.name}
        onClose={closeMenu}
        actions={[
          {
            label: t('actions.rename'),
            icon: Pencil,
            ...gateAction('manageLibrary', () =>
              setMenu({ library, sheet: 'rename' }),
            ),
          },
          {
            label: t('actions.export'),
            icon: Share,
            ...gateAction('manageLibrary', () => exportLibrary(library)),
          },
          {
            label: t('actions.delete'),
            icon: Trash,
            destructive: true,
            ...gateAction('manageLibrary', () =>
              setMenu({ library, sheet: 'delete' }),
            ),
          },
        ]}
      />
    );
  };

  return {
    openLibraryMenu: library => setMenu({ library, sheet: 'actions' }),
    librarySheet: menu && renderSheet(menu),
  };
};
