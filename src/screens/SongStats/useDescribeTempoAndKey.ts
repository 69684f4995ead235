import { useTranslation } from 'react-i18next';

import { useMusicLabels } from '@/hooks/useMusicLabels';
import type { Attempt } from '@/types/attempt';
import type { Song } from '@/types/song';

/** Returns a formatter: "90 BPM · D major", or for several attempts "80 – 90 BPM · 3 keys". */
export const useDescribeTempoAndKey = (
  song: Song,
): ((attempts: Attempt[]) => string) => {
  const { t } = useTranslation(['progress', 'common']);
  const { formatWrittenKey } = useMusicLabels();
  return attempts => {
    const tempos = attempts.map(attempt => attempt.tempoBpm);
    const [first, last] = [Math.min(...tempos), Math.max(...tempos)];
    const transposes = [...new Set(attempts.map(({ transpose }) => transpose))];
    return t('stats.tempoAndKey', {
      tempo: t('common:bpm', {
        value: first === last ? first : t('range', { first, last }),
      }),
      key:
        transposes.length === 1
          ? formatWrittenKey(song, transposes[0])
          : t('stats.keys', { count: transposes.length }),
    });
  };
};
