import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useTranslation } from 'react-i18next';

import { LabeledInput } from '@/components/LabeledInput';
import { setSongFields } from '@/domain/editor/songEdits';
import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { findTitleProblem } from '@/domain/songFile/names';

import type { EditorControls } from './useEditor';

type TitleInputProps = TextInputProps & {
  editor: EditorControls;
  /** Also reports an empty title. */
  isRequired?: boolean;
};

/** Writes to the song as it is typed, so closing its sheet loses nothing. */
export const TitleInput = ({
  editor,
  isRequired,
  ...inputProps
}: TitleInputProps): ReactNode => {
  const { t } = useTranslation('editor');
  const { title } = editor.state.song;
  const problem = findTitleProblem(title);
  const showsProblem = problem && (isRequired || problem === 'tooLong');
  return (
    <LabeledInput
      label={t('titleForm.label')}
      value={title}
      error={
        showsProblem
          ? t(`titleForm.${problem}`, { max: MAX_TITLE_LENGTH })
          : undefined
      }
      returnKeyType="done"
      onChangeText={text =>
        editor.edit(state => setSongFields(state, { title: text }), 'title')
      }
      {...inputProps}
    />
  );
};
