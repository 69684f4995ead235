import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { Sheet } from '@/components/Sheet';

import { TitleInput } from './TitleInput';
import type { EditorSheetProps } from './useEditor';

type TitleSheetProps = EditorSheetProps & { onSave: () => void };

/** Asks for the title that Save needs. */
export const TitleSheet = ({
  editor,
  onSave,
  onClose,
}: TitleSheetProps): ReactNode => {
  const { t } = useTranslation('editor');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const submitTitle = (): void => {
    setIsSubmitted(true);
    onSave();
  };
  return (
    <Sheet title={t('titleForm.heading')} onClose={onClose}>
      <TitleInput
        editor={editor}
        isRequired={isSubmitted}
        autoFocus
        submitBehavior="submit"
        onSubmitEditing={submitTitle}
      />
      <AppButton label={t('saveSong')} onPress={submitTitle} />
    </Sheet>
  );
};
