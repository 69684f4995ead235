import { useTranslation } from 'react-i18next';

import {
  hasRedundantSubscription,
  PRODUCT_TIERS,
} from '@/domain/billing/offers';
import type { PurchaseOutcome } from '@/services/entitlementManager';
import { useEntitlementManager } from '@/store/EntitlementContext';
import { useServices } from '@/store/ServicesContext';
import { useShowToast } from '@/store/ToastContext';
import type { ProductId } from '@/types/billing';

type PurchaseActions = {
  buyProduct: (productId: ProductId) => Promise<PurchaseOutcome>;
  restorePurchases: () => void;
  openSubscriptionSettings: () => void;
};

/** Store actions that report their outcome in a toast, even after their screen closes. */
export const usePurchaseActions = (): PurchaseActions => {
  const { t } = useTranslation('billing');
  const { billing } = useServices();
  const manager = useEntitlementManager();
  const showToast = useShowToast();

  const showUnavailableToast = (): void =>
    showToast({ message: t('unavailable'), isError: true });

  return {
    buyProduct: async productId => {
      const outcome = await manager.buyProduct(productId);
      if (outcome === 'purchased') {
        showToast({
          message: t('unlocked', {
            tier: t(`tiers.${PRODUCT_TIERS[productId]}`),
          }),
          detail: hasRedundantSubscription(manager.getState().entitlement)
            ? t('cancelYearly.title')
            : undefined,
        });
      } else if (outcome === 'pending') {
        showToast({ message: t('status.pending') });
      } else if (outcome === 'unavailable') {
        showUnavailableToast();
      }
      return outcome;
    },

    restorePurchases: () => {
      manager.restorePurchases().then(outcome => {
        if (outcome === 'restored') {
          showToast({ message: t('restored') });
        } else if (outcome === 'empty') {
          showToast({ message: t('nothingToRestore') });
        } else if (outcome === 'unavailable') {
          showUnavailableToast();
        }
      });
    },

    openSubscriptionSettings: () => {
      billing.openSubscriptionSettings().catch(showUnavailableToast);
    },
  };
};
