import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import {
  removeDraft,
  writeDraft,
  type Draft,
} from '@/services/draftRepository';
import { useStorage } from '@/store/StorageContext';
import { useShowToast } from '@/store/ToastContext';
import { useAppStateChange } from '@/store/useAppStateChange';

const AUTOSAVE_DELAY_MS = 400;

type AutosaveOptions = {
  /** Without changes, a draft that was stored earlier is removed. */
  hasChanges: boolean;
  /** Set during and after a save or discard, which remove the draft themselves. */
  isSuspended: boolean;
};

/** Stores `draft` shortly after each change, and at once when the app leaves the foreground. */
export const useDraftAutosave = (
  draft: Draft,
  { hasChanges, isSuspended }: AutosaveOptions,
): void => {
  const { t } = useTranslation('editor');
  const { recordStore } = useStorage();
  const showToast = useShowToast();
  const isDraftStored = useRef(false);
  const isFailureReported = useRef(false);

  const synchronizeDraft = (): void => {
    if (isSuspended || !(hasChanges || isDraftStored.current)) {
      return;
    }
    isDraftStored.current = hasChanges;
    recordStore
      .runTransaction(transaction =>
        (hasChanges ? writeDraft : removeDraft)(transaction, draft),
      )
      .catch(() => {
        if (!isFailureReported.current) {
          isFailureReported.current = true;
          showToast({ message: t('draft.writeFailed'), isError: true });
        }
      });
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
