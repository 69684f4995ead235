import type { SongContent } from '@/types/song';

export const SONG_FILE_FORMAT_VERSION = 1;

/** A file of this size or more is refused. */
export const SONG_FILE_SIZE_LIMIT_MB = 2;
export const SONG_FILE_SIZE_LIMIT_BYTES = SONG_FILE_SIZE_LIMIT_MB * 1024 * 1024;

export type SongFile = {
  /** `null` for a song file, whose `songs` holds exactly one song. */
  libraryName: string | null;
  songs: SongContent[];
};

const countMatches = (text: string, pattern: RegExp): number =>
  text.length - text.replace(pattern, '').length;

/** In UTF-8, a code unit takes two bytes from U+0080 and three from U+0800; a surrogate pair takes four. */
export const countUtf8Bytes = (text: string): number =>
  text.length +
  countMatches(text, /[\u0080-\uffff]/g) +
  countMatches(text, /[\u0800-\ud7ff\ue000-\uffff]/g);

export const exceedsSizeLimit = (text: string): boolean =>
  countUtf8Bytes(text) >= SONG_FILE_SIZE_LIMIT_BYTES;
