import {
  addActivityEntries,
  mergeDailyActivity,
} from '@/domain/progress/dailyActivity';
import { computeHistoryTotals } from '@/domain/progress/historyTotals';
import { mergeNoteAccuracy } from '@/domain/progress/noteAccuracy';
import type { NoteAccuracy, UnlockedBadges } from '@/types/history';
import {
  groupItems,
  listDistinctById,
  mergeRecords,
} from '@/utils/collections';

import {
  readActivityLog,
  writeDailyActivity,
  type ActivityLog,
} from './activityRepository';
import { appendAttempts, appendDetachedEntries } from './attemptRepository';
import {
  awardBadges,
  readHistorySummary,
  writeHistorySummary,
} from './historyRepository';
import type { RecordReader, Transaction } from '../storage/recordStore';

/** A whole history, without the totals that can be computed from it. */
export type HistoryArchive = ActivityLog & {
  noteAccuracy: NoteAccuracy;
  unlockedBadges: UnlockedBadges;
};

export const readHistoryArchive = async (
  reader: RecordReader,
): Promise<HistoryArchive> => {
  const { noteAccuracy, unlockedBadges } = await readHistorySummary(reader);
  return { ...(await readActivityLog(reader)), noteAccuracy, unlockedBadges };
};

/**
 * Stores the union, by attempt id, of `archive` and the stored history, and
 * recomputes the totals. Returns the number of attempts added.
 */
export const mergeHistoryArchive = async (
  transaction: Transaction,
  archive: HistoryArchive,
): Promise<number> => {
  const stored = await readHistoryArchive(transaction);

  const newAttempts = listDistinctById(archive.attempts, stored.attempts);
  const storedBySong = groupItems(stored.attempts, ({ songId }) => songId);
  const newBySong = groupItems(newAttempts, ({ songId }) => songId);
  for (const [songId, songAttempts] of newBySong) {
    const storedCount = storedBySong.get(songId)?.length ?? 0;
    await appendAttempts(transaction, songId, storedCount, songAttempts);
  }

  const attempts = [...stored.attempts, ...newAttempts];
  const knownEntries = [
    ...attempts,
    ...listDistinctById(stored.detachedEntries, newAttempts),
  ];
  const newEntries = listDistinctById(archive.detachedEntries, knownEntries);
  await appendDetachedEntries(transaction, newEntries);

  const dailyActivity = [
    stored.dailyActivity,
    archive.dailyActivity,
    addActivityEntries({}, [...knownEntries, ...newEntries]),
  ].reduce(mergeDailyActivity);
  writeDailyActivity(transaction, dailyActivity);

  writeHistorySummary(
    transaction,
    awardBadges({
      totals: computeHistoryTotals(attempts, dailyActivity),
      noteAccuracy: mergeNoteAccuracy(
        stored.noteAccuracy,
        archive.noteAccuracy,
      ),
      unlockedBadges: mergeRecords(
        stored.unlockedBadges,
        archive.unlockedBadges,
        (storedAt, archivedAt) =>
          archivedAt < storedAt ? archivedAt : storedAt,
      ),
    }),
  );
  return newAttempts.length;
};
