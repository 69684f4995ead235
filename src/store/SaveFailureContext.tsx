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

/**
 * Runs `save`. A rejection shows the save-failure banner, which can run it again.
 * Saves that each write the whole of one value share a `valueKey`, so that a
 * later one supersedes an earlier one that failed.
 */
type RunSave = (save: SaveOperation, valueKey?: string) => Promise<void>;

type FailedSave = { save: SaveOperation; valueKey: string | undefined };

type SaveFailures = {
  hasFailedSaves: boolean;
  retryFailedSaves: () => void;
};

const RunSaveContext = createContext<RunSave | null>(null);
const SaveFailuresContext = createContext<SaveFailures | null>(null);

/** Returns `saves` itself when none is removed, so that nothing re-renders. */
const removeSuperseded = (
  saves: FailedSave[],
  valueKey: string | undefined,
): FailedSave[] => {
  const remainingSaves = saves.filter(
    save => valueKey === undefined || save.valueKey !== valueKey,
  );
  return remainingSaves.length < saves.length ? remainingSaves : saves;
};

export const SaveFailureProvider = ({
  children,
}: PropsWithChildren): ReactNode => {
  const [failedSaves, setFailedSaves] = useState<FailedSave[]>([]);

  const runSave = useCallback<RunSave>(async (save, valueKey) => {
    try {
      await save();
      setFailedSaves(saves => removeSuperseded(saves, valueKey));
    } catch {
      setFailedSaves(saves => [
        ...removeSuperseded(saves, valueKey),
        { save, valueKey },
      ]);
    }
  }, []);

  const failures = useMemo(
    () => ({
      hasFailedSaves: failedSaves.length > 0,
      retryFailedSaves: () => {
        setFailedSaves(saves =>
          saves.filter(save => !failedSaves.includes(save)),
        );
        failedSaves.forEach(({ save, valueKey }) => runSave(save, valueKey));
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
