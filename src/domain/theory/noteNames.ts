import type { SpelledPitch, SpelledPitchClass } from '@/types/pitch';
import type { NoteNameStyle } from '@/types/settings';

import { STEP_LETTERS } from './pitch';

const MIN_ALTERATION = -2;
const ALTERATION_SIGNS = ['𝄫', '♭', '', '♯', '𝄪'];

const appendSigns = (stepName: string): string[] =>
  ALTERATION_SIGNS.map(sign => stepName + sign);

/** Indexed by step, then by alteration from double flat to double sharp. */
const NOTE_NAMES: Record<NoteNameStyle, string[][]> = {
  letters: STEP_LETTERS.split('').map(appendSigns),
  solfege: ['Do', 'Re', 'Mi', 'Fa', 'Sol', 'La', 'Si'].map(appendSigns),
  german: [
    ['Ceses', 'Ces', 'C', 'Cis', 'Cisis'],
    ['Deses', 'Des', 'D', 'Dis', 'Disis'],
    ['Eses', 'Es', 'E', 'Eis', 'Eisis'],
    ['Feses', 'Fes', 'F', 'Fis', 'Fisis'],
    ['Geses', 'Ges', 'G', 'Gis', 'Gisis'],
    ['Asas', 'As', 'A', 'Ais', 'Aisis'],
    ['Heses', 'B', 'H', 'His', 'Hisis'],
  ],
};

/** Without the octave: "F♯", "Fis" or "Fa♯". */
export const formatNoteName = (
  pitchClass: SpelledPitchClass,
  style: NoteNameStyle,
): string =>
  NOTE_NAMES[style][pitchClass.step][pitchClass.alteration - MIN_ALTERATION];

/** With the octave: "F♯4". */
export const formatPitchName = (
  pitch: SpelledPitch,
  style: NoteNameStyle,
): string => `${formatNoteName(pitch, style)}${pitch.octave}`;
