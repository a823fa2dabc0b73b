import type { ProductId } from './entitlement';

export interface BillingPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

/** A subscription as the store sells it. */
export interface Product {
  id: ProductId;
  /** The full renewal price, formatted by the store in the account's currency. */
  displayPrice: string;
  period: BillingPeriod;
}
