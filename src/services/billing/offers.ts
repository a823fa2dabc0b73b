import type { ProductId } from '@/src/models/entitlement';
import { parseBillingPeriod, type SubscriptionProduct } from '@/src/models/subscriptionProduct';

import type { NativeOffer } from './nativeBillingModule';

const PLAY_BASE_PLAN_IDS: Record<ProductId, string> = { full_monthly: 'monthly', full_yearly: 'yearly' };

/** Returns the full-price offer of `productId`. Google Play lists it among promotions, in no set order. */
export function findBaseOffer(offers: readonly NativeOffer[], productId: ProductId): NativeOffer | undefined {
  return offers.find(
    (offer) =>
      offer.productId === productId &&
      !offer.offerId &&
      (offer.basePlanId === undefined || offer.basePlanId === PLAY_BASE_PLAN_IDS[productId]),
  );
}

/** Returns `null` if `offers` has no base offer with a valid period for `productId`. */
export function buildProduct(
  offers: readonly NativeOffer[],
  productId: ProductId,
): SubscriptionProduct | null {
  const offer = findBaseOffer(offers, productId);
  const period = offer && parseBillingPeriod(offer.billingPeriod);
  return period ? { id: productId, displayPrice: offer.displayPrice, period } : null;
}
