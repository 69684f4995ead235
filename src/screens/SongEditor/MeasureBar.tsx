import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { PillButton } from '@/components/Pill';
import { Touchable } from '@/components/Touchable';
import { getNotePosition } from '@/domain/editor/editorState';
import { formatWrittenChord } from '@/domain/theory/chords';
import { useFormatPercent } from '@/hooks/useFormatPercent';
import { useSettings } from '@/store/SettingsContext';
import { SPACING, TOUCH_TARGET_SIZE } from '@/theme/theme';

import type { EditorControls } from './useEditor';

type MeasureBarProps = {
  editor: EditorControls;
  onOpenMeasure: () => void;
  onOpenChord: () => void;
};

/** The position of the selection, the chord of its measure, and Play. */
export const MeasureBar = ({
  editor,
  onOpenMeasure,
  onOpenChord,
}: MeasureBarProps): ReactNode => {
  const { t } = useTranslation(['editor', 'common']);
  const { noteNames } = useSettings().settings;
  const formatPercent = useFormatPercent();
  const { preparationProgress } = editor;
  const { song, selectedIndex } = editor.state;
  const { measureIndex, beatIndex } = getNotePosition(song, selectedIndex);
  const position = { measure: measureIndex + 1, beat: beatIndex + 1 };
  const chord = song.chords[measureIndex];

  return (
    <View style={styles.bar}>
      <Touchable
        aria-label={t('positionLabel', position)}
        onPress={onOpenMeasure}
        style={styles.position}
      >
        <AppText
          variant="secondary"
          color="textMuted"
          tabular
          numberOfLines={2}
          maxFontSizeMultiplier={1.3}
          style={styles.positionText}
        >
          {preparationProgress === null
            ? t('position', position)
            : t('preparing', {
                percent: formatPercent(100 * preparationProgress),
              })}
        </AppText>
        <AppIcon icon={ChevronDown} color="textMuted" size={16} />
      </Touchable>
      <View style={styles.chord}>
        <PillButton
          tone="accent"
          label={
            chord
              ? t('chord.current', {
                  chord: formatWrittenChord(chord, song, 0, noteNames),
                })
              : t('chord.add')
          }
          onPress={onOpenChord}
        />
      </View>
      <IconButton
        icon={editor.isPlaying ? Square : Play}
        variant={editor.isPlaying ? 'primary' : 'outline'}
        filled={editor.isPlaying}
        label={t(editor.isPlaying ? 'common:stop' : 'common:play')}
        disabled={song.notes.length === 0}
        onPress={editor.togglePlayback}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  position: {
    flex: 1,
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  positionText: { flexShrink: 1 },
  chord: { maxWidth: '50%' },
});
