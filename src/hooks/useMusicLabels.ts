import { useMemo } from 'react';
import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import type { TitleKey } from '@/catalog/exercise';
import { listValveNumbers } from '@/domain/theory/fingerings';
import {
  getConcertKey,
  getWrittenKey,
  type MusicKey,
} from '@/domain/theory/keys';
import { formatNoteName, formatPitchName } from '@/domain/theory/noteNames';
import type en from '@/i18n/locales/en.json';
import { useSettings } from '@/store/SettingsContext';
import type { SpelledPitch, SpelledPitchClass, ValveMask } from '@/types/pitch';
import type { NoteNameStyle } from '@/types/settings';
import type { Library, Song } from '@/types/song';

export type MusicLabels = {
  /** "F♯" */
  formatNote: (pitchClass: SpelledPitchClass) => string;
  /** "F♯4" */
  formatPitch: (pitch: SpelledPitch) => string;
  /** "D major" */
  formatWrittenKey: (music: MusicKey, transpose: number) => string;
  /** "concert C" */
  formatConcertKey: (music: MusicKey, transpose: number) => string;
  /** "1 and 3", "open" */
  formatValves: (mask: ValveMask) => string;
  getSongTitle: (song: Pick<Song, 'title' | 'titleTemplate'>) => string;
  getLibraryName: (library: Pick<Library, 'id' | 'name' | 'builtIn'>) => string;
};

type LibraryId = keyof typeof en.catalog.libraries;

const createMusicLabels = (
  t: TFunction<['music', 'catalog']>,
  style: NoteNameStyle,
): MusicLabels => ({
  formatNote: pitchClass => formatNoteName(pitchClass, style),
  formatPitch: pitch => formatPitchName(pitch, style),
  formatWrittenKey: (music, transpose) =>
    t(`key.${music.mode}`, {
      tonic: formatNoteName(getWrittenKey(music, transpose).tonic, style),
    }),
  formatConcertKey: (music, transpose) =>
    t(`concertKey.${music.mode}`, {
      tonic: formatNoteName(getConcertKey(music, transpose).tonic, style),
    }),
  formatValves: mask => {
    const valveNumbers = listValveNumbers(mask);
    const [first, second] = valveNumbers;
    switch (valveNumbers.length) {
      case 0:
        return t('valves.open');
      case 1:
        return String(first);
      case 2:
        return t('valves.pair', { first, second });
      default:
        return t('valves.all');
    }
  },
  getSongTitle: ({ title, titleTemplate }) =>
    titleTemplate
      ? t(`catalog:songs.${titleTemplate.key as TitleKey}`, {
          tonic:
            titleTemplate.tonic && formatNoteName(titleTemplate.tonic, style),
          number: titleTemplate.number,
        })
      : title,
  getLibraryName: ({ id, name, builtIn }) =>
    builtIn ? t(`catalog:libraries.${id as LibraryId}`) : name,
});

/** Names notes, keys and built-in content in the app language and note-name style. */
export const useMusicLabels = (): MusicLabels => {
  const { t } = useTranslation(['music', 'catalog']);
  const { noteNames } = useSettings().settings;
  return useMemo(() => createMusicLabels(t, noteNames), [t, noteNames]);
};
