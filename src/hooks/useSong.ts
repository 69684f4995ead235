import { useEffect, useMemo, useState } from 'react';

import { getBuiltInSong } from '@/catalog/catalog';
import { findSong } from '@/services/library/findSong';
import { useLibraries } from '@/store/LibraryContext';
import { useStorage } from '@/store/StorageContext';
import type { Song } from '@/types/song';

export type SongState =
  | { status: 'loading' }
  | { status: 'missing' }
  | { status: 'error'; retry: () => void }
  | { status: 'loaded'; song: Song };

/** `song` is `null` after a failed read. */
type SongRead = { songId: string; song: Song | null };

/** Loads a built-in or user song. After an edit, the earlier version stays until the new one is read. */
export const useSong = (songId: string): SongState => {
  const { recordStore } = useStorage();
  const summary = useLibraries().getSongSummary(songId);
  const [latestRead, setLatestRead] = useState<SongRead | null>(null);
  const [retryCount, setRetryCount] = useState(0);

  useEffect(() => {
    if (!summary || summary.source === 'builtin') {
      return;
    }
    let isCurrent = true;
    findSong(recordStore, summary.id)
      .catch(() => null)
      .then(song => isCurrent && setLatestRead({ songId: summary.id, song }));
    return () => {
      isCurrent = false;
    };
  }, [recordStore, summary, retryCount]);

  return useMemo((): SongState => {
    if (!summary) {
      return { status: 'missing' };
    }
    const read = latestRead?.songId === summary.id ? latestRead : null;
    const song =
      summary.source === 'builtin' ? getBuiltInSong(summary.id) : read?.song;
    if (song) {
      return { status: 'loaded', song };
    }
    const retry = (): void => {
      setLatestRead(null);
      setRetryCount(count => count + 1);
    };
    return read ? { status: 'error', retry } : { status: 'loading' };
  }, [summary, latestRead]);
};
