import { useTranslation } from 'react-i18next';

import { useFormatPercent } from '@/hooks/useFormatPercent';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useHistory } from '@/store/HistoryContext';

import { joinPhrases, useFormatMeasureRange } from './usePracticeLabels';
import type { PracticeSession } from './usePracticeSession';
import type { SetupControls } from './usePracticeSetup';

/** The line under the title. `songId` is `null` in a drill. */
export const useSubtitle = (
  songId: string | null,
  { setup, music, passage }: SetupControls,
  { isActive, passes }: PracticeSession,
): string => {
  const { t } = useTranslation(['practice', 'common']);
  const { formatConcertKey, formatWrittenKey } = useMusicLabels();
  const { getSongStats } = useHistory();
  const formatPercent = useFormatPercent();
  const formatMeasureRange = useFormatMeasureRange();

  if (setup.isLearning) {
    return t(isActive ? 'live.learnHint' : 'learnMode');
  }
  if (isActive) {
    const lastPass = passes.at(-1);
    return joinPhrases(
      lastPass
        ? t('result.passScore', {
            number: passes.length,
            percent: formatPercent(lastPass.review.scorePct),
          })
        : null,
      t('common:bpm', { value: setup.tempoBpm }),
      setup.changesKeyWhenClean && formatWrittenKey(music, setup.transpose),
    );
  }
  if (songId === null) {
    return t('drill.notScored');
  }
  const stats = getSongStats(songId);
  const bestText =
    stats && t('best', { percent: formatPercent(stats.bestPct) });
  return joinPhrases(
    passage.music === music ? bestText : formatMeasureRange(passage.range),
    formatConcertKey(music, setup.transpose),
  );
};
