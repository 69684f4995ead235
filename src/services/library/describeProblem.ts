import type { TFunction } from 'i18next';

import {
  MAX_LIBRARY_NAME_LENGTH,
  MAX_MEASURE_COUNT,
  MAX_TEMPO_BPM,
  MAX_TITLE_LENGTH,
  MIN_TEMPO_BPM,
} from '@/domain/limits';
import type { SongFileProblem, SongProblem } from '@/domain/songFile/problems';
import { SONG_FILE_SIZE_LIMIT_MB } from '@/domain/songFile/songFile';

const MAX_SUBJECT_LENGTH = 24;

const LIMITS = {
  maxTitleLength: MAX_TITLE_LENGTH,
  maxNameLength: MAX_LIBRARY_NAME_LENGTH,
  minTempo: MIN_TEMPO_BPM,
  maxTempo: MAX_TEMPO_BPM,
  maxMeasures: MAX_MEASURE_COUNT,
  size: SONG_FILE_SIZE_LIMIT_MB,
};

const describeCause = (
  t: TFunction<'library'>,
  { code, subject = '' }: SongProblem,
): string =>
  t(`songProblem.${code}`, {
    ...LIMITS,
    subject: [...subject].slice(0, MAX_SUBJECT_LENGTH).join(''),
  });

/** "Measure 3: two notes overlap" */
export const describeSongProblem = (
  t: TFunction<'library'>,
  problem: SongProblem,
): string => {
  const cause = describeCause(t, problem);
  return problem.measureIndex === null
    ? t('problemLocation.wholeSong', { cause })
    : t('problemLocation.measure', {
        measure: problem.measureIndex + 1,
        cause,
      });
};

/** "First steps, measure 3: two notes overlap" */
export const describeSongFileProblem = (
  t: TFunction<'library'>,
  problem: SongFileProblem,
): string => {
  if (problem.code !== 'invalidSong') {
    return t(`fileProblem.${problem.code}`, LIMITS);
  }
  const { songIndex, songProblem } = problem;
  const title =
    problem.title ?? t('problemLocation.untitled', { number: songIndex + 1 });
  const cause = describeCause(t, songProblem);
  return songProblem.measureIndex === null
    ? t('problemLocation.song', { title, cause })
    : t('problemLocation.songMeasure', {
        title,
        measure: songProblem.measureIndex + 1,
        cause,
      });
};
