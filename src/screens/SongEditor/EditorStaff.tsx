import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { Panel } from '@/components/Panel';
import { Staff } from '@/components/staff/Staff';
import type { StaffPosition } from '@/components/staff/staffProps';
import {
  getNotePosition,
  selectEnd,
  selectNote,
} from '@/domain/editor/editorState';
import {
  buildExcerpt,
  followFocusedMeasure,
  WINDOW_MEASURE_COUNT,
} from '@/domain/editor/excerpts';
import { enterPitch } from '@/domain/editor/noteEdits';
import { useStaffLineCount } from '@/hooks/useStaffLineCount';
import { useStyles } from '@/hooks/useStyles';
import { SPACING, type AppTheme } from '@/theme/theme';

import type { EditorControls } from './useEditor';

const MIN_LINE_HEIGHT_DP = 104;
/** Three lines of four measures show the whole window. */
const MAX_LINE_COUNT = 3;

type EditorStaffProps = { editor: EditorControls };

/** Shows the measures around the selected or playing note. */
export const EditorStaff = ({ editor }: EditorStaffProps): ReactNode => {
  const { t } = useTranslation('editor');
  const styles = useStyles(buildStyles);
  const { song, selectedIndex } = editor.state;
  const focusedIndex = editor.playingNoteIndex ?? selectedIndex;
  const { lineCount, onLayout } = useStaffLineCount(
    MIN_LINE_HEIGHT_DP,
    MAX_LINE_COUNT,
  );

  const [lastStartIndex, setLastStartIndex] = useState(0);
  const windowStartIndex = followFocusedMeasure(
    lastStartIndex,
    getNotePosition(song, focusedIndex).measureIndex,
  );
  if (windowStartIndex !== lastStartIndex) {
    setLastStartIndex(windowStartIndex);
  }
  const { music, firstNoteIndex, noteCount, includesEnd } = useMemo(
    () => buildExcerpt(song, windowStartIndex, WINDOW_MEASURE_COUNT),
    [song, windowStartIndex],
  );

  const selectEvent = (eventIndex: number): void =>
    editor.select(state => selectNote(state, firstNoteIndex + eventIndex));

  const enterPosition = ({ pitch, eventIndex }: StaffPosition): void => {
    if (eventIndex !== null && !editor.isPlaying) {
      editor.editPitch(enterPitch, pitch);
    } else if (eventIndex !== null) {
      selectEvent(eventIndex);
    } else if (includesEnd) {
      editor.editPitch(state => enterPitch(selectEnd(state), pitch), pitch);
    }
  };

  return (
    <Panel padded={false} style={styles.panel} onLayout={onLayout}>
      <Staff
        music={music}
        ending="open"
        visibleLineCount={lineCount}
        firstMeasureNumber={windowStartIndex + 1}
        hidesTimeSignature={windowStartIndex > 0}
        highlightedEventIndex={
          focusedIndex === null ? null : focusedIndex - firstNoteIndex
        }
        highlightKind={editor.isPlaying ? 'current' : 'selected'}
        showsCursor={focusedIndex === null}
        onPressEvent={selectEvent}
        onPressPosition={enterPosition}
        onTurnPastStart={
          windowStartIndex > 0 ? () => selectEvent(-1) : undefined
        }
        onTurnPastEnd={includesEnd ? undefined : () => selectEvent(noteCount)}
      />
      {song.notes.length === 0 && (
        <View
          style={[
            styles.hint,
            lineCount > 1
              ? { height: `${100 / lineCount}%` }
              : styles.captionHint,
          ]}
        >
          <AppText
            variant={lineCount > 1 ? 'body' : 'secondary'}
            color="textMuted"
            centered
            maxFontSizeMultiplier={1.3}
          >
            {t('emptyHint')}
          </AppText>
        </View>
      )}
    </Panel>
  );
};

const buildStyles = ({ colors }: AppTheme) =>
  StyleSheet.create({
    panel: { flex: 1 },
    // Takes the position of the last, empty line.
    hint: {
      position: 'absolute',
      left: 0,
      right: 0,
      bottom: 0,
      justifyContent: 'center',
      paddingHorizontal: SPACING.xl,
      backgroundColor: colors.card,
    },
    // Under a single line, where the ledger positions must stay touchable.
    captionHint: {
      paddingHorizontal: SPACING.sm,
      paddingBottom: SPACING.sm,
      backgroundColor: 'transparent',
      pointerEvents: 'none',
    },
  });
