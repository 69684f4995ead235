import type { ReactNode } from 'react';
import type { TextInputProps } from 'react-native';
import { useTranslation } from 'react-i18next';

import { MAX_TITLE_LENGTH } from '@/domain/limits';
import { findTitleProblem } from '@/domain/songFile/names';

import { LabeledInput } from '../LabeledInput';

type SongTitleInputProps = TextInputProps & {
  value: string;
  /** Also reports an empty title. */
  isRequired?: boolean;
};

export const SongTitleInput = ({
  isRequired,
  ...inputProps
}: SongTitleInputProps): ReactNode => {
  const { t } = useTranslation('editor');
  const problem = findTitleProblem(inputProps.value);
  const showsProblem = problem && (isRequired || problem === 'tooLong');
  return (
    <LabeledInput
      label={t('titleForm.label')}
      error={
        showsProblem
          ? t(`titleForm.${problem}`, { max: MAX_TITLE_LENGTH })
          : undefined
      }
      returnKeyType="done"
      {...inputProps}
    />
  );
};
