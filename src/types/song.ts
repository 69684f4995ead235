import type { SpelledPitchClass } from './pitch';

export const TIME_SIGNATURES = ['4/4', '3/4', '6/8'] as const;
export type TimeSignature = (typeof TIME_SIGNATURES)[number];

export const KEY_MODES = ['major', 'minor'] as const;
export type KeyMode = (typeof KEY_MODES)[number];

export const ACCIDENTALS = ['none', 'sharp', 'flat', 'natural'] as const;
export type Accidental = (typeof ACCIDENTALS)[number];

/** Beats are quarter notes in every time signature. */
export type NoteEvent = {
  /** Concert pitch, or `null` for a rest. */
  midi: number | null;
  /** Offset from the start of the measure. */
  startBeat: number;
  /** An event that passes the barline is tied into the next measure. */
  durationBeats: number;
  accidental: Accidental;
};

export type Measure = {
  index: number;
  /** Normalized chord symbol at concert pitch, such as `Bbmaj7`. */
  chord: string | null;
  notes: NoteEvent[];
};

/** The part of a song that is engraved, played and scored. */
export type Music = {
  /** Concert pitch class of the tonic; 0 is C. */
  concertKey: number;
  mode: KeyMode;
  /** Quarter notes per minute; dotted quarters in 6/8. */
  tempoBpm: number;
  timeSig: TimeSignature;
  measures: Measure[];
};

/** The part of a song that its author edits and that a song file carries. */
export type SongContent = Music & {
  title: string;
  /** Transposition in semitones at which the song opens. */
  defaultTranspose: number;
  /** `easiest` recomputes `defaultTranspose` whenever the music changes. */
  openingKey: 'easiest' | 'fixed';
};

/** Inputs for translating a built-in title in the player's note-name style. */
export type TitleTemplate = {
  /** Key under `songs` in the `catalog` translation namespace. */
  key: string;
  /** Written pitch that the title names. */
  tonic?: SpelledPitchClass;
  number?: number;
};

export type SongSource = 'builtin' | 'user' | 'imported' | 'transcribed';

export type Song = SongContent & {
  id: string;
  libraryId: string;
  tier: 'free' | 'standard';
  source: SongSource;
  updatedAt: string;
  /** Present on built-in songs only. */
  titleTemplate?: TitleTemplate;
};

export type LibraryCategory =
  'major' | 'minor' | 'chromatic' | 'arpeggio' | 'etude' | 'user';

export type Library = {
  id: string;
  name: string;
  builtIn: boolean;
  category: LibraryCategory;
  sortOrder: number;
  createdAt: string;
};

/** Inclusive range of measure indexes. */
export type MeasureRange = {
  firstMeasureIndex: number;
  lastMeasureIndex: number;
};
