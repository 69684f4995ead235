import * as v from 'valibot';

import type { EditorSong } from '@/domain/editor/editorSong';
import {
  MAX_TEMPO_BPM,
  MAX_TRANSPOSE,
  MIN_TEMPO_BPM,
  MIN_TRANSPOSE,
} from '@/domain/limits';
import { METERS } from '@/domain/music/ticks';
import { normalizeChordSymbol } from '@/domain/theory/chords';
import {
  ACCIDENTALS,
  KEY_MODES,
  TIME_SIGNATURES,
  type SongSource,
} from '@/types/song';

import type { RecordFormat } from './storage/recordFormat';
import type {
  RecordReader,
  RecordStore,
  Transaction,
} from './storage/recordStore';
import { createIntegerSchema } from './storage/schemas';

const DRAFT_KEY_PREFIX = 'draft/';

/** Unsaved work in the editor. Unlike a stored song, it need not be valid. */
export type Draft = {
  /** One for each opening of the editor, so that no draft overwrites another. */
  id: string;
  /** The id of the edited song, or of the library that a new song is for. */
  ownerId: string;
  source: SongSource;
  song: EditorSong;
};

const editorSongSchema = v.pipe(
  v.object({
    title: v.string(),
    concertKey: createIntegerSchema(0, 11),
    mode: v.picklist(KEY_MODES),
    tempoBpm: createIntegerSchema(MIN_TEMPO_BPM, MAX_TEMPO_BPM),
    timeSig: v.picklist(TIME_SIGNATURES),
    defaultTranspose: createIntegerSchema(MIN_TRANSPOSE, MAX_TRANSPOSE),
    openingKey: v.picklist(['easiest', 'fixed']),
    pickupTicks: createIntegerSchema(0, Infinity),
    notes: v.array(
      v.object({
        durationTicks: createIntegerSchema(1, Infinity),
        concertMidi: v.nullable(createIntegerSchema(0, 127)),
        accidental: v.picklist(ACCIDENTALS),
      }),
    ),
    chords: v.array(
      v.nullable(
        v.pipe(
          v.string(),
          v.check(chord => normalizeChordSymbol(chord) === chord),
        ),
      ),
    ),
  }),
  v.check(song => song.pickupTicks < METERS[song.timeSig].measureTicks),
);

const DRAFT_FORMAT: RecordFormat<Draft> = {
  formatVersion: 1,
  schema: v.object({
    id: v.string(),
    ownerId: v.string(),
    source: v.picklist(['user', 'imported', 'transcribed']),
    song: editorSongSchema,
  }),
};

const getOwnerPrefix = (ownerId: string): string =>
  `${DRAFT_KEY_PREFIX}${ownerId}/`;

const getDraftKey = ({ ownerId, id }: Draft): string =>
  getOwnerPrefix(ownerId) + id;

const listDraftKeys = async (
  reader: RecordReader,
  ownerIds: readonly string[],
): Promise<string[]> => {
  const prefixes = ownerIds.map(getOwnerPrefix);
  const keys = await reader.listKeys(DRAFT_KEY_PREFIX);
  return keys.filter(key => prefixes.some(prefix => key.startsWith(prefix)));
};

/** Runs as a transaction, to follow the pending writes of an editor that has just closed. */
export const readDrafts = (
  recordStore: RecordStore,
  ownerIds: readonly string[],
): Promise<Draft[]> =>
  recordStore.runTransaction(async transaction => {
    const keys = await listDraftKeys(transaction, ownerIds);
    const results = await transaction.readMany(DRAFT_FORMAT, keys);
    return results.flatMap(result =>
      result.status === 'found' ? [result.value] : [],
    );
  });

export const writeDraft = (transaction: Transaction, draft: Draft): void =>
  transaction.write(DRAFT_FORMAT, getDraftKey(draft), draft);

export const removeDraft = (transaction: Transaction, draft: Draft): void =>
  transaction.remove(getDraftKey(draft));

/** Removes the drafts of deleted songs and libraries. */
export const removeOwnedDrafts = async (
  transaction: Transaction,
  ownerIds: readonly string[],
): Promise<void> => {
  const keys = await listDraftKeys(transaction, ownerIds);
  keys.forEach(key => transaction.remove(key));
};
