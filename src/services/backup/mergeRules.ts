import type { Settings } from '@/types/settings';
import type { Song } from '@/types/song';

import { DEFAULT_SETTINGS } from '../settingsRepository';

type SongVersion = Pick<Song, 'id' | 'updatedAt'>;

const pickChangedFields = <Fields extends object>(
  fields: Fields,
  defaults: Fields,
): Partial<Fields> => {
  const changed: Partial<Fields> = {};
  for (const name in fields) {
    if (fields[name] !== defaults[name]) {
      changed[name] = fields[name];
    }
  }
  return changed;
};

/** A setting that was changed on this phone stays; the others come from the backup. */
export const mergeSettings = (
  stored: Settings,
  backedUp: Settings,
): Settings => ({
  ...backedUp,
  ...pickChangedFields(stored, DEFAULT_SETTINGS),
  selectedAlternates: {
    ...backedUp.selectedAlternates,
    ...stored.selectedAlternates,
  },
  latencyOffsetsMs: {
    ...backedUp.latencyOffsetsMs,
    ...pickChangedFields(
      stored.latencyOffsetsMs,
      DEFAULT_SETTINGS.latencyOffsetsMs,
    ),
  },
});

/** The same on every phone, so that a version is added once. */
const getVersionId = ({ id, updatedAt }: SongVersion): string =>
  `${id}-${Date.parse(updatedAt)}`;

/**
 * Gives a later edit of a stored song its own id, so that it is added beside
 * that song, which may hold other edits. Drops such a copy when it returns to
 * the phone where the edit was made.
 */
export const separateSongVersions = (
  storedSongs: readonly SongVersion[],
  backedUpSongs: Song[],
): Song[] => {
  const storedById = new Map(storedSongs.map(song => [song.id, song]));
  const storedVersionIds = new Set(storedSongs.map(getVersionId));
  const isUneditedCopy = (song: Song): boolean =>
    storedVersionIds.has(song.id) &&
    song.id.endsWith(`-${Date.parse(song.updatedAt)}`);
  return backedUpSongs
    .filter(song => !isUneditedCopy(song))
    .map(song => {
      const stored = storedById.get(song.id);
      return stored && song.updatedAt > stored.updatedAt
        ? { ...song, id: getVersionId(song) }
        : song;
    });
};
