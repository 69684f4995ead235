import * as v from 'valibot';

import { sortByStartTime } from '@/domain/progress/historyTotals';
import type { Attempt } from '@/types/attempt';
import type { ActivityEntry } from '@/types/history';
import { splitIntoChunks } from '@/utils/collections';

import { activityEntrySchema, attemptSchema } from './historySchemas';
import { readRecordsByPrefix } from '../storage/readRecords';
import { getValueOr, type RecordFormat } from '../storage/recordFormat';
import type { RecordReader, Transaction } from '../storage/recordStore';

/** About 15 kB a page. */
const PAGE_SIZE = 50;

const ATTEMPT_PREFIX = 'history/attempts/';
const DETACHED_PREFIX = 'history/detached/';

const ATTEMPT_PAGE_FORMAT: RecordFormat<Attempt[]> = {
  formatVersion: 1,
  schema: v.array(attemptSchema),
};

const DETACHED_PAGE_FORMAT: RecordFormat<ActivityEntry[]> = {
  formatVersion: 1,
  schema: v.array(activityEntrySchema),
};

const getSongPrefix = (songId: string): string => `${ATTEMPT_PREFIX}${songId}/`;

const readPages = async <Item>(
  reader: RecordReader,
  format: RecordFormat<Item[]>,
  prefix: string,
): Promise<Item[]> =>
  [...(await readRecordsByPrefix(reader, format, prefix)).values()].flat();

/** In no particular order. */
export const readAllAttempts = (reader: RecordReader): Promise<Attempt[]> =>
  readPages(reader, ATTEMPT_PAGE_FORMAT, ATTEMPT_PREFIX);

/** Oldest first. */
export const readSongAttempts = async (
  reader: RecordReader,
  songId: string,
): Promise<Attempt[]> =>
  sortByStartTime(
    await readPages(reader, ATTEMPT_PAGE_FORMAT, getSongPrefix(songId)),
  );

/**
 * Appends to the pages of `songId`. `storedCount`, the number of attempts that
 * it has, locates the first page with room. Unreadable pages are skipped.
 */
export const appendAttempts = async (
  transaction: Transaction,
  songId: string,
  storedCount: number,
  attempts: Attempt[],
): Promise<void> => {
  let appendedCount = 0;
  for (
    let pageIndex = Math.floor(storedCount / PAGE_SIZE);
    appendedCount < attempts.length;
    pageIndex += 1
  ) {
    const key = getSongPrefix(songId) + pageIndex;
    const result = await transaction.read(ATTEMPT_PAGE_FORMAT, key);
    const page = getValueOr(result, []);
    if (result.status !== 'unreadable' && page.length < PAGE_SIZE) {
      const added = attempts.slice(
        appendedCount,
        appendedCount + PAGE_SIZE - page.length,
      );
      transaction.write(ATTEMPT_PAGE_FORMAT, key, [...page, ...added]);
      appendedCount += added.length;
    }
  }
};

/**
 * A detached entry is what remains of a deleted song's attempt. Its id lets a
 * restore count the attempt once. The result can repeat an id, or share one
 * with a stored attempt if the song was restored.
 */
export const readDetachedEntries = (
  reader: RecordReader,
): Promise<ActivityEntry[]> =>
  readPages(reader, DETACHED_PAGE_FORMAT, DETACHED_PREFIX);

export const appendDetachedEntries = async (
  transaction: Transaction,
  entries: ActivityEntry[],
): Promise<void> => {
  const pageCount = (await transaction.listKeys(DETACHED_PREFIX)).length;
  splitIntoChunks(entries, PAGE_SIZE).forEach((page, index) =>
    transaction.write(
      DETACHED_PAGE_FORMAT,
      DETACHED_PREFIX + (pageCount + index),
      page.map(({ id, localDate, scorePct, durationSec }) => ({
        id,
        localDate,
        scorePct,
        durationSec,
      })),
    ),
  );
};

/** Replaces the attempts of `songId` with detached entries. */
export const detachSongAttempts = async (
  transaction: Transaction,
  songId: string,
): Promise<void> => {
  const pages = await readRecordsByPrefix(
    transaction,
    ATTEMPT_PAGE_FORMAT,
    getSongPrefix(songId),
  );
  pages.forEach((_page, key) => transaction.remove(key));
  await appendDetachedEntries(transaction, [...pages.values()].flat());
};
