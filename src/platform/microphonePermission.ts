import { Platform } from 'react-native';
import {
  check,
  openSettings,
  PERMISSIONS,
  request,
  type PermissionStatus as LibraryStatus,
} from 'react-native-permissions';

import type {
  MicrophonePermission,
  PermissionStatus,
} from '@/types/microphone';

const STATUSES: Record<LibraryStatus, PermissionStatus> = {
  granted: 'granted',
  limited: 'granted',
  denied: 'requestable',
  blocked: 'blocked',
  unavailable: 'unavailable',
};

export const createMicrophonePermission = (): MicrophonePermission => {
  const permission =
    Platform.OS === 'ios'
      ? PERMISSIONS.IOS.MICROPHONE
      : PERMISSIONS.ANDROID.RECORD_AUDIO;
  return {
    check: async () => STATUSES[await check(permission)],
    request: async () => STATUSES[await request(permission)],
    openSettings: () => openSettings('application'),
  };
};
