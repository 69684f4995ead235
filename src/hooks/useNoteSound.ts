import { useCallback, useMemo } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { NotePlayer, type NoteSound } from '@/services/playback/NotePlayer';
import { useServices } from '@/store/ServicesContext';
import { useSettings } from '@/store/SettingsContext';
import { useShowToast } from '@/store/ToastContext';
import { useAppStateChange } from '@/store/useAppStateChange';

type NoteSoundControls = {
  /** Ends the previous note. A failure shows a toast. */
  playNote: (concertMidi: number, durationMs?: number) => void;
  /** Call before starting other audio: on iOS, a later release hides interruptions from it. */
  stopNote: () => void;
  /** Loads the first 8 distinct `notes`, so that they start at once, and unloads all others. */
  preloadNotes: (notes: readonly NoteSound[]) => void;
};

export const useNoteSound = (): NoteSoundControls => {
  const { t } = useTranslation('calibration');
  const { audioOutput } = useServices();
  const { instrument, a4Hz } = useSettings().settings;
  const showToast = useShowToast();
  const notePlayer = useMemo(
    () => new NotePlayer(audioOutput, { instrument, a4Hz }),
    [audioOutput, instrument, a4Hz],
  );

  useFocusEffect(
    useCallback(() => () => notePlayer.releaseAll(), [notePlayer]),
  );
  useAppStateChange(() => notePlayer.stop());

  return useMemo(
    () => ({
      playNote: (concertMidi, durationMs) => {
        notePlayer
          .play({ concertMidi, durationMs })
          .catch(() => showToast({ message: t('soundFailed'), isError: true }));
      },
      stopNote: () => notePlayer.stop(),
      preloadNotes: notes => notePlayer.preload(notes),
    }),
    [notePlayer, showToast, t],
  );
};
