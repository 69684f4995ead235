import { MAX_TEMPO_BPM, MIN_TEMPO_BPM } from '@/domain/limits';

import { getValueOr, type RecordFormat } from './storage/recordFormat';
import type { RecordReader, Transaction } from './storage/recordStore';
import { createIntegerSchema } from './storage/schemas';

const TEMPO_KEY_PREFIX = 'tempo/';

const TEMPO_FORMAT: RecordFormat<number> = {
  formatVersion: 1,
  schema: createIntegerSchema(MIN_TEMPO_BPM, MAX_TEMPO_BPM),
};

/** The tempo at which the song was last practised, or `null`. */
export const readSongTempo = async (
  reader: RecordReader,
  songId: string,
): Promise<number | null> =>
  getValueOr<number | null>(
    await reader.read(TEMPO_FORMAT, TEMPO_KEY_PREFIX + songId),
    null,
  );

export const writeSongTempo = (
  transaction: Transaction,
  songId: string,
  tempoBpm: number,
): void => transaction.write(TEMPO_FORMAT, TEMPO_KEY_PREFIX + songId, tempoBpm);

export const removeSongTempos = (
  transaction: Transaction,
  songIds: readonly string[],
): void =>
  songIds.forEach(songId => transaction.remove(TEMPO_KEY_PREFIX + songId));
