import * as v from 'valibot';

import {
  MAX_MEASURE_COUNT,
  MAX_TEMPO_BPM,
  MAX_TRANSPOSE,
  MAX_WRITTEN_MIDI,
  MIN_TEMPO_BPM,
  MIN_TRANSPOSE,
  MIN_WRITTEN_MIDI,
} from '@/domain/limits';
import { getDayNumber } from '@/domain/progress/localDate';
import type { Attempt } from '@/types/attempt';
import type {
  ActivityEntry,
  DailyActivity,
  HistoryTotals,
  NoteAccuracy,
  UnlockedBadges,
} from '@/types/history';

import { createIntegerSchema } from '../storage/schemas';

type Schema<Value> = v.GenericSchema<unknown, Value>;

/** An id is used as a segment of a storage key and as an object key. */
export const idSchema: v.GenericSchema<string> = v.pipe(
  v.string(),
  v.regex(/^[\w-]{1,200}$/),
  v.check(id => !(id in Object.prototype)),
);

export const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const localDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check(localDate => Number.isInteger(getDayNumber(localDate))),
);
const countSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);
const amountSchema = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(Number.MAX_SAFE_INTEGER),
);
const percentSchema = v.pipe(v.number(), v.minValue(0), v.maxValue(100));
export const tempoSchema = createIntegerSchema(MIN_TEMPO_BPM, MAX_TEMPO_BPM);
const measureIndexSchema = createIntegerSchema(0, MAX_MEASURE_COUNT);

const activityEntryFields = {
  id: idSchema,
  localDate: localDateSchema,
  scorePct: percentSchema,
  durationSec: amountSchema,
};

export const activityEntrySchema: Schema<ActivityEntry> =
  v.object(activityEntryFields);

export const attemptSchema: Schema<Attempt> = v.object({
  ...activityEntryFields,
  songId: idSchema,
  startedAt: timestampSchema,
  tempoBpm: tempoSchema,
  transpose: createIntegerSchema(MIN_TRANSPOSE, MAX_TRANSPOSE),
  firstMeasureIndex: measureIndexSchema,
  lastMeasureIndex: measureIndexSchema,
  notesTotal: countSchema,
  notesCorrect: countSchema,
  clean: v.boolean(),
});

export const dailyActivitySchema: Schema<DailyActivity> = v.record(
  localDateSchema,
  v.object({
    attemptCount: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
    durationSec: amountSchema,
    scoreSumPct: amountSchema,
  }),
);

export const historyTotalsSchema: Schema<HistoryTotals> = v.object({
  songs: v.record(
    idSchema,
    v.object({
      attemptCount: countSchema,
      scoreSumPct: amountSchema,
      bestPct: percentSchema,
      bestUntransposedPct: percentSchema,
      cleanRunCount: countSchema,
      fastestCleanTempoBpm: v.nullable(tempoSchema),
      cleanTransposes: v.array(countSchema),
      lastStartedAt: timestampSchema,
    }),
  ),
  latestAttempt: v.nullable(attemptSchema),
  recentAttemptIds: v.array(v.string()),
  attemptCount: countSchema,
  durationSec: amountSchema,
  streaks: v.object({
    recent: v.array(v.object({ firstDay: v.number(), lastDay: v.number() })),
    longestDays: countSchema,
  }),
});

const createPitchKeySchema = (pattern: RegExp): v.GenericSchema<string> =>
  v.pipe(
    v.string(),
    v.regex(pattern),
    v.check(key =>
      key
        .split('>')
        .map(Number)
        .every(midi => midi >= MIN_WRITTEN_MIDI && midi <= MAX_WRITTEN_MIDI),
    ),
  );

const estimateSchema = v.object({
  accuracy: v.pipe(v.number(), v.minValue(0), v.maxValue(1)),
  playCount: countSchema,
});

export const noteAccuracySchema: Schema<NoteAccuracy> = v.object({
  notes: v.record(createPitchKeySchema(/^\d\d$/), estimateSchema),
  transitions: v.record(createPitchKeySchema(/^\d\d>\d\d$/), estimateSchema),
});

export const unlockedBadgesSchema: Schema<UnlockedBadges> = v.record(
  idSchema,
  timestampSchema,
);
