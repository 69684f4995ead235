import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/types/services';

/** SQLite on Android 11 and older binds at most 999 variables in one query. */
const MAX_KEYS_PER_QUERY = 500;

const splitIntoBatches = (keys: string[]): string[][] =>
  Array.from(
    { length: Math.ceil(keys.length / MAX_KEYS_PER_QUERY) },
    (_, index) =>
      keys.slice(index * MAX_KEYS_PER_QUERY, (index + 1) * MAX_KEYS_PER_QUERY),
  );

export const createStorage = (): KeyValueStorage => {
  const storage = createAsyncStorage('trivalve');
  return {
    getMany: async keys => {
      const batches = await Promise.all(
        splitIntoBatches(keys).map(batch => storage.getMany(batch)),
      );
      return Object.assign({}, ...batches);
    },
    setMany: entries => storage.setMany(entries),
    removeMany: async keys => {
      await Promise.all(
        splitIntoBatches(keys).map(batch => storage.removeMany(batch)),
      );
    },
    getAllKeys: () => storage.getAllKeys(),
  };
};
