import type { PropsWithChildren, ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Lock from 'lucide-react-native/icons/lock';
import Music from 'lucide-react-native/icons/music';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { LoadingState } from '@/components/LoadingState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ScreenLayout } from '@/components/ScreenLayout';
import { StateMessage } from '@/components/StateMessage';
import { useAccess } from '@/hooks/useAccess';
import { useMusicLabels } from '@/hooks/useMusicLabels';
import { useSong } from '@/hooks/useSong';
import type { Song } from '@/types/song';

type GateLayoutProps = PropsWithChildren<{ title?: string }>;

const GateLayout = ({ title, children }: GateLayoutProps): ReactNode => {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();
  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title ?? t('unavailable.title')}
          onBack={() => navigation.goBack()}
        />
      }
    >
      {children}
    </ScreenLayout>
  );
};

type SongGateProps = {
  songId: string;
  /** Shows the loading state although the song is loaded. */
  isLoading?: boolean;
  children: (song: Song) => ReactNode;
};

/** Renders `children` only for as long as the song exists and the tier may play it. */
export const SongGate = ({
  songId,
  isLoading,
  children,
}: SongGateProps): ReactNode => {
  const { t } = useTranslation(['practice', 'common']);
  const navigation = useNavigation();
  const { canPlay, getRequiredTierLabel } = useAccess();
  const { getSongTitle } = useMusicLabels();
  const state = useSong(songId);

  if (state.status === 'loading' || isLoading) {
    return (
      <GateLayout>
        <LoadingState />
      </GateLayout>
    );
  }
  if (state.status === 'missing') {
    return (
      <GateLayout>
        <StateMessage
          icon={Music}
          title={t('unavailable.missingTitle')}
          message={t('unavailable.missingMessage')}
        />
      </GateLayout>
    );
  }
  if (state.status === 'error') {
    return (
      <GateLayout>
        <StateMessage
          icon={CircleAlert}
          title={t('unavailable.errorTitle')}
          message={t('unavailable.errorMessage')}
        >
          <AppButton label={t('common:tryAgain')} onPress={state.retry} />
        </StateMessage>
      </GateLayout>
    );
  }
  if (!canPlay(state.song)) {
    return (
      <GateLayout title={getSongTitle(state.song)}>
        <StateMessage
          icon={Lock}
          title={t('unavailable.lockedTitle')}
          message={t('unavailable.lockedMessage', {
            tier: getRequiredTierLabel('playSong'),
          })}
        >
          <AppButton
            label={t('unavailable.unlock')}
            onPress={() =>
              navigation.navigate('Paywall', { feature: 'playSong' })
            }
          />
        </StateMessage>
      </GateLayout>
    );
  }
  return children(state.song);
};
