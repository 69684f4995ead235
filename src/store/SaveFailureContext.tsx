import {
  createContext,
  useCallback,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { useRequiredContext } from './useRequiredContext';

type SaveOperation = () => Promise<unknown>;

/** Runs `save`. A rejection shows the save-failure banner, which can run it again. */
type RunSave = (save: SaveOperation) => Promise<void>;

type SaveFailures = {
  hasFailedSaves: boolean;
  retryFailedSaves: () => void;
};

const RunSaveContext = createContext<RunSave | null>(null);
const SaveFailuresContext = createContext<SaveFailures | null>(null);

export const SaveFailureProvider = ({
  children,
}: PropsWithChildren): ReactNode => {
  const [failedSaves, setFailedSaves] = useState<SaveOperation[]>([]);

  const runSave = useCallback<RunSave>(async save => {
    try {
      await save();
    } catch {
      setFailedSaves(saves => [...saves, save]);
    }
  }, []);

  const failures = useMemo(
    () => ({
      hasFailedSaves: failedSaves.length > 0,
      retryFailedSaves: () => {
        setFailedSaves(saves =>
          saves.filter(save => !failedSaves.includes(save)),
        );
        failedSaves.forEach(runSave);
      },
    }),
    [failedSaves, runSave],
  );

  return (
    <RunSaveContext value={runSave}>
      <SaveFailuresContext value={failures}>{children}</SaveFailuresContext>
    </RunSaveContext>
  );
};

export const useRetryableSave = (): RunSave =>
  useRequiredContext(RunSaveContext, 'SaveFailureProvider');

export const useSaveFailures = (): SaveFailures =>
  useRequiredContext(SaveFailuresContext, 'SaveFailureProvider');
