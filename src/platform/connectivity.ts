import NetInfo from '@react-native-community/netinfo';

import type { Connectivity } from '@/types/billing';

export const createConnectivity = (): Connectivity => {
  // The default probes a Google server every minute on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    // Without the probe `isInternetReachable` is always false on iOS.
    checkIsOnline: async () => (await NetInfo.fetch()).isConnected !== false,
  };
};
