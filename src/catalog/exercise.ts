import type en from '@/i18n/locales/en.json';
import type { SpelledPitchClass } from '@/types/pitch';
import type { Music, TitleTemplate } from '@/types/song';

import { buildPatternMusic, parsePitch, type Pattern } from './pattern';

export type TitleKey = keyof typeof en.catalog.songs;

/** A built-in song whose notes are not generated yet. */
export type Exercise = {
  /** Stored attempts refer to it, so it never changes. */
  id: string;
  titleTemplate: TitleTemplate & { key: TitleKey };
  buildMusic: () => Music;
};

export const parsePitchClass = (pitchName: string): SpelledPitchClass => {
  const { step, alteration } = parsePitch(pitchName);
  return { step, alteration };
};

/** `Bb3` becomes `b-flat`. */
const formatPitchId = (pitchName: string): string =>
  pitchName
    .replace('b', '-flat')
    .replace('#', '-sharp')
    .replace(/\d/, '')
    .toLowerCase();

/** Each exercise is `pattern` from the written `pitchName`, which its title names. */
export const createExerciseFactory =
  (idPrefix: string, titleKey: TitleKey, pattern: Pattern) =>
  (pitchName: string): Exercise => ({
    id: `${idPrefix}-${formatPitchId(pitchName)}`,
    titleTemplate: { key: titleKey, tonic: parsePitchClass(pitchName) },
    buildMusic: () => buildPatternMusic(pattern, parsePitch(pitchName)),
  });
