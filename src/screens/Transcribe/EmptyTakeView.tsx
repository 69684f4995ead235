import type { ReactNode } from 'react';
import CirclePause from 'lucide-react-native/icons/circle-pause';
import Ear from 'lucide-react-native/icons/ear';
import MicOff from 'lucide-react-native/icons/mic-off';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import type { TakeEndReason } from './hooks/useTakeRecorder';
import { MessageView } from './MessageView';

const MESSAGES = {
  stopped: { icon: Ear, key: 'nothingHeard' },
  limitReached: { icon: Ear, key: 'nothingHeard' },
  interrupted: { icon: CirclePause, key: 'interrupted' },
  unavailable: { icon: MicOff, key: 'unavailable' },
  countInFailed: { icon: VolumeX, key: 'countInFailed' },
} as const;

type EmptyTakeViewProps = { endReason: TakeEndReason; onRetry: () => void };

/** Says why a recording gave no notes. */
export const EmptyTakeView = ({
  endReason,
  onRetry,
}: EmptyTakeViewProps): ReactNode => {
  const { t } = useTranslation(['transcribe', 'common']);
  const { icon, key } = MESSAGES[endReason];
  const title = t(`${key}.title`);
  useAnnouncement(title);
  return (
    <MessageView icon={icon} title={title} message={t(`${key}.message`)}>
      <AppButton label={t('common:tryAgain')} onPress={onRetry} />
    </MessageView>
  );
};
