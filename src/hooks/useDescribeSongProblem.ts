import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { SongProblem } from '@/domain/songFile/problems';
import { describeSongProblem } from '@/services/library/describeProblem';

/** Returns a formatter that names the problem and its measure. */
export const useDescribeSongProblem = (): ((
  problem: SongProblem,
) => string) => {
  const { t } = useTranslation('library');
  return useCallback(problem => describeSongProblem(t, problem), [t]);
};
