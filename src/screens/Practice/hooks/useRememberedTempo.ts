import { useCallback, useRef } from 'react';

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
  // A retried save must store the current tempo, not that of the failed call.
  const latestTempoBpm = useRef(0);

  const rememberTempo = (tempoBpm: number): void => {
    latestTempoBpm.current = tempoBpm;
    runSave(() =>
      recordStore.runTransaction(transaction =>
        writeSongTempo(transaction, songId, latestTempoBpm.current),
      ),
    );
  };

  return { storedTempoBpm, rememberTempo };
};
