import { BUILT_IN_LIBRARIES, listBuiltInSongs } from '@/catalog/catalog';

import type { Backup } from './backupFile';
import { mergeSettings, separateSongVersions } from './mergeRules';
import {
  mergeHistoryArchive,
  readHistoryArchive,
} from '../history/historyArchive';
import { listUserContent, mergeUserContent } from '../library/libraryBackup';
import { readLibraryIndex } from '../library/libraryRepository';
import { readSettings, writeSettings } from '../settingsRepository';
import { readSongTempo, writeSongTempo } from '../songTempoRepository';
import type { RecordReader, Transaction } from '../storage/recordStore';

type RestoreCounts = {
  addedSongCount: number;
  addedAttemptCount: number;
};

const readSongTempos = async (
  reader: RecordReader,
  songIds: string[],
): Promise<Record<string, number>> => {
  const temposBpm: Record<string, number> = {};
  for (const songId of songIds) {
    const tempoBpm = await readSongTempo(reader, songId);
    if (tempoBpm !== null) {
      temposBpm[songId] = tempoBpm;
    }
  }
  return temposBpm;
};

/** Run it in a transaction, so that no write falls between its reads. */
export const readBackup = async (
  reader: RecordReader,
  now: Date,
): Promise<Backup> => {
  const content = await listUserContent(reader);
  const songs = [
    ...BUILT_IN_LIBRARIES.flatMap(library => listBuiltInSongs(library.id)),
    ...content.songs,
  ];
  return {
    createdAt: now.toISOString(),
    settings: await readSettings(reader),
    temposBpm: await readSongTempos(
      reader,
      songs.map(song => song.id),
    ),
    content,
    history: await readHistoryArchive(reader),
  };
};

/** Adds `backup` to what is stored. Merging it again changes nothing. */
export const mergeBackup = async (
  transaction: Transaction,
  backup: Backup,
): Promise<RestoreCounts> => {
  writeSettings(
    transaction,
    mergeSettings(await readSettings(transaction), backup.settings),
  );

  for (const [songId, tempoBpm] of Object.entries(backup.temposBpm)) {
    if ((await readSongTempo(transaction, songId)) === null) {
      writeSongTempo(transaction, songId, tempoBpm);
    }
  }

  const storedSongs = (await readLibraryIndex(transaction)).songs;
  const { addedSongCount } = await mergeUserContent(transaction, {
    libraries: backup.content.libraries,
    songs: separateSongVersions(storedSongs, backup.content.songs),
  });

  const addedAttemptCount = await mergeHistoryArchive(
    transaction,
    backup.history,
  );
  return { addedSongCount, addedAttemptCount };
};
