import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { SongFile } from '@/domain/songFile/songFile';
import {
  describeCompletedImport,
  describeRefusedImport,
} from '@/services/library/describeImport';
import { readSongFile } from '@/services/library/readSongFile';
import { storeSongFile } from '@/services/library/songImport';
import { useServices } from '@/store/ServicesContext';
import { useShowToast } from '@/store/ToastContext';
import type { FileHandle } from '@/types/files';
import { createTaskQueue } from '@/utils/taskQueue';

import { useAccess } from './useAccess';
import { useLibraryEdit } from './useLibraryEdit';
import { useOpenLibrary } from './useOpenLibrary';

export type ImportProgress = {
  stage: 'reading' | 'checking' | 'saving';
  /** 0 to 1. */
  fraction: number;
  /** Absent once the songs are being stored. */
  cancel?: () => void;
};

type SongImport = {
  /** `null` while no import runs. */
  progress: ImportProgress | null;
  /** The caller has checked the tier. Files are imported one at a time. */
  importFile: (file: FileHandle, openLibraryId: string | null) => void;
  /** Opens the document picker, or the Paywall on the free tier. */
  pickAndImport: (openLibraryId: string | null) => void;
};

/** Imports song and library files, reports the outcome and opens their library. */
export const useSongImport = (): SongImport => {
  const { t } = useTranslation('library');
  const services = useServices();
  const { runWithAccess } = useAccess();
  const { runEdit } = useLibraryEdit();
  const showToast = useShowToast();
  const openLibrary = useOpenLibrary();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [enqueue] = useState(createTaskQueue);

  const showReadFailure = (): void =>
    showToast({
      message: t('import.unreadable'),
      detail: t('import.unreadableDetail'),
      isError: true,
    });

  const storeFile = (
    songFile: SongFile,
    openLibraryId: string | null,
  ): Promise<void> => {
    setProgress({ stage: 'saving', fraction: 1 });
    const importedLibraryName = t('importedLibraryName');
    return runEdit(
      context =>
        storeSongFile(context, songFile, {
          openLibraryId,
          importedLibraryName,
        }),
      outcome => {
        showToast(describeCompletedImport(t, songFile, outcome));
        openLibrary(outcome.library.id);
      },
    );
  };

  const runImport = async (
    file: FileHandle,
    openLibraryId: string | null,
  ): Promise<void> => {
    let isCancelled = false;
    const cancel = (): void => {
      isCancelled = true;
      setProgress(null);
    };
    setProgress({ stage: 'reading', fraction: 0, cancel });
    const result = await readSongFile(services, file, {
      onProgress: fraction =>
        setProgress({ stage: 'checking', fraction, cancel }),
      isCancelled: () => isCancelled,
    });
    if (result && 'problem' in result) {
      showToast({ ...describeRefusedImport(t, result.problem), isError: true });
    } else if (result) {
      await storeFile(result.file, openLibraryId);
    }
  };

  const importFile: SongImport['importFile'] = (file, openLibraryId) => {
    enqueue(() =>
      runImport(file, openLibraryId)
        .catch(showReadFailure)
        .finally(() => setProgress(null)),
    );
  };

  const pickAndImport: SongImport['pickAndImport'] = openLibraryId =>
    runWithAccess('importFile', () => {
      services.files
        .pickFile()
        .then(file => file && importFile(file, openLibraryId), showReadFailure);
    });

  return { progress, importFile, pickAndImport };
};
