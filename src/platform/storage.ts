import { createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/types/services';
import { splitIntoChunks } from '@/utils/collections';

/** SQLite on Android 11 and older binds at most 999 variables in one query. */
const MAX_KEYS_PER_QUERY = 500;

export const createStorage = (): KeyValueStorage => {
  const storage = createAsyncStorage('trivalve');
  return {
    getMany: async keys => {
      const batches = await Promise.all(
        splitIntoChunks(keys, MAX_KEYS_PER_QUERY).map(batch =>
          storage.getMany(batch),
        ),
      );
      return Object.assign({}, ...batches);
    },
    setMany: entries => storage.setMany(entries),
    removeMany: async keys => {
      await Promise.all(
        splitIntoChunks(keys, MAX_KEYS_PER_QUERY).map(batch =>
          storage.removeMany(batch),
        ),
      );
    },
    getAllKeys: () => storage.getAllKeys(),
  };
};
