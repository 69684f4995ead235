import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { IconButton } from '@/components/IconButton';
import { joinDetails } from '@/components/library/ListRow';
import { PillButton } from '@/components/Pill';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { SPACING } from '@/theme/theme';

import { EditorHeader } from './EditorHeader';
import { EditorStaff } from './EditorStaff';
import { Keypad, KEYPAD_MIN_WIDTH_DP } from './Keypad';
import { MeasureBar } from './MeasureBar';
import type { EditorControls } from './useEditor';

export type SheetName =
  'details' | 'key' | 'chord' | 'measure' | 'goTo' | 'title' | 'leave';

type EditorLayoutProps = {
  editor: EditorControls;
  libraryId: string;
  isSaving: boolean;
  onSave: () => void;
  onOpenSheet: (name: SheetName) => void;
};

/** The keypad is under the staff in portrait and beside it in landscape. */
export const EditorLayout = ({
  editor,
  libraryId,
  isSaving,
  onSave,
  onOpenSheet,
}: EditorLayoutProps): ReactNode => {
  const { t } = useTranslation(['editor', 'common']);
  const { formatWrittenKey } = useMusicLabels();
  const isLandscape = useIsLandscape();
  const { song } = editor.state;
  const openDetails = (): void => onOpenSheet('details');

  const historyButtons = (
    <View style={styles.buttons}>
      <IconButton
        icon={Undo2}
        label={t('undo')}
        disabled={!editor.canUndo}
        onPress={editor.undo}
      />
      <IconButton
        icon={Redo2}
        label={t('redo')}
        disabled={!editor.canRedo}
        onPress={editor.redo}
      />
    </View>
  );
  const headerButtons = (
    <View style={styles.buttons}>
      {isLandscape && historyButtons}
      <AppButton label={t('common:save')} busy={isSaving} onPress={onSave} />
    </View>
  );

  return (
    <ScreenLayout
      scrolls={false}
      fullWidth={isLandscape}
      header={
        <EditorHeader
          libraryId={libraryId}
          title={song.title}
          editAction={{ label: t('details.title'), onPress: openDetails }}
          trailing={headerButtons}
        />
      }
    >
      <View
        style={[
          styles.body,
          isLandscape && styles.landscapeBody,
          isSaving && styles.inert,
        ]}
      >
        <View style={styles.score}>
          <View style={styles.toolbar}>
            <View style={styles.pills}>
              <PillButton
                label={formatWrittenKey(song, 0)}
                onPress={() => onOpenSheet('key')}
              />
              <PillButton
                label={joinDetails([
                  song.timeSig,
                  t('common:bpm', { value: song.tempoBpm }),
                ])}
                onPress={openDetails}
              />
            </View>
            {!isLandscape && historyButtons}
          </View>
          <EditorStaff editor={editor} />
        </View>
        <View style={[styles.controls, isLandscape && styles.sideControls]}>
          <MeasureBar
            editor={editor}
            onOpenMeasure={() => onOpenSheet('measure')}
            onOpenChord={() => onOpenSheet('chord')}
          />
          <Keypad editor={editor} />
        </View>
      </View>
    </ScreenLayout>
  );
};

const styles = StyleSheet.create({
  body: { flex: 1, gap: SPACING.sm, paddingBottom: SPACING.sm },
  landscapeBody: { flexDirection: 'row', gap: SPACING.md },
  inert: { pointerEvents: 'none' },
  score: { flex: 1, gap: SPACING.xs },
  toolbar: { flexDirection: 'row', gap: SPACING.xs },
  pills: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xs,
  },
  buttons: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  controls: { gap: SPACING.xs },
  sideControls: { width: '44%', minWidth: KEYPAD_MIN_WIDTH_DP },
});
