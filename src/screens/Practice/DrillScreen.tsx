import { useMemo, type ReactNode } from 'react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import { useTranslation } from 'react-i18next';

import {
  createPracticeSetup,
  extractExcerpt,
} from '@/services/practice/practiceSetup';
import type { RootStackParams } from '@/types/navigation';

import { useFormatMeasureRange } from './hooks/usePracticeLabels';
import { PracticeView } from './PracticeView';
import { SongGate } from './SongGate';

type DrillScreenProps = NativeStackScreenProps<RootStackParams, 'Drill'>;

/** Scored like a song, but its passes are not attempts. */
export const DrillScreen = ({ route }: DrillScreenProps): ReactNode => {
  const { t } = useTranslation('practice');
  const formatMeasureRange = useFormatMeasureRange();
  const { music, sourceSongId, excerpt } = route.params;
  const drillMusic = useMemo(
    () =>
      excerpt ? extractExcerpt(music, excerpt.range, excerpt.transpose) : music,
    [music, excerpt],
  );

  const view = (
    <PracticeView
      title={excerpt ? formatMeasureRange(excerpt.range) : t('drill.title')}
      music={drillMusic}
      initialSetup={{
        ...createPracticeSetup(music.tempoBpm, excerpt?.transpose ?? 0),
        isLooping: excerpt !== undefined,
      }}
      songId={null}
      sourceSongId={sourceSongId}
    />
  );
  return sourceSongId === null ? (
    view
  ) : (
    <SongGate songId={sourceSongId}>{() => view}</SongGate>
  );
};
