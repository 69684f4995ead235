import { useEffect, useReducer, useState } from 'react';
import { useIsFocused } from '@react-navigation/native';

import type { RecordReader } from '@/services/storage/recordStore';
import { useHistory } from '@/store/HistoryContext';
import { useStorage } from '@/store/StorageContext';

type HistoryQuery<Value> =
  | { status: 'loading' }
  | { status: 'error'; retry: () => void }
  | { status: 'loaded'; value: Value };

/**
 * Runs `read` while the screen is focused, and again when the history changes.
 * The earlier value stays until the next arrives. `read` must be memoized.
 */
export const useHistoryQuery = <Value>(
  read: (reader: RecordReader) => Promise<Value>,
): HistoryQuery<Value> => {
  const { recordStore } = useStorage();
  const { totals } = useHistory();
  const isFocused = useIsFocused();
  const [query, setQuery] = useState<HistoryQuery<Value>>({
    status: 'loading',
  });
  const [retryCount, retry] = useReducer((count: number) => count + 1, 0);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    let isCurrent = true;
    read(recordStore).then(
      value => isCurrent && setQuery({ status: 'loaded', value }),
      () => isCurrent && setQuery({ status: 'error', retry }),
    );
    return () => {
      isCurrent = false;
    };
  }, [isFocused, read, recordStore, retryCount, totals]);

  return query;
};
