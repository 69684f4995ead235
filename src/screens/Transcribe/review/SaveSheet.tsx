import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SongTitleSheet } from '@/components/library/SongTitleSheet';
import { RowGroup } from '@/components/RowGroup';
import { SwitchRow } from '@/components/SwitchRow';
import { useLibraryEdit } from '@/hooks/useLibraryEdit';
import { saveSong } from '@/services/library/libraryEdits';
import { useShowToast } from '@/store/ToastContext';
import type { SongContent } from '@/types/song';

export type SongDetails = Pick<SongContent, 'title' | 'openingKey'>;

type SaveSheetProps = {
  libraryId: string;
  content: SongContent;
  onChange: (details: SongDetails) => void;
  onSaved: () => void;
  onClose: () => void;
};

export const SaveSheet = ({
  libraryId,
  content,
  onChange,
  onSaved,
  onClose,
}: SaveSheetProps): ReactNode => {
  const { t } = useTranslation(['transcribe', 'editor', 'common']);
  const showToast = useShowToast();
  const { isSaving, runEdit } = useLibraryEdit();
  const { title, openingKey } = content;

  const submitSong = (): void => {
    runEdit(
      context =>
        saveSong(context, { libraryId, content, source: 'transcribed' }),
      song => {
        showToast({ message: t('editor:saved', { title: song.title }) });
        onClose();
        onSaved();
      },
    );
  };

  return (
    <SongTitleSheet
      title={title}
      saveLabel={t('common:save')}
      isSaving={isSaving}
      onChangeTitle={text => onChange({ title: text, openingKey })}
      onSave={submitSong}
      onClose={onClose}
    >
      <RowGroup>
        <SwitchRow
          title={t('editor:details.asWritten')}
          subtitle={t('save.openAsWrittenDetail')}
          checked={openingKey === 'fixed'}
          onChange={isFixed =>
            onChange({ title, openingKey: isFixed ? 'fixed' : 'easiest' })
          }
        />
      </RowGroup>
    </SongTitleSheet>
  );
};
