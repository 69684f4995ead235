import type { PaidFeature } from '@/types/navigation';

import { useAccess } from './useAccess';

type GatedAction = { onPress: () => void; tierLabel: string | undefined };

/** Returns a function that gives a menu action its tier label and its Paywall. */
export const useGatedAction = (): ((
  feature: PaidFeature,
  action: () => void,
) => GatedAction) => {
  const { getRequiredTierLabel, runWithAccess } = useAccess();
  return (feature, action) => ({
    onPress: () => runWithAccess(feature, action),
    tierLabel: getRequiredTierLabel(feature),
  });
};
