import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ScreenHeader } from '@/components/ScreenHeader';
import { normalizeName } from '@/domain/songFile/names';
import { useLibraries } from '@/store/LibraryContext';

type EditorHeaderProps = {
  libraryId: string;
  title: string;
  trailing?: ReactNode;
};

export const EditorHeader = ({
  libraryId,
  title,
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
      trailing={trailing}
    />
  );
};
