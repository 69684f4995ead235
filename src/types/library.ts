import type { Library, Song, SongContent, SongSource } from './song';

/** What a list shows of a song. */
export type SongSummary = Omit<Song, 'measures'>;

export type UserSongSummary = SongSummary & { sortOrder: number };

/** The user's libraries and songs without their music, each in display order. */
export type LibraryIndex = {
  libraries: Library[];
  songs: UserSongSummary[];
};

export type SongSaveRequest = {
  libraryId: string;
  /** Absent for a new song. */
  songId?: string;
  content: SongContent;
  source: SongSource;
};
