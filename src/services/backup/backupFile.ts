import * as v from 'valibot';

import { countUtf8Bytes } from '@/domain/songFile/songFile';
import type { Attempt } from '@/types/attempt';
import type { Settings } from '@/types/settings';
import { splitIntoChunks } from '@/utils/collections';
import { yieldToUi } from '@/utils/yieldToUi';

import type { HistoryArchive } from '../history/historyArchive';
import {
  activityEntrySchema,
  attemptSchema,
  dailyActivitySchema,
  idSchema,
  noteAccuracySchema,
  tempoSchema,
  timestampSchema,
  unlockedBadgesSchema,
} from '../history/historySchemas';
import { userContentSchema, type UserContent } from '../library/libraryBackup';
import { settingsSchema } from '../settingsRepository';
import { createIntegerSchema } from '../storage/schemas';

export const BACKUP_SIZE_LIMIT_MB = 20;
export const BACKUP_SIZE_LIMIT_BYTES = BACKUP_SIZE_LIMIT_MB * 1024 * 1024;

const BACKUP_KIND = 'trivalve-backup';
const BACKUP_FORMAT_VERSION = 1;

/** Items that are processed between two yields to the UI. */
const ATTEMPT_CHUNK_SIZE = 500;
const SONG_CHUNK_SIZE = 5;

/** An attempt is an array of these fields, which halves the size of the file. */
const ATTEMPT_COLUMNS = [
  'id',
  'songId',
  'startedAt',
  'localDate',
  'tempoBpm',
  'transpose',
  'firstMeasureIndex',
  'lastMeasureIndex',
  'notesTotal',
  'notesCorrect',
  'scorePct',
  'clean',
  'durationSec',
] as const satisfies (keyof Attempt)[];

/** Everything that the user has. It never includes the entitlement. */
export type Backup = {
  createdAt: string;
  settings: Settings;
  /** Keyed by song id. */
  temposBpm: Record<string, number>;
  content: UserContent;
  history: HistoryArchive;
};

export type BackupProblem =
  | 'tooLarge'
  | 'notUtf8'
  | 'notJson'
  | 'notBackup'
  | 'newerVersion'
  | 'damagedSongs'
  | 'damagedHistory'
  | 'damaged';

type BackupParseResult = { backup: Backup } | { problem: BackupProblem };

/** `trim` also removes a byte-order mark. */
const jsonSchema = v.pipe(v.string(), v.trim(), v.parseJson());

const headerSchema = v.object({
  kind: v.literal(BACKUP_KIND),
  formatVersion: createIntegerSchema(1, Number.MAX_SAFE_INTEGER),
});

const uncheckedArraySchema = v.array(v.unknown());

/** The long arrays are validated afterwards, in chunks. */
const bodySchema = v.object({
  createdAt: timestampSchema,
  settings: settingsSchema,
  temposBpm: v.record(idSchema, tempoSchema),
  content: v.object({ libraries: v.unknown(), songs: uncheckedArraySchema }),
  history: v.object({
    attempts: uncheckedArraySchema,
    detachedEntries: uncheckedArraySchema,
    dailyActivity: dailyActivitySchema,
    noteAccuracy: noteAccuracySchema,
    unlockedBadges: unlockedBadgesSchema,
  }),
});

const attemptRowSchema = v.pipe(
  uncheckedArraySchema,
  v.transform((row): unknown =>
    Object.fromEntries(
      ATTEMPT_COLUMNS.map((column, index) => [column, row[index]]),
    ),
  ),
  attemptSchema,
);

/** `null` if any of `values` is invalid. */
const parseInChunks = async <Item>(
  itemSchema: v.GenericSchema<unknown, Item>,
  values: unknown[],
  chunkSize: number,
  onProgress?: (fraction: number) => void,
): Promise<Item[] | null> => {
  const items: Item[] = [];
  for (const chunk of splitIntoChunks(values, chunkSize)) {
    await yieldToUi();
    const result = v.safeParse(v.array(itemSchema), chunk);
    if (!result.success) {
      return null;
    }
    items.push(...result.output);
    onProgress?.(items.length / values.length);
  }
  return items;
};

