import { useEffect, useRef, useState } from 'react';
import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { removeDraft, type Draft } from '@/services/draftRepository';
import { saveDraft, type SongDestination } from '@/services/library/saveDraft';
import { useLibraries } from '@/store/LibraryContext';
import { useRetryableSave } from '@/store/SaveFailureContext';
import { useStorage } from '@/store/StorageContext';
import { useShowToast } from '@/store/ToastContext';

import { useDraftAutosave } from './useDraftAutosave';

type EditorExitOptions = {
  draft: Draft;
  destination: SongDestination;
  hasChanges: boolean;
  /** Called in place of a navigation that would lose changes. */
  onBlocked: () => void;
};

type EditorExit = {
  isSaving: boolean;
  /** `draft.song` must be valid. After a failed write the editor stays open. */
  saveAndExit: () => Promise<void>;
  discardAndExit: () => void;
  /** Forgets the blocked navigation. */
  cancelExit: () => void;
};

const BACK_ACTION = CommonActions.goBack();

/** Keeps unsaved work, as a draft and by blocking navigation, until it is saved or discarded. */
export const useEditorExit = ({
  draft,
  destination,
  hasChanges,
  onBlocked,
}: EditorExitOptions): EditorExit => {
  const { t } = useTranslation('editor');
  const navigation = useNavigation();
  const { editLibraries } = useLibraries();
  const { recordStore } = useStorage();
  const runSave = useRetryableSave();
  const showToast = useShowToast();
  const [phase, setPhase] = useState<'editing' | 'saving' | 'closed'>(
    'editing',
  );
  const [exitAction, setExitAction] = useState<NavigationAction>(BACK_ACTION);
  const isWriteFailureReported = useRef(false);

  useDraftAutosave(draft, {
    hasChanges,
    isSuspended: phase !== 'editing',
    onWriteFailed: () => {
      // Full storage fails after every note; one message is enough.
      if (!isWriteFailureReported.current) {
        isWriteFailureReported.current = true;
        showToast({ message: t('draft.writeFailed'), isError: true });
      }
    },
  });

  usePreventRemove(hasChanges && phase !== 'closed', ({ data }) => {
    setExitAction(data.action);
    if (phase === 'editing') {
      onBlocked();
    }
  });

  useEffect(() => {
    if (phase === 'closed') {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation, phase]);

  return {
    isSaving: phase === 'saving',
    saveAndExit: async () => {
      setPhase('saving');
      try {
        const { title } = await editLibraries(context =>
          saveDraft(context, draft, destination),
        );
        showToast({ message: t('saved', { title }) });
        setPhase('closed');
      } catch {
        isWriteFailureReported.current = true;
        showToast({
          message: t('saveFailed.title'),
          detail: t('saveFailed.message'),
          isError: true,
        });
        setPhase('editing');
      }
    },
    discardAndExit: () => {
      runSave(() =>
        recordStore.runTransaction(transaction =>
          removeDraft(transaction, draft),
        ),
      );
      setPhase('closed');
    },
    cancelExit: () => setExitAction(BACK_ACTION),
  };
};
