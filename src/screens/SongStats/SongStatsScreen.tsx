import type { ReactNode } from 'react';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import Play from 'lucide-react-native/icons/play';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { HistoryReadError } from '@/components/HistoryReadError';
import { IconButton } from '@/components/IconButton';
import { LoadingState } from '@/components/LoadingState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StateMessage } from '@/components/StateMessage';
import { useAccess } from '@/hooks/useAccess';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useSong } from '@/hooks/useSong';
import { useHistory } from '@/store/HistoryContext';
import type { RootStackParams } from '@/types/navigation';

import { AttemptHistory } from './AttemptHistory';
import { MetricTiles } from './MetricTiles';

type SongStatsScreenProps = NativeStackScreenProps<
  RootStackParams,
  'SongStats'
>;

export const SongStatsScreen = ({
  navigation,
  route,
}: SongStatsScreenProps): ReactNode => {
  const { t } = useTranslation(['progress', 'common']);
  const { getSongTitle } = useMusicLabels();
  const { canPlay, openSong } = useAccess();
  const songState = useSong(route.params.songId);
  const stats = useHistory().getSongStats(route.params.songId);

  if (songState.status !== 'loaded') {
    return (
      <ScreenLayout
        header={
          <ScreenHeader title={t('stats.title')} onBack={navigation.goBack} />
        }
      >
        {songState.status === 'loading' && <LoadingState />}
        {songState.status === 'error' && (
          <HistoryReadError onRetry={songState.retry} />
        )}
        {songState.status === 'missing' && (
          <StateMessage
            icon={Music}
            title={t('stats.missingTitle')}
            message={t('stats.missingMessage')}
          />
        )}
      </ScreenLayout>
    );
  }

  const { song } = songState;
  const isLocked = !canPlay(song);
  const playAction = {
    label: t(isLocked ? 'stats.unlock' : 'common:play'),
    icon: isLocked ? Lock : Play,
    onPress: () => openSong(song),
  };
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={getSongTitle(song)}
          subtitle={t('stats.title')}
          onBack={navigation.goBack}
          trailing={
            stats && (
              <IconButton
                {...playAction}
                variant="primary"
                filled={!isLocked}
              />
            )
          }
        />
      }
    >
      {stats ? (
        <>
          <MetricTiles stats={stats} />
          <AttemptHistory song={song} />
        </>
      ) : (
        <StateMessage
          icon={ChartLine}
          title={t('stats.emptyTitle')}
          message={t('stats.emptyMessage')}
        >
          <AppButton {...playAction} />
        </StateMessage>
      )}
    </ScreenLayout>
  );
};