const parseContent = async ({
  libraries,
  songs,
}: v.InferOutput<
  typeof bodySchema
>['content']): Promise<UserContent | null> => {
  const withoutSongs = v.safeParse(userContentSchema, { libraries, songs: [] });
  // A song is valid only together with the library that it belongs to.
  const songSchema = v.pipe(
    v.unknown(),
    v.transform((song): unknown => ({ libraries, songs: [song] })),
    userContentSchema,
    v.transform(content => content.songs[0]),
    v.check(song => v.is(idSchema, song.id)),
  );
  const parsedSongs = await parseInChunks(songSchema, songs, SONG_CHUNK_SIZE);
  return withoutSongs.success && parsedSongs
    ? { libraries: withoutSongs.output.libraries, songs: parsedSongs }
    : null;
};

/**
 * One invalid value refuses the whole file. `onProgress` receives the fraction
 * of the attempts that are validated.
 */
export const parseBackup = async (
  text: string,
  onProgress?: (fraction: number) => void,
): Promise<BackupParseResult> => {
  const json = v.safeParse(jsonSchema, text);
  if (!json.success) {
    return { problem: 'notJson' };
  }
  const header = v.safeParse(headerSchema, json.output);
  if (!header.success) {
    return { problem: 'notBackup' };
  }
  if (header.output.formatVersion > BACKUP_FORMAT_VERSION) {
    return { problem: 'newerVersion' };
  }
  const body = v.safeParse(bodySchema, json.output);
  if (!body.success) {
    const isInHistory = body.issues[0].path?.[0].key === 'history';
    return { problem: isInHistory ? 'damagedHistory' : 'damaged' };
  }

  const content = await parseContent(body.output.content);
  if (!content) {
    return { problem: 'damagedSongs' };
  }
  const { history } = body.output;
  const attempts = await parseInChunks(
    attemptRowSchema,
    history.attempts,
    ATTEMPT_CHUNK_SIZE,
    onProgress,
  );
  const detachedEntries = await parseInChunks(
    activityEntrySchema,
    history.detachedEntries,
    ATTEMPT_CHUNK_SIZE,
  );
  if (!attempts || !detachedEntries) {
    return { problem: 'damagedHistory' };
  }
  return {
    backup: {
      ...body.output,
      content,
      history: { ...history, attempts, detachedEntries },
    },
  };
};

const convertToRows = async (attempts: Attempt[]): Promise<unknown[][]> => {
  const rows: unknown[][] = [];
  for (const chunk of splitIntoChunks(attempts, ATTEMPT_CHUNK_SIZE)) {
    rows.push(
      ...chunk.map(attempt => ATTEMPT_COLUMNS.map(column => attempt[column])),
    );
    await yieldToUi();
  }
  return rows;
};

/**
 * Returns the problem instead of the text of a file that Restore would refuse.
 * `onProgress` follows that check.
 */
export const serializeBackup = async (
  backup: Backup,
  onProgress?: (fraction: number) => void,
): Promise<{ text: string } | { problem: BackupProblem }> => {
  const attemptRows = await convertToRows(backup.history.attempts);
  const text = JSON.stringify({
    kind: BACKUP_KIND,
    formatVersion: BACKUP_FORMAT_VERSION,
    ...backup,
    history: { ...backup.history, attempts: attemptRows },
  });
  await yieldToUi();
  if (countUtf8Bytes(text) >= BACKUP_SIZE_LIMIT_BYTES) {
    return { problem: 'tooLarge' };
  }
  await yieldToUi();
  const result = await parseBackup(text, onProgress);
  return 'problem' in result ? result : { text };
};
