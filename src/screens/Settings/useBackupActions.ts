import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getLocalDate } from '@/domain/progress/localDate';
import {
  BACKUP_SIZE_LIMIT_BYTES,
  BACKUP_SIZE_LIMIT_MB,
  parseBackup,
  serializeBackup,
  type Backup,
  type BackupProblem,
} from '@/services/backup/backupFile';
import { mergeBackup, readBackup } from '@/services/backup/backupRepository';
import { createProgressReader } from '@/services/storage/readRecords';
import { useServices } from '@/store/ServicesContext';
import { useStorage } from '@/store/StorageContext';
import { useShowToast } from '@/store/ToastContext';
import { createJsonFileName } from '@/utils/createJsonFileName';

type BackupOperation = 'backUp' | 'open' | 'restore';

type BackupActions = {
  activeOperation: BackupOperation | null;
  /** Of making or opening a backup, from 0 to 1. */
  progressFraction: number;
  /** A valid file that waits for the user's confirmation. */
  openedBackup: Backup | null;
  shareBackup: () => void;
  openBackup: () => void;
  restoreBackup: (backup: Backup) => void;
  closeBackup: () => void;
};

export const useBackupActions = (): BackupActions => {
  const { t } = useTranslation('backup');
  const { clock, files } = useServices();
  const { recordStore, reloadStoredState } = useStorage();
  const showToast = useShowToast();
  const [activeOperation, setActiveOperation] =
    useState<BackupOperation | null>(null);
  const [progressFraction, setProgressFraction] = useState(0);
  const [openedBackup, setOpenedBackup] = useState<Backup | null>(null);

  const showFailure = (operation: BackupOperation, detail: string): void =>
    showToast({ message: t(`${operation}.failed`), detail, isError: true });

  const startOperation = (
    operation: BackupOperation,
    task: () => Promise<void>,
  ): void => {
    setActiveOperation(operation);
    setProgressFraction(0);
    task()
      .catch(() => showFailure(operation, t(`${operation}.failedDetail`)))
      .finally(() => setActiveOperation(null));
  };

  const shareBackup = async (): Promise<void> => {
    const now = clock.getDate();
    // Reading and checking take about equally long.
    const backup = await recordStore.runTransaction(async transaction => {
      const reader = await createProgressReader(transaction, fraction =>
        setProgressFraction(fraction / 2),
      );
      return readBackup(reader, now);
    });
    const result = await serializeBackup(backup, fraction =>
      setProgressFraction((1 + fraction) / 2),
    );
    if ('problem' in result) {
      const cause = result.problem === 'tooLarge' ? 'tooLarge' : 'damaged';
      showFailure(
        'backUp',
        t(`backUp.${cause}`, { size: BACKUP_SIZE_LIMIT_MB }),
      );
      return;
    }
    await files.shareJsonFile(
      createJsonFileName(t('fileName', { date: getLocalDate(now) })),
      result.text,
    );
  };

  const showRefusal = (problem: BackupProblem): void =>
    showFailure(
      'open',
      t(`problems.${problem}`, { size: BACKUP_SIZE_LIMIT_MB }),
    );

  const openBackup = async (): Promise<void> => {
    const file = await files.pickFile();
    if (!file) {
      return;
    }
    const read = await files.readTextFile(file, BACKUP_SIZE_LIMIT_BYTES);
    if (read.status !== 'read') {
      showRefusal(read.status);
      return;
    }
    const result = await parseBackup(read.text, setProgressFraction);
    if ('problem' in result) {
      showRefusal(result.problem);
      return;
    }
    setOpenedBackup(result.backup);
  };

  const restoreBackup = async (backup: Backup): Promise<void> => {
    const { addedSongCount, addedAttemptCount } =
      await recordStore.runTransaction(transaction =>
        mergeBackup(transaction, backup),
      );
    reloadStoredState();
    setOpenedBackup(null);
    showToast({
      message: t('restore.done'),
      detail:
        addedSongCount + addedAttemptCount > 0
          ? t('restore.added', {
              songCount: addedSongCount,
              attemptCount: addedAttemptCount,
            })
          : t('restore.nothingAdded'),
    });
  };

  return {
    activeOperation,
    progressFraction,
    openedBackup,
    shareBackup: () => startOperation('backUp', shareBackup),
    openBackup: () => startOperation('open', openBackup),
    restoreBackup: backup =>
      startOperation('restore', () => restoreBackup(backup)),
    // A running restore cannot be cancelled, so its sheet stays open.
    closeBackup: () => activeOperation === null && setOpenedBackup(null),
  };
};
