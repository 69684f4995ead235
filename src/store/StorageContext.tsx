import {
  createContext,
  useEffect,
  useMemo,
  useReducer,
  useState,
  type Dispatch,
  type PropsWithChildren,
  type ReactNode,
  type SetStateAction,
} from 'react';

import {
  createRecordStore,
  type RecordStore,
} from '@/services/storage/recordStore';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';

type StorageValue = {
  recordStore: RecordStore;
  revision: number;
  /** Makes every `useStoredState` read storage again, as after restoring a backup. */
  reloadStoredState: () => void;
};

const StorageContext = createContext<StorageValue | null>(null);

export const StorageProvider = ({ children }: PropsWithChildren): ReactNode => {
  const { storage } = useServices();
  const recordStore = useMemo(() => createRecordStore(storage), [storage]);
  const [revision, reloadStoredState] = useReducer(
    (count: number) => count + 1,
    0,
  );
  const value = useMemo(
    () => ({ recordStore, revision, reloadStoredState }),
    [recordStore, revision],
  );
  return <StorageContext value={value}>{children}</StorageContext>;
};

export const useStorage = (): StorageValue =>
  useRequiredContext(StorageContext, 'StorageProvider');

/**
 * State that is `undefined` until `load` resolves. `load` must have a stable
 * identity. A rejection is thrown to the error boundary, which offers a retry.
 */
export const useStoredState = <State,>(
  load: (recordStore: RecordStore) => Promise<State>,
): [State | undefined, Dispatch<SetStateAction<State | undefined>>] => {
  const { recordStore, revision } = useStorage();
  const [state, setState] = useState<State>();
  const [loadError, setLoadError] = useState<Error | null>(null);

  useEffect(() => {
    let isCurrent = true;
    load(recordStore).then(
      loadedState => isCurrent && setState(loadedState),
      (cause: unknown) =>
        isCurrent &&
        setLoadError(
          Object.assign(new Error('Reading stored state failed'), { cause }),
        ),
    );
    return () => {
      isCurrent = false;
    };
  }, [load, recordStore, revision]);

  if (loadError) {
    throw loadError;
  }
  return [state, setState];
};
