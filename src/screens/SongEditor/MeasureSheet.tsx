import type { ReactNode } from 'react';
import ArrowLeftToLine from 'lucide-react-native/icons/arrow-left-to-line';
import ArrowRightToLine from 'lucide-react-native/icons/arrow-right-to-line';
import Hash from 'lucide-react-native/icons/hash';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ActionSheet';
import { getNotePosition } from '@/domain/editor/editorState';
import {
  hasNotesInMeasure,
  insertMeasure,
  removeMeasure,
} from '@/domain/editor/measureEdits';

import type { EditorSheetProps } from './useEditor';

type MeasureSheetProps = EditorSheetProps & { onGoTo: () => void };

export const MeasureSheet = ({
  editor,
  onGoTo,
  onClose,
}: MeasureSheetProps): ReactNode => {
  const { t } = useTranslation('editor');
  const { song, selectedIndex } = editor.state;
  const { measureIndex } = getNotePosition(song, selectedIndex);
  const removeAction: SheetAction = {
    label: t('measure.remove'),
    icon: Trash,
    destructive: true,
    onPress: () => editor.edit(state => removeMeasure(state, measureIndex)),
  };
  return (
    <ActionSheet
      title={t('measure.title', { measure: measureIndex + 1 })}
      onClose={onClose}
      actions={[
        {
          label: t('measure.addBefore'),
          icon: ArrowLeftToLine,
          onPress: () =>
            editor.edit(state => insertMeasure(state, measureIndex)),
        },
        {
          label: t('measure.addAfter'),
          icon: ArrowRightToLine,
          onPress: () =>
            editor.edit(state => insertMeasure(state, measureIndex + 1)),
        },
        { label: t('measure.goTo'), icon: Hash, onPress: onGoTo },
        ...(hasNotesInMeasure(song, measureIndex) ? [removeAction] : []),
      ]}
    />
  );
};
