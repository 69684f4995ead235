import moment from 'moment';

import { buildEntitlement } from '@/domain/billing/entitlement';
import {
  PRODUCT_IDS,
  type Billing,
  type Entitlement,
  type Product,
  type ProductId,
  type Purchase,
  type PurchaseResult,
  type Tier,
} from '@/types/billing';

export const SLOW_RESPONSE_MS = 3000;
const TRIAL_DAY_COUNT = 7;

const DISPLAY_PRICES: Record<ProductId, string> = {
  standard_yearly: '$9.99',
  standard_lifetime: '$19.99',
  pro_lifetime: '$34.99',
};

const TIER_PURCHASES: Record<Tier, Purchase[]> = {
  free: [],
  standard: [
    { productId: 'standard_yearly', willRenew: true, trialEndsAt: null },
  ],
  pro: [{ productId: 'pro_lifetime', willRenew: false, trialEndsAt: null }],
};

type FakeBillingBehavior =
  'success' | 'cancelled' | 'slow' | 'unreachable' | 'pending';

type FakeBillingOptions = {
  /** `standard` is the yearly plan. */
  tier?: Tier;
  behavior?: FakeBillingBehavior;
  /** Replaces the purchases that `tier` implies. */
  purchases?: Purchase[];
  /** Receives the account's purchases after each new one. */
  onPurchase?: (purchases: Purchase[]) => void;
};

/** An in-memory store account. */
export class FakeBilling implements Billing {
  behavior: FakeBillingBehavior;
  purchases: Purchase[];
  isTrialEligible: boolean;
  readonly requestedProductIds: ProductId[] = [];
  hasOpenedSubscriptionSettings = false;

  private readonly changeListeners = new Set<() => void>();
  private readonly onPurchase: FakeBillingOptions['onPurchase'];

  constructor({
    tier = 'free',
    behavior = 'success',
    purchases = TIER_PURCHASES[tier],
    onPurchase,
  }: FakeBillingOptions = {}) {
    this.behavior = behavior;
    this.purchases = purchases;
    this.isTrialEligible = purchases.length === 0;
    this.onPurchase = onPurchase;
  }

  async getProducts(): Promise<Product[]> {
    await this.simulateRequest();
    return PRODUCT_IDS.map(id => ({
      id,
      displayPrice: DISPLAY_PRICES[id],
      trialDayCount: this.hasTrial(id) ? TRIAL_DAY_COUNT : null,
    }));
  }

  async purchase(productId: ProductId): Promise<PurchaseResult> {
    this.requestedProductIds.push(productId);
    await this.simulateRequest();
    return this.behavior === 'cancelled' || this.behavior === 'pending'
      ? { status: this.behavior }
      : { status: 'purchased', purchase: this.recordPurchase(productId) };
  }

  restore(): Promise<Entitlement | null> {
    return this.getEntitlements();
  }

  /** A slow answer describes the account at the time of the request. */
  async getEntitlements(): Promise<Entitlement> {
    const entitlement = buildEntitlement(this.purchases, new Date());
    await this.simulateRequest();
    return entitlement;
  }

  addChangeListener(listener: () => void): () => void {
    this.changeListeners.add(listener);
    return () => this.changeListeners.delete(listener);
  }

  async openSubscriptionSettings(): Promise<void> {
    this.hasOpenedSubscriptionSettings = true;
  }

  /** Completes a purchase outside the app, as a parent's approval does. */
  approvePurchase(productId: ProductId): void {
    this.recordPurchase(productId);
    this.changeListeners.forEach(listener => listener());
  }

  private hasTrial(productId: ProductId): boolean {
    return productId === 'standard_yearly' && this.isTrialEligible;
  }

  private recordPurchase(productId: ProductId): Purchase {
    const purchase = {
      productId,
      willRenew: productId === 'standard_yearly',
      trialEndsAt: this.hasTrial(productId)
        ? moment().add(TRIAL_DAY_COUNT, 'days').toISOString()
        : null,
    };
    this.purchases = [...this.purchases, purchase];
    this.isTrialEligible = false;
    this.onPurchase?.(this.purchases);
    return purchase;
  }

  private async simulateRequest(): Promise<void> {
    if (this.behavior === 'unreachable') {
      throw new Error(
        'FakeBilling rejected the request: behavior is unreachable',
      );
    }
    if (this.behavior === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESPONSE_MS));
    }
  }
}
