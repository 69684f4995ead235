import { useCallback } from 'react';

import { readSongTempo, writeSongTempo } from '@/services/songTempoRepository';
import type { RecordStore } from '@/services/storage/recordStore';
import { useRetryableSave } from '@/store/SaveFailureContext';
import { useStorage, useStoredState } from '@/store/StorageContext';

type RememberedTempo = {
  /** `undefined` while loading; `null` when none is stored or it cannot be read. */
  storedTempoBpm: number | null | undefined;
  rememberTempo: (tempoBpm: number) => void;
};

export const useRememberedTempo = (songId: string): RememberedTempo => {
  const { recordStore } = useStorage();
  const runSave = useRetryableSave();
  const [storedTempoBpm] = useStoredState(
    useCallback(
      (store: RecordStore) => readSongTempo(store, songId).catch(() => null),
      [songId],
    ),
  );

  const rememberTempo = (tempoBpm: number): void => {
    runSave(
      () =>
        recordStore.runTransaction(transaction =>
          writeSongTempo(transaction, songId, tempoBpm),
        ),
      `tempo/${songId}`,
    );
  };

  return { storedTempoBpm, rememberTempo };
};
