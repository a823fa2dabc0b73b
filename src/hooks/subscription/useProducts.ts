import { useEffect, useState } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';
import type { ProductsResult } from '@/src/services/billing/billing';

type ProductsState = ProductsResult | { status: 'loading' };

/** Queries the store's products on mount and after each `reloadProducts`. */
export function useProducts(): { productsState: ProductsState; reloadProducts: () => void } {
  const { billing } = useServices();
  const [productsState, setProductsState] = useState<ProductsState>({ status: 'loading' });
  const isLoading = productsState.status === 'loading';

  useEffect(() => {
    if (isLoading) {
      void billing.getProducts().then(setProductsState);
    }
  }, [billing, isLoading]);

  return { productsState, reloadProducts: () => setProductsState({ status: 'loading' }) };
}
