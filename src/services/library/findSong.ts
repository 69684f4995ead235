import { getBuiltInSong } from '@/catalog/catalog';
import type { Song } from '@/types/song';

import { readSong } from './libraryRepository';
import { getValueOr } from '../storage/recordFormat';
import type { RecordReader } from '../storage/recordStore';

/** Finds a built-in or user song. Resolves to `null` when it is missing or unreadable. */
export const findSong = async (
  reader: RecordReader,
  songId: string,
): Promise<Song | null> =>
  getBuiltInSong(songId) ??
  getValueOr<Song | null>(await readSong(reader, songId), null);
