import { splitIntoChunks } from '@/utils/collections';

import type { RecordFormat } from './recordFormat';
import type { RecordReader } from './recordStore';

/** The UI runs while storage answers, so small batches keep it responsive. */
const READ_BATCH_SIZE = 10;

/** The readable records whose key starts with `prefix`, by key. */
export const readRecordsByPrefix = async <Value>(
  reader: RecordReader,
  format: RecordFormat<Value>,
  prefix: string,
): Promise<Map<string, Value>> => {
  const records = new Map<string, Value>();
  const allKeys = await reader.listKeys(prefix);
  for (const keys of splitIntoChunks(allKeys, READ_BATCH_SIZE)) {
    const results = await reader.readMany(format, keys);
    results.forEach((result, index) => {
      if (result.status === 'found') {
        records.set(keys[index], result.value);
      }
    });
  }
  return records;
};

/** A reader that reports the fraction of all stored keys that `readMany` has read. */
export const createProgressReader = async (
  reader: RecordReader,
  onProgress: (fraction: number) => void,
): Promise<RecordReader> => {
  const keyCount = (await reader.listKeys('')).length;
  let readCount = 0;
  return {
    ...reader,
    readMany: async (format, keys) => {
      const results = await reader.readMany(format, keys);
      readCount += keys.length;
      onProgress(readCount < keyCount ? readCount / keyCount : 1);
      return results;
    },
  };
};
