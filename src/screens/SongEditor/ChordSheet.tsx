import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { SectionLabel } from '@/components/SectionLabel';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Sheet } from '@/components/Sheet';
import {
  getTonicRoot,
  joinChord,
  listChordRoots,
  splitChord,
  type ChordParts,
} from '@/domain/editor/chordChoices';
import { countOpenMeasures } from '@/domain/editor/editorSong';
import { getNotePosition } from '@/domain/editor/editorState';
import { setChord } from '@/domain/editor/measureEdits';
import {
  CHORD_QUALITIES,
  formatWrittenChord,
  getChordPitchClasses,
} from '@/domain/theory/chords';
import { useIsLandscape } from '@/hooks/useIsLandscape';
import { useSettings } from '@/store/SettingsContext';
import { SPACING } from '@/theme/theme';

import { ChoiceGrid, type Choice } from './ChoiceGrid';
import type { EditorSheetProps } from './useEditor';

const NOTE_PARTS = ['root', 'bass'] as const;

/** Edits one measure's chord at once, and steps through the measures without closing. */
export const ChordSheet = ({
  editor,
  onClose,
}: EditorSheetProps): ReactNode => {
  const { t } = useTranslation(['editor', 'common']);
  const { noteNames } = useSettings().settings;
  const isLandscape = useIsLandscape();
  const { song, selectedIndex } = editor.state;
  const [measureIndex, setMeasureIndex] = useState(
    () => getNotePosition(song, selectedIndex).measureIndex,
  );
  const [notePart, setNotePart] = useState<(typeof NOTE_PARTS)[number]>('root');

  const symbol = song.chords[measureIndex] ?? null;
  const chord = splitChord(symbol);
  const roots = listChordRoots(song);
  const parts = chord ?? { root: getTonicRoot(song), suffix: '', bass: null };
  const activePitchClass =
    symbol === null ? null : getChordPitchClasses(symbol)[notePart];

  const formatChord = (concertSymbol: string): string =>
    formatWrittenChord(concertSymbol, song, 0, noteNames);
  const writeChord = (nextSymbol: string | null): void =>
    editor.edit(
      state => setChord(state, measureIndex, nextSymbol),
      `chord/${measureIndex}`,
    );
  const createChoice = (
    shownSymbol: string,
    isActive: boolean,
    change: Partial<ChordParts>,
  ): Choice => ({
    label: formatChord(shownSymbol),
    text: formatChord(shownSymbol),
    isActive,
    onPress: () => writeChord(joinChord({ ...parts, ...change })),
  });
  const stepMeasure = (direction: 1 | -1): void => {
    setMeasureIndex(measureIndex + direction);
    setNotePart('root');
  };

  const buttons = (
    <View style={styles.row}>
      <AppButton
        label={t('chord.remove')}
        variant="secondary"
        disabled={symbol === null}
        onPress={() => writeChord(null)}
        style={styles.button}
      />
      <AppButton
        label={t('common:done')}
        onPress={onClose}
        style={styles.button}
      />
    </View>
  );

  return (
    <Sheet onClose={onClose}>
      <View style={styles.row}>
        <IconButton
          icon={ChevronLeft}
          label={t('measure.previous')}
          disabled={measureIndex === 0}
          onPress={() => stepMeasure(-1)}
        />
        <View accessible aria-live="polite" style={styles.fill}>
          <AppText role="heading" variant="heading" centered>
            {symbol === null ? t('chord.none') : formatChord(symbol)}
          </AppText>
          <AppText variant="secondary" color="textMuted" centered>
            {t('measure.title', { measure: measureIndex + 1 })}
          </AppText>
        </View>
        <IconButton
          icon={ChevronRight}
          label={t('measure.next')}
          disabled={measureIndex + 1 >= countOpenMeasures(song)}
          onPress={() => stepMeasure(1)}
        />
      </View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <SegmentedControl
            label={t('chord.part')}
            options={NOTE_PARTS.map(value => ({
              value,
              label: t(`chord.${value}`),
            }))}
            value={notePart}
            onChange={setNotePart}
          />
        </View>
        {isLandscape && <View style={styles.fill}>{buttons}</View>}
      </View>
      <ChoiceGrid
        label={t(`chord.${notePart}`)}
        columnCount={isLandscape ? 12 : 6}
        choices={roots.map(root =>
          createChoice(
            root,
            getChordPitchClasses(root).root === activePitchClass,
            { [notePart]: root },
          ),
        )}
      />
      <SectionLabel title={t('chord.quality')} />
      <ChoiceGrid
        label={t('chord.quality')}
        columnCount={isLandscape ? 7 : 4}
        choices={CHORD_QUALITIES.map(suffix =>
          createChoice(parts.root + suffix, chord?.suffix === suffix, {
            suffix,
          }),
        )}
      />
      {!isLandscape && buttons}
    </Sheet>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  fill: { flex: 1 },
  button: { flexGrow: 1, flexShrink: 1 },
});
