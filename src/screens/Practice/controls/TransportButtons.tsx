import type { ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import ChartLine from 'lucide-react-native/icons/chart-line';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';

import { GestureButton } from './GestureButton';
import type { PracticeSession } from '../hooks/usePracticeSession';
import type { SetupControls } from '../hooks/usePracticeSetup';

type SessionProps = { session: PracticeSession };

type PlayButtonProps = SessionProps & { size?: number };

export const PlayButton = ({ session, size }: PlayButtonProps): ReactNode => {
  const { t } = useTranslation();
  const { isActive, play, stop } = session;
  return (
    <GestureButton
      icon={isActive ? Square : Play}
      variant="primary"
      filled
      size={size}
      label={t(isActive ? 'stop' : 'play')}
      onPress={isActive ? stop : play}
    />
  );
};

export const LoopButton = ({
  controls: { setup, updateSetup },
}: {
  controls: SetupControls;
}): ReactNode => {
  const { t } = useTranslation('practice');
  return (
    <GestureButton
      icon={Repeat}
      variant={setup.isLooping ? 'tinted' : 'outline'}
      role="switch"
      aria-checked={setup.isLooping}
      label={t('loop')}
      onPress={() => updateSetup({ isLooping: !setup.isLooping })}
    />
  );
};

export const OptionsButton = ({ session }: SessionProps): ReactNode => {
  const { t } = useTranslation('practice');
  return (
    <IconButton
      icon={SlidersHorizontal}
      label={t('options.title')}
      onPress={() => session.setOpenSheet('options')}
    />
  );
};

export const StatsButton = ({
  onPress,
}: {
  onPress: () => void;
}): ReactNode => {
  const { t } = useTranslation('practice');
  return (
    <IconButton icon={ChartLine} label={t('songStats')} onPress={onPress} />
  );
};

/** In portrait it takes the position of Stop. */
export const BackButton = ({ session }: SessionProps): ReactNode => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack = (): void => {
    if (!session.wasJustStopped()) {
      navigation.goBack();
    }
  };
  return <IconButton icon={ChevronLeft} label={t('back')} onPress={goBack} />;
};
