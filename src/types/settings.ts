import type { SelectedAlternates } from './pitch';

export const INSTRUMENTS = ['trumpet', 'cornet', 'flugelhorn'] as const;
export type Instrument = (typeof INSTRUMENTS)[number];

export const NOTE_NAME_STYLES = ['letters', 'german', 'solfege'] as const;
export type NoteNameStyle = (typeof NOTE_NAME_STYLES)[number];

export const LANGUAGES = [
  'en',
  'es',
  'fr',
  'de',
  'pt',
  'it',
  'ja',
  'ko',
  'nl',
  'pl',
  'sv',
  'nb',
  'zh',
] as const;
export type Language = (typeof LANGUAGES)[number];

export const BUTTON_SIZES = ['small', 'medium', 'large'] as const;
export type ButtonSize = (typeof BUTTON_SIZES)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export const FINGERING_HINT_MODES = ['always', 'missed', 'never'] as const;
export type FingeringHintMode = (typeof FINGERING_HINT_MODES)[number];

export const AUDIO_ROUTES = ['speaker', 'headphones'] as const;
export type AudioRoute = (typeof AUDIO_ROUTES)[number];

export type Settings = {
  instrument: Instrument;
  noteNames: NoteNameStyle;
  /** `null` follows the device language. */
  language: Language | null;
  a4Hz: number;
  metronome: boolean;
  /** 0 to 100. */
  chordVolume: number;
  buttonSize: ButtonSize;
  orientationPref: 'auto';
  appearance: Appearance;
  selectedAlternates: SelectedAlternates;
  fingeringHints: FingeringHintMode;
  showNoteNames: boolean;
  leftHanded: boolean;
  /** Selects the entry of `latencyOffsetsMs` in use. */
  audioRoute: AudioRoute;
  latencyOffsetsMs: Record<AudioRoute, number>;
  introductionDismissed: boolean;
  screenshotGestureExplained: boolean;
};
