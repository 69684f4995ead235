import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export type StoreProduct = {
  productId: string;
  displayPrice: string;
  /** ISO 8601 duration such as `P7D`. Absent unless the account is eligible. */
  trialPeriod?: string;
};

export type StorePurchase = {
  productId: string;
  /** Not yet paid. Only Google Play lists such purchases. */
  isPending: boolean;
  willRenew: boolean;
  /** Milliseconds since the Unix epoch. Only StoreKit reports it. */
  trialEndsAtMs?: number;
};

/** A promise rejects with the code `cancelled` when the user dismisses the store's dialog. */
export interface Spec extends TurboModule {
  queryProducts(productIds: string[]): Promise<StoreProduct[]>;
  queryPurchases(): Promise<StorePurchase[]>;
  purchaseProduct(productId: string): Promise<StorePurchase>;
  /** Reloads the account's purchases from the store's server. */
  syncPurchases(): Promise<void>;
  readonly onPurchasesChanged: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('TrivalveBilling');
