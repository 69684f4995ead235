import type { KeyValueStorage } from '@/types/services';
import { createTaskQueue } from '@/utils/taskQueue';

import {
  decodeRecord,
  encodeRecord,
  type ReadResult,
  type RecordFormat,
} from './recordFormat';

/**
 * `setMany` is atomic but cannot remove keys, so a removal is committed as this
 * value and the key is deleted afterwards.
 */
const TOMBSTONE = '';

/** An unreadable record is copied under this prefix before it is overwritten. */
const UNREADABLE_KEY_PREFIX = 'unreadable/';

export type RecordReader = {
  read<Value>(
    format: RecordFormat<Value>,
    key: string,
  ): Promise<ReadResult<Value>>;
  /** Results are in the order of `keys`. */
  readMany<Value>(
    format: RecordFormat<Value>,
    keys: string[],
  ): Promise<ReadResult<Value>[]>;
  /** A listed key can still read as `missing`. */
  listKeys(prefix: string): Promise<string[]>;
};

/** Reads see the transaction's own writes. */
export type Transaction = RecordReader & {
  write<Value>(format: RecordFormat<Value>, key: string, value: Value): void;
  remove(key: string): void;
};

export type RecordStore = RecordReader & {
  /**
   * Runs `operation` after all earlier transactions, then commits its writes
   * and removals atomically. Nothing is stored if it or the commit rejects.
   */
  runTransaction<Result>(
    operation: (transaction: Transaction) => Result | Promise<Result>,
  ): Promise<Result>;
};

export const createRecordStore = (storage: KeyValueStorage): RecordStore => {
  const enqueue = createTaskQueue();
  const unreadableTexts = new Map<string, string>();

  const createReader = (pendingTexts: Map<string, string>): RecordReader => {
    const readMany: RecordReader['readMany'] = async (format, keys) => {
      const storedTexts = keys.length > 0 ? await storage.getMany(keys) : {};
      return keys.map(key => {
        const text = pendingTexts.get(key) ?? storedTexts[key] ?? TOMBSTONE;
        if (text === TOMBSTONE) {
          return { status: 'missing' };
        }
        const result = decodeRecord(format, text);
        if (result.status === 'unreadable') {
          unreadableTexts.set(key, text);
        }
        return result;
      });
    };
    return {
      readMany,
      read: async (format, key) => (await readMany(format, [key]))[0],
      listKeys: async prefix => {
        const keys = new Set([
          ...(await storage.getAllKeys()),
          ...pendingTexts.keys(),
        ]);
        return [...keys].filter(key => key.startsWith(prefix));
      },
    };
  };

  const commitWrites = async (
    pendingTexts: Map<string, string>,
  ): Promise<void> => {
    const keys = [...pendingTexts.keys()];
    const entries = Object.fromEntries(pendingTexts);
    for (const key of keys) {
      const unreadableText = unreadableTexts.get(key);
      if (unreadableText !== undefined) {
        entries[UNREADABLE_KEY_PREFIX + key] = unreadableText;
      }
    }
    await storage.setMany(entries);
    keys.forEach(key => unreadableTexts.delete(key));

    const removedKeys = keys.filter(key => entries[key] === TOMBSTONE);
    if (removedKeys.length > 0) {
      // The tombstones already read as missing, so a failure loses nothing.
      await storage.removeMany(removedKeys).catch(() => undefined);
    }
  };

  return {
    ...createReader(new Map()),
    runTransaction: operation =>
      enqueue(async () => {
        const pendingTexts = new Map<string, string>();
        const result = await operation({
          ...createReader(pendingTexts),
          write: (format, key, value) => {
            pendingTexts.set(key, encodeRecord(format, value));
          },
          remove: key => {
            pendingTexts.set(key, TOMBSTONE);
          },
        });
        if (pendingTexts.size > 0) {
          await commitWrites(pendingTexts);
        }
        return result;
      }),
  };
};
