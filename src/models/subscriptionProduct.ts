import type { ProductId } from './entitlement';

interface BillingPeriod {
  count: number;
  unit: 'day' | 'week' | 'month' | 'year';
}

/** A subscription as the store sells it. */
export interface SubscriptionProduct {
  id: ProductId;
  /** The full renewal price, formatted by the store in the account's currency. */
  displayPrice: string;
  period: BillingPeriod;
}

export const SUBSCRIPTION_NAMES: Record<ProductId, string> = {
  full_monthly: 'Monthly',
  full_yearly: 'Yearly',
};

const UNITS_BY_DESIGNATOR: Record<string, BillingPeriod['unit']> = {
  D: 'day',
  W: 'week',
  M: 'month',
  Y: 'year',
};

/** Parses an ISO 8601 period of one unit, such as `P3M`. Returns `null` for any other text. */
export function parseBillingPeriod(isoPeriod: string): BillingPeriod | null {
  const match = /^P(\d+)([DWMY])$/.exec(isoPeriod);
  return match && { count: Number(match[1]), unit: UNITS_BY_DESIGNATOR[match[2]] };
}

/** Formats the renewal price as "£4.99 a month" or "£12.99 every 3 months". */
export function formatRenewalPrice({ displayPrice, period }: SubscriptionProduct): string {
  return period.count === 1
    ? `${displayPrice} a ${period.unit}`
    : `${displayPrice} every ${period.count} ${period.unit}s`;
}
