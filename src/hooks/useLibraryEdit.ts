import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LibraryEdit } from '@/services/library/libraryEdits';
import { useLibraries } from '@/store/LibraryContext';
import { useShowToast, type Toast } from '@/store/ToastContext';

type LibraryEditRunner = {
  isSaving: boolean;
  /** Calls `onSaved` after the commit. A failure shows a toast; a call during a save is ignored. */
  runEdit: <Result>(
    edit: LibraryEdit<Result>,
    onSaved: (result: Result) => void,
  ) => Promise<void>;
};

/**
 * An edit that the user starts with a button and can repeat after a failure.
 * `failureText` replaces the general message about a failed write.
 */
export const useLibraryEdit = (
  failureText?: Pick<Toast, 'message' | 'detail'>,
): LibraryEditRunner => {
  const { t } = useTranslation('library');
  const { editLibraries } = useLibraries();
  const showToast = useShowToast();
  const [isSaving, setIsSaving] = useState(false);
  // A second press can arrive before `isSaving` is rendered.
  const isSavingRef = useRef(false);

  const runEdit: LibraryEditRunner['runEdit'] = async (edit, onSaved) => {
    if (isSavingRef.current) {
      return;
    }
    isSavingRef.current = true;
    setIsSaving(true);
    await editLibraries(edit).then(onSaved, () =>
      showToast({
        message: t('writeFailed.title'),
        detail: t('writeFailed.detail'),
        ...failureText,
        isError: true,
      }),
    );
    isSavingRef.current = false;
    setIsSaving(false);
  };

  return { isSaving, runEdit };
};
