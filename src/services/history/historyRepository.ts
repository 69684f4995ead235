import * as v from 'valibot';

import { FREE_SONG_IDS } from '@/catalog/catalog';
import {
  BADGE_IDS,
  computeBadgeMetrics,
  unlockEarnedBadges,
  type BadgeId,
} from '@/domain/progress/badges';
import { addActivityEntries } from '@/domain/progress/dailyActivity';
import {
  addToHistoryTotals,
  computeHistoryTotals,
} from '@/domain/progress/historyTotals';
import { getLocalMonth } from '@/domain/progress/localDate';
import {
  addNoteOutcomes,
  NO_NOTE_ACCURACY,
} from '@/domain/progress/noteAccuracy';
import { isNewBestScore } from '@/domain/progress/songTotals';
import type { Attempt, NoteOutcome } from '@/types/attempt';
import type {
  HistoryTotals,
  NoteAccuracy,
  UnlockedBadges,
} from '@/types/history';

import {
  readActivityLog,
  readDailyActivity,
  writeDailyActivity,
} from './activityRepository';
import {
  appendAttempts,
  detachSongAttempts,
  readSongAttempts,
} from './attemptRepository';
import {
  attemptSchema,
  historyTotalsSchema,
  noteAccuracySchema,
  unlockedBadgesSchema,
} from './historySchemas';
import { getValueOr } from '../storage/recordFormat';
import type { RecordReader, Transaction } from '../storage/recordStore';

const TOTALS_KEY = 'history/totals';
const NOTE_ACCURACY_KEY = 'history/noteAccuracy';
const BADGES_KEY = 'history/badges';

const TOTALS_FORMAT = { formatVersion: 1, schema: historyTotalsSchema };
const NOTE_ACCURACY_FORMAT = { formatVersion: 1, schema: noteAccuracySchema };
const BADGES_FORMAT = { formatVersion: 1, schema: unlockedBadgesSchema };

/** The part of the history that stays in memory. */
export type HistorySummary = {
  totals: HistoryTotals;
  noteAccuracy: NoteAccuracy;
  unlockedBadges: UnlockedBadges;
};

export type AttemptRewards = {
  isNewBest: boolean;
  unlockedBadgeIds: BadgeId[];
};

/** Unlocks the badges that `summary.totals` has earned, as of its latest attempt. */
export const awardBadges = (summary: HistorySummary): HistorySummary => {
  const { totals, unlockedBadges } = summary;
  return totals.latestAttempt
    ? {
        ...summary,
        unlockedBadges: unlockEarnedBadges(
          unlockedBadges,
          computeBadgeMetrics(totals, FREE_SONG_IDS),
          totals.latestAttempt.startedAt,
        ),
      }
    : summary;
};

const readTotals = async (reader: RecordReader): Promise<HistoryTotals> => {
  const result = await reader.read(TOTALS_FORMAT, TOTALS_KEY);
  if (result.status === 'found') {
    return result.value;
  }
  const { attempts, dailyActivity } = await readActivityLog(reader);
  return computeHistoryTotals(attempts, dailyActivity);
};

/** Unreadable totals and badges are rebuilt from the attempts, and stored by the next write. */
export const readHistorySummary = async (
  reader: RecordReader,
): Promise<HistorySummary> => {
  const [totals, noteAccuracy, badges] = await Promise.all([
    readTotals(reader),
    reader.read(NOTE_ACCURACY_FORMAT, NOTE_ACCURACY_KEY),
    reader.read(BADGES_FORMAT, BADGES_KEY),
  ]);
  return awardBadges({
    totals,
    noteAccuracy: getValueOr(noteAccuracy, NO_NOTE_ACCURACY),
    unlockedBadges: getValueOr(badges, {}),
  });
};

export const writeHistorySummary = (
  transaction: Transaction,
  { totals, noteAccuracy, unlockedBadges }: HistorySummary,
): void => {
  transaction.write(TOTALS_FORMAT, TOTALS_KEY, totals);
  transaction.write(NOTE_ACCURACY_FORMAT, NOTE_ACCURACY_KEY, noteAccuracy);
  transaction.write(BADGES_FORMAT, BADGES_KEY, unlockedBadges);
};

/** Stores `attempt` with everything derived from it. A repeated id changes nothing. */
export const saveAttempt = async (
  transaction: Transaction,
  attempt: Attempt,
  noteOutcomes: readonly NoteOutcome[],
): Promise<{ summary: HistorySummary; rewards: AttemptRewards }> => {
  // An invalid attempt would make its whole page unreadable.
  v.assert(attemptSchema, attempt);
  const earlier = await readHistorySummary(transaction);
  if (earlier.totals.recentAttemptIds.includes(attempt.id)) {
    return {
      summary: earlier,
      rewards: { isNewBest: false, unlockedBadgeIds: [] },
    };
  }

  const monthActivity = await readDailyActivity(transaction, [
    getLocalMonth(attempt.localDate),
  ]);
  writeDailyActivity(transaction, addActivityEntries(monthActivity, [attempt]));

  const songTotals = earlier.totals.songs[attempt.songId];
  await appendAttempts(
    transaction,
    attempt.songId,
    songTotals?.attemptCount ?? 0,
    [attempt],
  );

  const summary = awardBadges({
    totals: addToHistoryTotals(earlier.totals, attempt),
    noteAccuracy: addNoteOutcomes(earlier.noteAccuracy, noteOutcomes),
    unlockedBadges: earlier.unlockedBadges,
  });
  writeHistorySummary(transaction, summary);
  return {
    summary,
    rewards: {
      isNewBest: isNewBestScore(songTotals, attempt.scorePct),
      unlockedBadgeIds: BADGE_IDS.filter(
        id => id in summary.unlockedBadges && !(id in earlier.unlockedBadges),
      ),
    },
  };
};

export const saveNoteOutcomes = async (
  transaction: Transaction,
  noteOutcomes: readonly NoteOutcome[],
): Promise<HistorySummary> => {
  const earlier = await readHistorySummary(transaction);
  const summary = {
    ...earlier,
    noteAccuracy: addNoteOutcomes(earlier.noteAccuracy, noteOutcomes),
  };
  writeHistorySummary(transaction, summary);
  return summary;
};

const findLatestAttempt = async (
  reader: RecordReader,
  songs: HistoryTotals['songs'],
): Promise<Attempt | null> => {
  const [latestSongId] = Object.keys(songs).sort(
    (leftId, rightId) =>
      Date.parse(songs[rightId].lastStartedAt) -
      Date.parse(songs[leftId].lastStartedAt),
  );
  return latestSongId === undefined
    ? null
    : ((await readSongAttempts(reader, latestSongId)).pop() ?? null);
};

/** Removes the songs' attempts and stats. Daily activity, streaks and badges stay. */
export const removeSongHistory = async (
  transaction: Transaction,
  songIds: readonly string[],
): Promise<void> => {
  const summary = await readHistorySummary(transaction);
  const songs = { ...summary.totals.songs };
  for (const songId of songIds.filter(id => id in songs)) {
    await detachSongAttempts(transaction, songId);
    delete songs[songId];
  }
  const latestAttempt = await findLatestAttempt(transaction, songs);
  writeHistorySummary(transaction, {
    ...summary,
    totals: { ...summary.totals, songs, latestAttempt },
  });
};
