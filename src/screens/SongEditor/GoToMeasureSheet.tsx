import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { LabeledInput } from '@/components/LabeledInput';
import { Sheet } from '@/components/Sheet';
import { countOpenMeasures } from '@/domain/editor/editorSong';
import { selectMeasure } from '@/domain/editor/editorState';

import type { EditorSheetProps } from './useEditor';

export const GoToMeasureSheet = ({
  editor,
  onClose,
}: EditorSheetProps): ReactNode => {
  const { t } = useTranslation('editor');
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  const submitNumber = (): void => {
    const measureNumber = Number(text);
    const measureCount = countOpenMeasures(editor.state.song);
    if (
      Number.isInteger(measureNumber) &&
      measureNumber >= 1 &&
      measureNumber <= measureCount
    ) {
      editor.select(state => selectMeasure(state, measureNumber - 1));
      onClose();
    } else {
      setError(t('measure.invalidNumber', { max: measureCount }));
    }
  };

  return (
    <Sheet title={t('measure.goTo')} onClose={onClose}>
      <LabeledInput
        label={t('measure.number')}
        value={text}
        error={error}
        autoFocus
        inputMode="numeric"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={submitNumber}
      />
      <AppButton label={t('measure.go')} onPress={submitNumber} />
    </Sheet>
  );
};
