import { useEffect, useRef, useState } from 'react';
import {
  CommonActions,
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useLibraryEdit } from '@/hooks/useLibraryEdit';
import { removeDraft, type Draft } from '@/services/draftRepository';
import { saveDraft, type SongDestination } from '@/services/library/saveDraft';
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
  const { isSaving, runEdit } = useLibraryEdit({
    message: t('saveFailed.title'),
    detail: t('saveFailed.message'),
  });
  const { recordStore } = useStorage();
  const runSave = useRetryableSave();
  const showToast = useShowToast();
  const [isClosed, setIsClosed] = useState(false);
  const [exitAction, setExitAction] = useState<NavigationAction>(BACK_ACTION);
  const isWriteFailureReported = useRef(false);

  useDraftAutosave(draft, {
    hasChanges,
    isSuspended: isSaving || isClosed,
    onWriteFailed: () => {
      // Full storage fails after every note; one message is enough.
      if (!isWriteFailureReported.current) {
        isWriteFailureReported.current = true;
        showToast({ message: t('draft.writeFailed'), isError: true });
      }
    },
  });

  usePreventRemove(hasChanges && !isClosed, ({ data }) => {
    setExitAction(data.action);
    if (!isSaving) {
      onBlocked();
    }
  });

  useEffect(() => {
    if (isClosed) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, isClosed, navigation]);

  return {
    isSaving,
    saveAndExit: () => {
      // A failed save reports full storage itself.
      isWriteFailureReported.current = true;
      return runEdit(
        context => saveDraft(context, draft, destination),
        ({ title }) => {
          showToast({ message: t('saved', { title }) });
          setIsClosed(true);
        },
      );
    },
    discardAndExit: () => {
      runSave(() =>
        recordStore.runTransaction(transaction =>
          removeDraft(transaction, draft),
        ),
      );
      setIsClosed(true);
    },
    cancelExit: () => setExitAction(BACK_ACTION),
  };
};
