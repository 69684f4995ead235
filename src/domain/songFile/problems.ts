/** Why a song cannot be saved or imported. */
export type SongProblem = {
  code:
    | 'missingValue'
    | 'invalidValue'
    | 'titleMissing'
    | 'titleTooLong'
    | 'tempoOutOfBounds'
    | 'tooManyMeasures'
    | 'wrongMeasureIndex'
    | 'unreadableChord'
    | 'outsideMeasure'
    | 'tooShort'
    | 'offGrid'
    | 'mixedGrids'
    | 'overlap'
    | 'noPitchedNote'
    | 'rangeTooWide'
    | 'noteOutOfRange';
  /** `null` for a problem of the whole song. */
  measureIndex: number | null;
  /** The JSON key of a missing or invalid value, or the unreadable chord symbol. */
  subject?: string;
};

export type SongFileProblem =
  | {
      code:
        | 'tooLarge'
        | 'empty'
        | 'notUtf8'
        | 'notJson'
        | 'notSongOrLibrary'
        | 'newerVersion'
        | 'invalidVersion'
        | 'invalidLibraryName';
    }
  | {
      code: 'invalidSong';
      songIndex: number;
      /** `null` when the song has no usable title. */
      title: string | null;
      songProblem: SongProblem;
    };
