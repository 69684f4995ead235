import {
  addActivityEntries,
  mergeDailyActivity,
} from '@/domain/progress/dailyActivity';
import { getLocalMonth } from '@/domain/progress/localDate';
import type { Attempt } from '@/types/attempt';
import type { ActivityEntry, DailyActivity } from '@/types/history';
import { groupItems, listDistinctById } from '@/utils/collections';

import { readAllAttempts, readDetachedEntries } from './attemptRepository';
import { dailyActivitySchema } from './historySchemas';
import { readRecordsByPrefix } from '../storage/readRecords';
import { getValueOr, type RecordFormat } from '../storage/recordFormat';
import type { RecordReader, Transaction } from '../storage/recordStore';

const ACTIVITY_PREFIX = 'history/activity/';

const MONTH_FORMAT: RecordFormat<DailyActivity> = {
  formatVersion: 1,
  schema: dailyActivitySchema,
};

/** Every attempt ever made. No id appears twice. */
export type ActivityLog = {
  attempts: Attempt[];
  detachedEntries: ActivityEntry[];
  dailyActivity: DailyActivity;
};

/**
 * Reads the whole history. Days come from the attempts and from the monthly
 * records, so that either makes up for an unreadable record of the other.
 */
export const readActivityLog = async (
  reader: RecordReader,
): Promise<ActivityLog> => {
  const attempts = await readAllAttempts(reader);
  const detachedEntries = listDistinctById(
    await readDetachedEntries(reader),
    attempts,
  );
  const months = await readRecordsByPrefix(
    reader,
    MONTH_FORMAT,
    ACTIVITY_PREFIX,
  );
  return {
    attempts,
    detachedEntries,
    dailyActivity: mergeDailyActivity(
      Object.assign({}, ...months.values()),
      addActivityEntries({}, [...attempts, ...detachedEntries]),
    ),
  };
};

/** The days of `months` (`YYYY-MM`). An unreadable month is rebuilt from the attempts. */
export const readDailyActivity = async (
  reader: RecordReader,
  months: string[],
): Promise<DailyActivity> => {
  const results = await reader.readMany(
    MONTH_FORMAT,
    months.map(month => ACTIVITY_PREFIX + month),
  );
  if (results.every(result => result.status !== 'unreadable')) {
    return Object.assign({}, ...results.map(result => getValueOr(result, {})));
  }
  const { dailyActivity } = await readActivityLog(reader);
  return Object.fromEntries(
    Object.entries(dailyActivity).filter(([localDate]) =>
      months.includes(getLocalMonth(localDate)),
    ),
  );
};

/** Replaces each month in which `activity` has a day. */
export const writeDailyActivity = (
  transaction: Transaction,
  activity: DailyActivity,
): void =>
  groupItems(Object.entries(activity), ([localDate]) =>
    getLocalMonth(localDate),
  ).forEach((days, month) =>
    transaction.write(
      MONTH_FORMAT,
      ACTIVITY_PREFIX + month,
      Object.fromEntries(days),
    ),
  );
