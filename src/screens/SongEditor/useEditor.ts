import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useTranslation } from 'react-i18next';

import type { EditorSong } from '@/domain/editor/editorSong';
import {
  createEditorState,
  getSelectedNote,
  selectNote,
  type EditorState,
} from '@/domain/editor/editorState';
import {
  applyEdit,
  createHistory,
  redoEdit,
  undoEdit,
  type Edit,
  type EditHistory,
} from '@/domain/editor/history';
import { getTargetPitch, isPlayablePitch } from '@/domain/editor/pitchEntry';
import { setSongFields } from '@/domain/editor/songEdits';
import { convertWrittenToConcert, getPitchMidi } from '@/domain/theory/pitch';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useNoteSound } from '@/hooks/useNoteSound';
import { useShowToast } from '@/store/ToastContext';
import type { SpelledPitch } from '@/types/pitch';

import { useEditorPlayback, type EditorPlayback } from './useEditorPlayback';

type PitchEdit = (state: EditorState, pitch: SpelledPitch) => EditorState;

export type EditorControls = Omit<EditorPlayback, 'play' | 'stop'> & {
  state: EditorState;
  edit: (edit: Edit, mergeKey?: string) => void;
  /** Applies `edit` and sounds `pitch`, or reports that it is out of range. */
  editPitch: (edit: PitchEdit, pitch: SpelledPitch) => void;
  /** Consecutive calls are one undo step. */
  setTitle: (title: string) => void;
  /** Moves the selection and sounds the selected note. */
  select: (edit: Edit) => void;
  canUndo: boolean;
  canRedo: boolean;
  undo: () => void;
  redo: () => void;
  togglePlayback: () => void;
};

export type EditorSheetProps = { editor: EditorControls; onClose: () => void };

/** Owns the edit history and the sound of the editor. Any change stops playback. */
export const useEditor = (initialSong: EditorSong): EditorControls => {
  const { t } = useTranslation(['editor', 'staff']);
  const { formatPitch } = useMusicLabels();
  const showToast = useShowToast();
  const { playNote, stopNote } = useNoteSound();
  const playback = useEditorPlayback();
  const [history, setHistory] = useState(() =>
    createHistory(selectNote(createEditorState(initialSong), 0)),
  );
  const state = history.present;

  const updateHistory = (
    update: (current: EditHistory) => EditHistory,
  ): void => {
    playback.stop();
    setHistory(update);
  };

  const edit: EditorControls['edit'] = (change, mergeKey) =>
    updateHistory(current => applyEdit(current, change, mergeKey));

  const soundPitch = (pitch: SpelledPitch): void => {
    playNote(convertWrittenToConcert(getPitchMidi(pitch)));
    AccessibilityInfo.announceForAccessibility(formatPitch(pitch));
  };

  return {
    state,
    edit,
    editPitch: (change, pitch) => {
      if (isPlayablePitch(pitch)) {
        edit(current => change(current, pitch));
        soundPitch(pitch);
      } else {
        showToast({ message: t('outOfRange', { pitch: formatPitch(pitch) }) });
      }
    },
    setTitle: title =>
      edit(current => setSongFields(current, { title }), 'title'),
    select: change => {
      edit(change);
      const nextState = change(state);
      if (getSelectedNote(nextState)) {
        const pitch = getTargetPitch(nextState);
        if (pitch) {
          soundPitch(pitch);
        } else {
          AccessibilityInfo.announceForAccessibility(t('staff:rest'));
        }
      }
    },
    canUndo: history.past !== null,
    canRedo: history.future !== null,
    undo: () => updateHistory(undoEdit),
    redo: () => updateHistory(redoEdit),
    isPlaying: playback.isPlaying,
    preparationProgress: playback.preparationProgress,
    playingNoteIndex: playback.playingNoteIndex,
    togglePlayback: () => {
      stopNote();
      if (playback.isPlaying) {
        playback.stop();
      } else {
        playback.play(state);
      }
    },
  };
};
