import type { PropsWithChildren, ReactNode } from 'react';
import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import Mic from 'lucide-react-native/icons/mic';
import MicOff from 'lucide-react-native/icons/mic-off';
import { useTranslation } from 'react-i18next';

import { AppButton } from '@/components/AppButton';
import { LoadingState } from '@/components/LoadingState';
import { ScreenLayout } from '@/components/ScreenLayout';
import { useAccess } from '@/hooks/useAccess';
import { useServices } from '@/store/ServicesContext';
import { useShowToast } from '@/store/ToastContext';

import { EmptyTakeView } from './EmptyTakeView';
import { useMicrophonePermission } from './hooks/useMicrophonePermission';
import { MessageView } from './MessageView';
import { TranscribeHeader } from './TranscribeHeader';

const PermissionGate = ({ children }: PropsWithChildren): ReactNode => {
  const { t } = useTranslation('transcribe');
  const { microphonePermission } = useServices();
  const showToast = useShowToast();
  const { state, requestPermission } = useMicrophonePermission();

  const openSettings = (): Promise<void> =>
    microphonePermission
      .openSettings()
      .catch(() =>
        showToast({ message: t('permission.settingsFailed'), isError: true }),
      );

  switch (state) {
    case 'granted':
      return children;
    case 'checking':
      return (
        <ScreenLayout header={<TranscribeHeader />}>
          <LoadingState />
        </ScreenLayout>
      );
    case 'asking':
      return (
        <MessageView
          icon={Mic}
          title={t('permission.askingTitle')}
          message={t('permission.reason')}
        />
      );
    case 'unavailable':
      return (
        <EmptyTakeView endReason="unavailable" onRetry={requestPermission} />
      );
    case 'requestable':
    case 'blocked':
      return (
        <MessageView
          icon={MicOff}
          title={t('permission.deniedTitle')}
          message={t('permission.reason')}
        >
          {state === 'requestable' && (
            <AppButton
              label={t('permission.allow')}
              onPress={requestPermission}
            />
          )}
          <AppButton
            label={t('permission.openSettings')}
            variant={state === 'blocked' ? 'primary' : 'secondary'}
            onPress={openSettings}
          />
        </MessageView>
      );
  }
};

/** Shows `children` to a player who has the tier and the microphone permission. */
export const RecordingGate = ({ children }: PropsWithChildren): ReactNode => {
  const { t } = useTranslation('transcribe');
  const navigation = useNavigation();
  const tier = useAccess().getRequiredTierLabel('editSong');
  return tier === undefined ? (
    <PermissionGate>{children}</PermissionGate>
  ) : (
    <MessageView
      icon={Lock}
      title={t('locked.title', { tier })}
      message={t('locked.message')}
    >
      <AppButton
        label={t('locked.action')}
        onPress={() => navigation.navigate('Paywall', { feature: 'editSong' })}
      />
    </MessageView>
  );
};
