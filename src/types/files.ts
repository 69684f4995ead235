/** A file that the user picked or opened from another app. */
export type FileHandle = {
  uri: string;
  /** `null` when the file's provider reports no size. */
  sizeBytes: number | null;
};

export type FileReadResult =
  | { status: 'read'; text: string }
  | { status: 'tooLarge' }
  | { status: 'notUtf8' };

export type Files = {
  /** Resolves to `null` when the user cancels the picker. */
  pickFile(): Promise<FileHandle | null>;
  /**
   * A file of `sizeLimitBytes` or more is `tooLarge` and is not read. `text` can
   * start with a byte-order mark. Rejects on an I/O error.
   */
  readTextFile(
    file: FileHandle,
    sizeLimitBytes: number,
  ): Promise<FileReadResult>;
  /**
   * Offers `text` as a JSON file in the system share sheet. Resolves when the
   * user cancels, too. `fileName` comes from `createJsonFileName`.
   */
  shareJsonFile(fileName: string, text: string): Promise<void>;
  /** Also reports the file that launched the app. Returns the unsubscribe function. */
  subscribeToIncomingFiles(listener: (file: FileHandle) => void): () => void;
};
