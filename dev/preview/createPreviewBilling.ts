import type { Billing } from '@/types/billing';

import { getPreviewOption } from './previewOptions';
import { FakeBilling } from '../fakes/FakeBilling';

const PURCHASES_KEY = 'fakeStorePurchases';

/**
 * Purchases survive a reload, as those of a store account do. The `tier` URL
 * parameter replaces the account's purchases.
 */
export const createPreviewBilling = (): Billing => {
  if (new URLSearchParams(location.search).has('tier')) {
    localStorage.removeItem(PURCHASES_KEY);
  }
  const storedPurchases = localStorage.getItem(PURCHASES_KEY);
  return new FakeBilling({
    tier: getPreviewOption('tier'),
    behavior: getPreviewOption('billing'),
    purchases: storedPurchases ? JSON.parse(storedPurchases) : undefined,
    onPurchase: purchases =>
      localStorage.setItem(PURCHASES_KEY, JSON.stringify(purchases)),
  });
};
