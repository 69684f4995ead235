import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  ScreenHeader,
  type ScreenHeaderProps,
} from '@/components/ScreenHeader';
import { normalizeName } from '@/domain/songFile/names';
import { useLibraries } from '@/store/LibraryContext';

type EditorHeaderProps = Pick<
  ScreenHeaderProps,
  'title' | 'editAction' | 'trailing'
> & {
  libraryId: string;
};

export const EditorHeader = ({
  libraryId,
  title,
  editAction,
  trailing,
}: EditorHeaderProps): ReactNode => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { getLibrary } = useLibraries();
  return (
    <ScreenHeader
      title={normalizeName(title) || t('newSong')}
      subtitle={getLibrary(libraryId)?.name}
      onBack={navigation.goBack}
      editAction={editAction}
      trailing={trailing}
    />
  );
};
