import {
  PRODUCT_IDS,
  type Entitlement,
  type PaidTier,
  type ProductId,
} from '@/types/billing';

/** `included`: a product that the user owns makes this one unnecessary. */
export type OfferStatus = 'available' | 'pending' | 'owned' | 'included';

export type Offer = { productId: ProductId; status: OfferStatus };

export const PRODUCT_TIERS: Record<ProductId, PaidTier> = {
  standard_yearly: 'standard',
  standard_lifetime: 'standard',
  pro_lifetime: 'pro',
};

const SUPERSEDING_PRODUCT_IDS: Record<ProductId, ProductId[]> = {
  standard_yearly: ['standard_lifetime', 'pro_lifetime'],
  standard_lifetime: ['pro_lifetime'],
  pro_lifetime: [],
};

const isSuperseded = (
  productId: ProductId,
  { productIds }: Entitlement,
): boolean =>
  SUPERSEDING_PRODUCT_IDS[productId].some(id => productIds.includes(id));

/** Neither store cancels the yearly plan when a lifetime product is bought. */
export const hasRedundantSubscription = (entitlement: Entitlement): boolean =>
  entitlement.willRenew && isSuperseded('standard_yearly', entitlement);

const getOfferStatus = (
  productId: ProductId,
  entitlement: Entitlement,
  pendingProductIds: ProductId[],
): OfferStatus => {
  if (isSuperseded(productId, entitlement)) {
    return 'included';
  }
  if (entitlement.productIds.includes(productId)) {
    return 'owned';
  }
  return pendingProductIds.includes(productId) ? 'pending' : 'available';
};

/** Every product, starting with those of `leadingTier`. */
export const listOffers = (
  leadingTier: PaidTier,
  entitlement: Entitlement,
  pendingProductIds: ProductId[],
): Offer[] =>
  [
    ...PRODUCT_IDS.filter(id => PRODUCT_TIERS[id] === leadingTier),
    ...PRODUCT_IDS.filter(id => PRODUCT_TIERS[id] !== leadingTier),
  ].map(productId => ({
    productId,
    status: getOfferStatus(productId, entitlement, pendingProductIds),
  }));
