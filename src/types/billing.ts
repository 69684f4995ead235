export const PRODUCT_IDS = [
  'standard_yearly',
  'standard_lifetime',
  'pro_lifetime',
] as const;
export type ProductId = (typeof PRODUCT_IDS)[number];

/** In ascending order: each tier includes those before it. */
export const TIERS = ['free', 'standard', 'pro'] as const;
export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'free'>;

export type Product = {
  id: ProductId;
  /** The billed price, formatted by the store in the account's currency. */
  displayPrice: string;
  /** `null` unless the account is eligible for a free trial. */
  trialDayCount: number | null;
};

/** A paid, active purchase. */
export type Purchase = {
  productId: ProductId;
  willRenew: boolean;
  trialEndsAt: string | null;
};

export type Entitlement = {
  standard: boolean;
  pro: boolean;
  /** For display only, never for access. Google Play does not report it. */
  trialEndsAt: string | null;
  /** `null` until the store has answered once. */
  lastCheckedAt: string | null;
  productIds: ProductId[];
  /** Whether the yearly plan will be billed again. */
  willRenew: boolean;
};

export type PurchaseResult =
  | { status: 'purchased'; purchase: Purchase }
  | { status: 'cancelled' }
  /** Awaits a parent's approval or a payment; a change event follows it. */
  | { status: 'pending' };

/** Each promise rejects when the store is unreachable or refuses the request. */
export type Billing = {
  getProducts(): Promise<Product[]>;
  purchase(productId: ProductId): Promise<PurchaseResult>;
  /** May ask for store credentials. Resolves to `null` when the user declines. */
  restore(): Promise<Entitlement | null>;
  getEntitlements(): Promise<Entitlement>;
  /** Reports changes made outside `purchase`. Returns the unsubscribe function. */
  addChangeListener(listener: () => void): () => void;
  openSubscriptionSettings(): Promise<void>;
};

export type Connectivity = {
  /** An unknown state counts as online. */
  checkIsOnline(): Promise<boolean>;
};
