import moment from 'moment';

import { FREE_SONG_IDS } from '@/catalog/catalog';
import { getLocalDate } from '@/domain/progress/localDate';
import {
  addNoteOutcomes,
  NO_NOTE_ACCURACY,
} from '@/domain/progress/noteAccuracy';
import { mergeHistoryArchive } from '@/services/history/historyArchive';
import { readHistorySummary } from '@/services/history/historyRepository';
import { createRecordStore } from '@/services/storage/recordStore';
import type { Attempt, NoteOutcome } from '@/types/attempt';
import type { KeyValueStorage } from '@/types/services';
import { clamp } from '@/utils/clamp';

const NOTE_COUNT = 29;
const BEAT_COUNT = 32;
/** Attempts on successive days, counting back from today; 0 is a day off. */
const SHORT_SCHEDULE = [4, 6, 3, 7, 5, 0, 4, 8, 5, 0, 0, 6, 3, 5];
/** A long history has this many times more attempts a day. */
const MAX_SCHEDULE_FACTOR = 3;
const ATTEMPTS_PER_SCHEDULE_STEP = 1000;
const D_MAJOR_MIDIS = [62, 64, 66, 67, 69, 71, 73, 74, 73, 71, 69, 67, 66, 64];
/** A written MIDI number is missed once in this many plays. */
const MISS_PERIODS: Record<number, number> = { 62: 2, 66: 5, 73: 3 };

/** Deterministic, from 0 to 1. */
const getNoise = (seed: number): number =>
  Math.abs(Math.sin(seed * 12.9898) * 43758.5453) % 1;

/** Oldest first. The last one is a minute before `now`. */
const listStartTimes = (attemptCount: number, now: Date): Date[] => {
  const factor = Math.min(
    Math.ceil(attemptCount / ATTEMPTS_PER_SCHEDULE_STEP),
    MAX_SCHEDULE_FACTOR,
  );
  const times: Date[] = [];
  for (let daysAgo = 0; times.length < attemptCount; daysAgo += 1) {
    const endMs = moment(now).subtract(daysAgo, 'days').valueOf();
    const dayCount = SHORT_SCHEDULE[daysAgo % SHORT_SCHEDULE.length] * factor;
    for (let minutesAgo = 1; minutesAgo <= dayCount; minutesAgo += 1) {
      times.push(new Date(endMs - minutesAgo * 60_000));
    }
  }
  return times.slice(0, attemptCount).reverse();
};

/** A player who improves, and who plays the first of `songIds` most and last. */
const createSampleAttempts = (
  attemptCount: number,
  now: Date,
  songIds: readonly string[],
): Attempt[] =>
  listStartTimes(attemptCount, now).map((startTime, index) => {
    const progress = (index + 1) / attemptCount;
    const skill = 0.5 + 0.46 * Math.sqrt(progress);
    const notesCorrect = clamp(
      Math.round(NOTE_COUNT * (skill + 0.2 * (getNoise(index) - 0.4))),
      0,
      NOTE_COUNT,
    );
    const tempoBpm = 70 + 5 * Math.round(progress * 6);
    const laterCount = attemptCount - 1 - index;
    return {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      songId:
        songIds[
          laterCount % 5 === 0
            ? 0
            : Math.floor(getNoise(index + 0.5) * songIds.length)
        ],
      startedAt: startTime.toISOString(),
      localDate: getLocalDate(startTime),
      tempoBpm,
      transpose: 0,
      firstMeasureIndex: 0,
      lastMeasureIndex: 7,
      notesTotal: NOTE_COUNT,
      notesCorrect,
      scorePct: (notesCorrect / NOTE_COUNT) * 100,
      clean: notesCorrect === NOTE_COUNT,
      durationSec: Math.round((BEAT_COUNT * 60) / tempoBpm),
    };
  });

const createSampleOutcomes = (passCount: number): NoteOutcome[] =>
  Array.from({ length: passCount }, (_, passIndex) =>
    D_MAJOR_MIDIS.map((fromWrittenMidi, index) => {
      const toWrittenMidi = D_MAJOR_MIDIS[(index + 1) % D_MAJOR_MIDIS.length];
      const missPeriod = MISS_PERIODS[toWrittenMidi];
      const correct = !missPeriod || (passIndex + index + 1) % missPeriod > 0;
      return { fromWrittenMidi, toWrittenMidi, correct };
    }),
  ).flat();

/** Stores `attemptCount` attempts that end at `now`, unless `storage` has a history. */
export const seedSampleHistory = (
  storage: KeyValueStorage,
  attemptCount: number,
  now: Date,
  songIds: readonly string[] = FREE_SONG_IDS,
): Promise<void> =>
  createRecordStore(storage).runTransaction(async transaction => {
    const { totals } = await readHistorySummary(transaction);
    if (attemptCount > 0 && totals.attemptCount === 0) {
      await mergeHistoryArchive(transaction, {
        attempts: createSampleAttempts(attemptCount, now, songIds),
        detachedEntries: [],
        dailyActivity: {},
        noteAccuracy: addNoteOutcomes(
          NO_NOTE_ACCURACY,
          createSampleOutcomes(Math.min(attemptCount, 20)),
        ),
        unlockedBadges: {},
      });
    }
  });
