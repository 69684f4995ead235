import type { ReactNode } from 'react';
import { View } from 'react-native';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import { useTranslation } from 'react-i18next';

import { AppIcon } from '@/components/AppIcon';
import { AppText } from '@/components/AppText';
import { Row } from '@/components/Row';
import { useDateLabels } from '@/hooks/useDateLabels';
import { useFormatPercent } from '@/hooks/useFormatPercent';
import type { Attempt } from '@/types/attempt';
import type { Song } from '@/types/song';

import { useDescribeTempoAndKey } from './useDescribeTempoAndKey';

type AttemptRowProps = { song: Song; attempt: Attempt };

export const AttemptRow = ({ song, attempt }: AttemptRowProps): ReactNode => {
  const { t } = useTranslation('progress');
  const { formatDayAndTime } = useDateLabels();
  const formatPercent = useFormatPercent();
  const tempoAndKey = useDescribeTempoAndKey(song)([attempt]);
  const { firstMeasureIndex, lastMeasureIndex } = attempt;
  const isSection =
    firstMeasureIndex > 0 || lastMeasureIndex < song.measures.length - 1;
  return (
    <Row
      accessible
      title={formatDayAndTime(attempt.startedAt)}
      subtitle={
        isSection
          ? t('stats.section', {
              tempoAndKey,
              first: firstMeasureIndex + 1,
              last: lastMeasureIndex + 1,
            })
          : tempoAndKey
      }
      trailing={
        <>
          {attempt.clean && (
            <View role="img" aria-label={t('stats.cleanRun')}>
              <AppIcon icon={BadgeCheck} color="correct" />
            </View>
          )}
          <AppText variant="strong" tabular>
            {formatPercent(attempt.scorePct)}
          </AppText>
        </>
      }
    />
  );
};
