import { addPurchase, getTier } from '@/domain/billing/entitlement';
import type {
  Billing,
  Connectivity,
  Entitlement,
  Product,
  ProductId,
  PurchaseResult,
} from '@/types/billing';

export type EntitlementState = {
  entitlement: Entitlement;
  /** The product being bought, or a restore. One runs at a time. */
  activeOperation: ProductId | 'restore' | null;
};

/** `busy`: another operation was running, so the store was not called. */
type OperationFailure = 'unavailable' | 'busy';
export type PurchaseOutcome = PurchaseResult['status'] | OperationFailure;
type RestoreOutcome = 'restored' | 'empty' | 'cancelled' | OperationFailure;

export type EntitlementManager = {
  getState(): EntitlementState;
  subscribe(listener: () => void): () => void;
  /** Rejects when the device is offline, or the store is unreachable or sells nothing. */
  loadProducts(): Promise<Product[]>;
  /** Keeps the current entitlement unless the store answers. */
  refreshEntitlement(): Promise<void>;
  buyProduct(productId: ProductId): Promise<PurchaseOutcome>;
  restorePurchases(): Promise<RestoreOutcome>;
};

type EntitlementManagerOptions = {
  billing: Billing;
  connectivity: Connectivity;
  cachedEntitlement: Entitlement;
  saveEntitlement: (entitlement: Entitlement) => void;
};

/** Orders the store's answers, so that an older one never replaces a newer one. */
export const createEntitlementManager = ({
  billing,
  connectivity,
  cachedEntitlement,
  saveEntitlement,
}: EntitlementManagerOptions): EntitlementManager => {
  const listeners = new Set<() => void>();
  let state: EntitlementState = {
    entitlement: cachedEntitlement,
    activeOperation: null,
  };
  // A refresh is numbered when it starts; a purchase or restore when it ends.
  let issuedSequenceNumber = 0;
  let appliedSequenceNumber = 0;

  const updateState = (changes: Partial<EntitlementState>): void => {
    state = { ...state, ...changes };
    listeners.forEach(listener => listener());
  };

  const applyEntitlement = (
    entitlement: Entitlement,
    sequenceNumber = ++issuedSequenceNumber,
  ): void => {
    if (sequenceNumber > appliedSequenceNumber) {
      appliedSequenceNumber = sequenceNumber;
      updateState({ entitlement });
      saveEntitlement(entitlement);
    }
  };

  const assertOnline = async (): Promise<void> => {
    if (!(await connectivity.checkIsOnline())) {
      throw new Error('The store is unreachable: the device is offline');
    }
  };

  const runExclusively = async <Outcome>(
    activeOperation: ProductId | 'restore',
    operation: () => Promise<Outcome>,
  ): Promise<Outcome | OperationFailure> => {
    if (state.activeOperation) {
      return 'busy';
    }
    updateState({ activeOperation });
    try {
      await assertOnline();
      return await operation();
    } catch {
      return 'unavailable';
    } finally {
      updateState({ activeOperation: null });
    }
  };

  return {
    getState: () => state,

    subscribe: listener => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    loadProducts: async () => {
      await assertOnline();
      const products = await billing.getProducts();
      if (products.length === 0) {
        throw new Error('The store returned none of PRODUCT_IDS');
      }
      return products;
    },

    refreshEntitlement: async () => {
      const sequenceNumber = ++issuedSequenceNumber;
      try {
        // Offline, StoreKit answers from its own cache, which can be empty.
        await assertOnline();
        applyEntitlement(await billing.getEntitlements(), sequenceNumber);
      } catch {
        // The cached entitlement stays valid until a later refresh succeeds.
      }
    },

    buyProduct: productId =>
      runExclusively(productId, async () => {
        const result = await billing.purchase(productId);
        if (result.status === 'purchased') {
          applyEntitlement(addPurchase(state.entitlement, result.purchase));
        }
        return result.status;
      }),

    restorePurchases: () =>
      runExclusively('restore', async () => {
        const entitlement = await billing.restore();
        if (!entitlement) {
          return 'cancelled';
        }
        applyEntitlement(entitlement);
        return getTier(entitlement) === 'free' ? 'empty' : 'restored';
      }),
  };
};
