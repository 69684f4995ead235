import { useEffect, useEffectEvent, useRef } from 'react';

import {
  removeDraft,
  writeDraft,
  type Draft,
} from '@/services/draftRepository';
import { useStorage } from '@/store/StorageContext';
import { useAppStateChange } from '@/store/useAppStateChange';

const AUTOSAVE_DELAY_MS = 400;

type AutosaveOptions = {
  /** Without changes, a draft that was stored earlier is removed. */
  hasChanges: boolean;
  /** Set during and after a save or discard, which remove the draft themselves. */
  isSuspended: boolean;
  onWriteFailed: () => void;
};

/** Stores `draft` shortly after each change, and at once when the app leaves the foreground. */
export const useDraftAutosave = (
  draft: Draft,
  { hasChanges, isSuspended, onWriteFailed }: AutosaveOptions,
): void => {
  const { recordStore } = useStorage();
  const isDraftStored = useRef(false);

  const synchronizeDraft = (): void => {
    if (isSuspended || !(hasChanges || isDraftStored.current)) {
      return;
    }
    isDraftStored.current = hasChanges;
    recordStore
      .runTransaction(transaction =>
        (hasChanges ? writeDraft : removeDraft)(transaction, draft),
      )
      .catch(onWriteFailed);
  };

  const handleChange = useEffectEvent(synchronizeDraft);
  useEffect(() => {
    // Without changes the screen can close at any moment, before a timer fires.
    if (!hasChanges) {
      handleChange();
      return;
    }
    const timer = setTimeout(handleChange, AUTOSAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [draft.song, hasChanges, isSuspended]);

  useAppStateChange(status => {
    if (status !== 'active') {
      synchronizeDraft();
    }
  });
};
