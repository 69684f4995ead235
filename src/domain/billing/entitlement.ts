import type { Entitlement, Purchase, Tier } from '@/types/billing';

export const FREE_ENTITLEMENT: Entitlement = {
  standard: false,
  pro: false,
  trialEndsAt: null,
  lastCheckedAt: null,
  productIds: [],
  willRenew: false,
};

export const addPurchase = (
  entitlement: Entitlement,
  { productId, willRenew, trialEndsAt }: Purchase,
): Entitlement => ({
  ...entitlement,
  // Every product includes Standard.
  standard: true,
  pro: entitlement.pro || productId === 'pro_lifetime',
  productIds: [...new Set([...entitlement.productIds, productId])],
  ...(productId === 'standard_yearly' && { willRenew, trialEndsAt }),
});

export const buildEntitlement = (
  purchases: Purchase[],
  checkedAt: Date,
): Entitlement =>
  purchases.reduce(addPurchase, {
    ...FREE_ENTITLEMENT,
    lastCheckedAt: checkedAt.toISOString(),
  });

export const getTier = ({ standard, pro }: Entitlement): Tier => {
  if (pro) {
    return 'pro';
  }
  return standard ? 'standard' : 'free';
};
