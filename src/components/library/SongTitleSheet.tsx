import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { findTitleProblem } from '@/domain/songFile/names';

import { SongTitleInput } from './SongTitleInput';
import { AppButton } from '../AppButton';
import { Sheet } from '../Sheet';

type SongTitleSheetProps = PropsWithChildren<{
  /** The parent keeps it, so closing the sheet loses no typed text. */
  title: string;
  saveLabel: string;
  isSaving?: boolean;
  onChangeTitle: (title: string) => void;
  /** Called only with a valid `title`. */
  onSave: () => void;
  onClose: () => void;
}>;

/** Asks for the title of a song that is being saved. `children` follow the field. */
export const SongTitleSheet = ({
  title,
  saveLabel,
  isSaving,
  onChangeTitle,
  onSave,
  onClose,
  children,
}: SongTitleSheetProps): ReactNode => {
  const { t } = useTranslation('editor');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const submitTitle = (): void => {
    setIsSubmitted(true);
    if (findTitleProblem(title) === null) {
      onSave();
    }
  };
  return (
    <Sheet title={t('titleForm.heading')} onClose={onClose}>
      <SongTitleInput
        value={title}
        isRequired={isSubmitted}
        autoFocus
        submitBehavior="submit"
        onChangeText={onChangeTitle}
        onSubmitEditing={submitTitle}
      />
      {children}
      <AppButton label={saveLabel} busy={isSaving} onPress={submitTitle} />
    </Sheet>
  );
};
