import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useLibraryEdit } from '@/hooks/useLibraryEdit';
import type { LibraryEdit } from '@/services/library/libraryEdits';
import { useHistory } from '@/store/HistoryContext';
import { useRetryableSave } from '@/store/SaveFailureContext';
import { useShowToast } from '@/store/ToastContext';

import { ConfirmationSheet } from '../ConfirmationSheet';

type DeletionSheetProps = {
  /** The song's title or the library's name. */
  name: string;
  /** Says what will be deleted. */
  message: string;
  deletion: LibraryEdit<void>;
  onDeleted: () => void;
  onClose: () => void;
};

export const DeletionSheet = ({
  name,
  message,
  deletion,
  onDeleted,
  onClose,
}: DeletionSheetProps): ReactNode => {
  const { t } = useTranslation(['library', 'common']);
  const { isSaving, runEdit } = useLibraryEdit();
  const { refreshHistory } = useHistory();
  const runWithRetry = useRetryableSave();
  const showToast = useShowToast();

  const finishDeletion = (): void => {
    runWithRetry(refreshHistory);
    showToast({ message: t('deletion.done', { name }) });
    onDeleted();
  };

  return (
    <ConfirmationSheet
      title={t('deletion.title', { name })}
      message={message}
      confirmLabel={t('common:delete')}
      destructive
      busy={isSaving}
      onConfirm={() => runEdit(deletion, finishDeletion)}
      onClose={onClose}
    />
  );
};
