import { useEffect, useState } from 'react';

import { useEntitlementManager } from '@/store/EntitlementContext';
import type { Product } from '@/types/billing';

type ProductsState =
  | { status: 'loading' }
  | { status: 'unavailable'; retry: () => void }
  | { status: 'loaded'; products: Product[] };

const LOADING_STATE: ProductsState = { status: 'loading' };

export const useProducts = (): ProductsState => {
  const { loadProducts } = useEntitlementManager();
  const [state, setState] = useState<ProductsState>(LOADING_STATE);
  const isLoading = state.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      loadProducts().then(
        products => setState({ status: 'loaded', products }),
        () =>
          setState({
            status: 'unavailable',
            retry: () => setState(LOADING_STATE),
          }),
      );
    }
  }, [isLoading, loadProducts]);

  return state;
};
