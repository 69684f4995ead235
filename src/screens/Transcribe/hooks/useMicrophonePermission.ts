import { useCallback, useEffect, useState } from 'react';

import { useServices } from '@/store/ServicesContext';
import { useAppStateChange } from '@/store/useAppStateChange';
import type { PermissionStatus } from '@/types/microphone';

export type PermissionState = PermissionStatus | 'checking' | 'asking';

type Permission = { state: PermissionState; requestPermission: () => void };

/** Asks on mount, and checks again when the player returns from the system settings. */
export const useMicrophonePermission = (): Permission => {
  const { microphonePermission } = useServices();
  const [state, setState] = useState<PermissionState>('checking');

  const requestPermission = useCallback(async (): Promise<void> => {
    try {
      const status = await microphonePermission.check();
      if (status === 'requestable') {
        setState('asking');
        setState(await microphonePermission.request());
      } else {
        setState(status);
      }
    } catch {
      setState('unavailable');
    }
  }, [microphonePermission]);

  useEffect(() => {
    requestPermission();
  }, [requestPermission]);

  useAppStateChange(status => {
    // Closing the system dialog also activates the app.
    if (status === 'active' && state !== 'asking') {
      microphonePermission
        .check()
        .then(setState, () => setState('unavailable'));
    }
  });

  return { state, requestPermission };
};
