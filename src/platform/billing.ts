import { Linking, Platform } from 'react-native';
import moment from 'moment';

import { buildEntitlement } from '@/domain/billing/entitlement';
import NativeBilling, { type StorePurchase } from '@/specs/NativeBilling';
import {
  PRODUCT_IDS,
  type Billing,
  type Entitlement,
  type ProductId,
  type Purchase,
} from '@/types/billing';

const APP_STORE_SUBSCRIPTIONS_URL =
  'https://apps.apple.com/account/subscriptions';
const GOOGLE_PLAY_SUBSCRIPTIONS_URL =
  'https://play.google.com/store/account/subscriptions?sku=standard_yearly&package=com.trivalve.app';

const isProductId = (value: string): value is ProductId =>
  PRODUCT_IDS.some(productId => productId === value);

const isCancellation = (error: unknown): boolean =>
  error instanceof Object && 'code' in error && error.code === 'cancelled';

const convertPurchase = (
  productId: ProductId,
  { willRenew, trialEndsAtMs }: StorePurchase,
): Purchase => ({
  productId,
  willRenew,
  trialEndsAt: trialEndsAtMs ? new Date(trialEndsAtMs).toISOString() : null,
});

const getEntitlements = async (): Promise<Entitlement> => {
  const purchases = (await NativeBilling.queryPurchases()).flatMap(purchase =>
    isProductId(purchase.productId) && !purchase.isPending
      ? [convertPurchase(purchase.productId, purchase)]
      : [],
  );
  return buildEntitlement(purchases, new Date());
};

export const createBilling = (): Billing => ({
  getEntitlements,

  getProducts: async () =>
    (await NativeBilling.queryProducts([...PRODUCT_IDS])).flatMap(
      ({ productId, displayPrice, trialPeriod }) =>
        isProductId(productId)
          ? [
              {
                id: productId,
                displayPrice,
                trialDayCount: trialPeriod
                  ? moment.duration(trialPeriod).asDays()
                  : null,
              },
            ]
          : [],
    ),

  purchase: async productId => {
    try {
      const purchase = await NativeBilling.purchaseProduct(productId);
      return purchase.isPending
        ? { status: 'pending' }
        : {
            status: 'purchased',
            purchase: convertPurchase(productId, purchase),
          };
    } catch (error) {
      if (isCancellation(error)) {
        return { status: 'cancelled' };
      }
      throw error;
    }
  },

  restore: async () => {
    try {
      await NativeBilling.syncPurchases();
    } catch (error) {
      if (isCancellation(error)) {
        return null;
      }
      throw error;
    }
    return getEntitlements();
  },

  addChangeListener: listener => {
    const subscription = NativeBilling.onPurchasesChanged(() => listener());
    return () => subscription.remove();
  },

  openSubscriptionSettings: () =>
    Linking.openURL(
      Platform.OS === 'ios'
        ? APP_STORE_SUBSCRIPTIONS_URL
        : GOOGLE_PLAY_SUBSCRIPTIONS_URL,
    ),
});
