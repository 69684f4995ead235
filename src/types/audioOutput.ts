export type PlayerPosition = { positionMs: number; isPlaying: boolean };

/** Plays its file once. Release it as soon as it is no longer audible. */
export type AudioPlayer = {
  /** Sound can start several hundred milliseconds after this call. */
  play(): void;
  /** May never settle after `release`. */
  getPosition(): Promise<PlayerPosition>;
  release(): void;
};

/** A WAV file in the cache directory. */
export type AudioFile = {
  append(base64: string): Promise<void>;
  loadPlayer(): Promise<AudioPlayer>;
  /** Never rejects: a file that remains is removed after the next launch. */
  delete(): Promise<void>;
};

export type AudioOutput = {
  /** Creates a uniquely named file that starts with the bytes of `base64`. */
  createFile(base64: string): Promise<AudioFile>;
  /**
   * Selects the iOS category that ignores the silent switch, and makes Android
   * request audio focus. On iOS it ends a microphone capture.
   */
  setPlaybackCategory(): void;
};
