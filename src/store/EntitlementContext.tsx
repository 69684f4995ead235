import {
  createContext,
  useEffect,
  useState,
  useSyncExternalStore,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

import { getTier } from '@/domain/billing/entitlement';
import {
  createEntitlementManager,
  type EntitlementManager,
  type EntitlementState,
} from '@/services/entitlementManager';
import {
  readEntitlement,
  writeEntitlement,
} from '@/services/entitlementRepository';
import type { Entitlement, Tier } from '@/types/billing';

import { useRetryableSave } from './SaveFailureContext';
import { useServices } from './ServicesContext';
import { useStorage, useStoredState } from './StorageContext';
import { useAppStateChange } from './useAppStateChange';
import { useRequiredContext } from './useRequiredContext';

const EntitlementContext = createContext<EntitlementManager | null>(null);

const LoadedEntitlementProvider = ({
  cachedEntitlement,
  children,
}: PropsWithChildren<{ cachedEntitlement: Entitlement }>): ReactNode => {
  const { billing, connectivity } = useServices();
  const { recordStore } = useStorage();
  const runSave = useRetryableSave();
  const [manager] = useState(() =>
    createEntitlementManager({
      billing,
      connectivity,
      cachedEntitlement,
      saveEntitlement: entitlement =>
        runSave(
          () =>
            recordStore.runTransaction(transaction =>
              writeEntitlement(transaction, entitlement),
            ),
          'entitlement',
        ),
    }),
  );

  useEffect(() => {
    manager.refreshEntitlement();
    return billing.addChangeListener(manager.refreshEntitlement);
  }, [billing, manager]);

  useAppStateChange(status => {
    if (status === 'active') {
      manager.refreshEntitlement();
    }
  });

  return <EntitlementContext value={manager}>{children}</EntitlementContext>;
};

export const EntitlementProvider = ({
  children,
}: PropsWithChildren): ReactNode => {
  const [cachedEntitlement] = useStoredState(readEntitlement);
  return (
    cachedEntitlement && (
      <LoadedEntitlementProvider cachedEntitlement={cachedEntitlement}>
        {children}
      </LoadedEntitlementProvider>
    )
  );
};

export const useEntitlementManager = (): EntitlementManager =>
  useRequiredContext(EntitlementContext, 'EntitlementProvider');

export const useEntitlementState = (): EntitlementState => {
  const { subscribe, getState } = useEntitlementManager();
  return useSyncExternalStore(subscribe, getState);
};

/** Re-renders only when the tier changes, not on every refresh. */
export const useTier = (): Tier => {
  const { subscribe, getState } = useEntitlementManager();
  return useSyncExternalStore(subscribe, () => getTier(getState().entitlement));
};
