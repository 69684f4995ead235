import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getNotePosition, type EditorState } from '@/domain/editor/editorState';
import { buildExcerpt } from '@/domain/editor/excerpts';
import { buildTimeline } from '@/domain/timeline/buildTimeline';
import { usePlayback } from '@/hooks/usePlayback';
import { usePlayingEventIndex } from '@/hooks/usePlayingEventIndex';
import { useShowToast } from '@/store/ToastContext';
import type { Timeline } from '@/types/timeline';

type PlayRequest = { timeline: Timeline; firstNoteIndex: number };

export type EditorPlayback = {
  isPlaying: boolean;
  /** 0 to 1 while a long song is being rendered, and otherwise `null`. */
  preparationProgress: number | null;
  playingNoteIndex: number | null;
  /** Plays from the measure of the selected note, or else from the start. */
  play: (state: EditorState) => void;
  stop: () => void;
};

/** The timeline is built on `play`, so that edits do not pay for it. */
export const useEditorPlayback = (): EditorPlayback => {
  const { t } = useTranslation('editor');
  const showToast = useShowToast();
  const [request, setRequest] = useState<PlayRequest | null>(null);
  const { state, start, stop } = usePlayback(request?.timeline ?? null, {
    onEnd: reason => {
      if (reason === 'failed') {
        showToast({ message: t('playbackFailed'), isError: true });
      }
    },
  });
  const eventIndex = usePlayingEventIndex(state);

  useEffect(() => {
    if (request) {
      start();
    }
  }, [request, start]);

  return {
    isPlaying: state.status !== 'stopped',
    preparationProgress: state.status === 'preparing' ? state.progress : null,
    playingNoteIndex:
      request && eventIndex !== null
        ? request.firstNoteIndex + eventIndex
        : null,
    play: ({ song, selectedIndex }) => {
      const { measureIndex } = getNotePosition(song, selectedIndex ?? 0);
      const { music, firstNoteIndex } = buildExcerpt(
        song,
        measureIndex,
        Infinity,
      );
      setRequest({
        timeline: buildTimeline(music, 0, song.tempoBpm),
        firstNoteIndex,
      });
    },
    stop,
  };
};
