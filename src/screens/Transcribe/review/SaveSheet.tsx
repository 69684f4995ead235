import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { LabeledInput } from '@/components/LabeledInput';
import { RowGroup } from '@/components/RowGroup';
import { Sheet } from '@/components/Sheet';
import { SwitchRow } from '@/components/SwitchRow';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { findTitleProblem } from '@/domain/songFile/names';
import { useLibraryEdit } from '@/hooks/useLibraryEdit';
import { saveSong } from '@/services/library/libraryEdits';
import { useShowToast } from '@/store/ToastContext';
import type { SongContent } from '@/types/song';

export type SongDetails = Pick<SongContent, 'title' | 'openingKey'>;

type SaveSheetProps = {
  libraryId: string;
  content: SongContent;
  /** The parent keeps the details, so closing the sheet loses no typed text. */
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
  const { t } = useTranslation(['transcribe', 'common']);
  const showToast = useShowToast();
  const { isSaving, runEdit } = useLibraryEdit();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const { title, openingKey } = content;
  const problem = findTitleProblem(title);

  const submitSong = (): void => {
    setIsSubmitted(true);
    if (problem) {
      return;
    }
    runEdit(
      context =>
        saveSong(context, { libraryId, content, source: 'transcribed' }),
      song => {
        showToast({ message: t('save.done', { title: song.title }) });
        onClose();
        onSaved();
      },
    );
  };

  return (
    <Sheet
      title={t('review.save')}
      onClose={onClose}
      footer={
        <AppButton
          label={t('common:save')}
          busy={isSaving}
          onPress={submitSong}
        />
      }
    >
      <LabeledInput
        label={t('save.title')}
        value={title}
        error={
          isSubmitted && problem
            ? t(`save.${problem}`, { maxTitleLength: MAX_TITLE_LENGTH })
            : undefined
        }
        autoFocus
        returnKeyType="done"
        submitBehavior="submit"
        onChangeText={text => onChange({ title: text, openingKey })}
        onSubmitEditing={submitSong}
      />
      <RowGroup>
        <SwitchRow
          title={t('save.openAsWritten')}
          subtitle={t('save.openAsWrittenDetail')}
          checked={openingKey === 'fixed'}
          onChange={isFixed =>
            onChange({ title, openingKey: isFixed ? 'fixed' : 'easiest' })
          }
        />
      </RowGroup>
    </Sheet>
  );
};
