import type { NavigatorScreenParams } from '@react-navigation/native';

import type { MeasureRange, Music, SongContent } from './song';

/** An action that needs a paid tier. */
export type PaidFeature =
  'playSong' | 'importFile' | 'shareSong' | 'editSong' | 'manageLibrary';

export type LibraryStackParams = {
  LibraryList: undefined;
  SongList: { libraryId: string };
};

export type TabParams = {
  Library: NavigatorScreenParams<LibraryStackParams> | undefined;
  Progress: undefined;
  Settings: undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Practice: { songId: string };
  /** `sourceSongId` is `null` for a drill of the player's weakest changes. */
  Drill: {
    music: Music;
    sourceSongId: string | null;
    /** Loops these measures of `music` at `transpose`. */
    excerpt?: { range: MeasureRange; transpose: number };
  };
  SongStats: { songId: string };
  /** Edits `songId`, or creates a song from `transcription` or from nothing. */
  SongEditor: {
    libraryId: string;
    songId?: string;
    transcription?: SongContent;
  };
  Transcribe: { libraryId: string };
  Paywall: { feature?: PaidFeature } | undefined;
  Legal: { document: 'terms' | 'privacy' };
  Calibration: undefined;
  FingeringChart: undefined;
  About: undefined;
  Licenses: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation types useNavigation through this global namespace.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging needs an interface.
    interface RootParamList extends RootStackParams {}
  }
}
