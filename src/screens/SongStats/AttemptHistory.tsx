import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HistoryReadError } from '@/components/HistoryReadError';
import { LoadingState } from '@/components/LoadingState';
import { RowGroup } from '@/components/RowGroup';
import { SectionLabel } from '@/components/SectionLabel';
import { useHistoryQuery } from '@/hooks/useHistoryQuery';
import { readSongAttempts } from '@/services/history/attemptRepository';
import type { RecordReader } from '@/services/storage/recordStore';
import type { Song } from '@/types/song';

import { AccuracyChart } from './AccuracyChart';
import { AttemptRow } from './AttemptRow';

const RECENT_ATTEMPT_COUNT = 20;

type AttemptHistoryProps = { song: Song };

export const AttemptHistory = ({ song }: AttemptHistoryProps): ReactNode => {
  const { t } = useTranslation('progress');
  const query = useHistoryQuery(
    useCallback(
      (reader: RecordReader) => readSongAttempts(reader, song.id),
      [song.id],
    ),
  );

  if (query.status === 'loading') {
    return <LoadingState />;
  }
  if (query.status === 'error') {
    return <HistoryReadError onRetry={query.retry} />;
  }
  const attempts = query.value;
  // The song has totals, so its pages are unreadable.
  if (attempts.length === 0) {
    return null;
  }
  return (
    <>
      <AccuracyChart song={song} attempts={attempts} />
      <SectionLabel title={t('stats.recentAttempts')} />
      <RowGroup>
        {attempts
          .slice(-RECENT_ATTEMPT_COUNT)
          .reverse()
          .map(attempt => (
            <AttemptRow key={attempt.id} song={song} attempt={attempt} />
          ))}
      </RowGroup>
    </>
  );
};
