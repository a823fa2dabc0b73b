import { millisecondsInDay } from 'date-fns/constants';

import { type ActiveVerification, productIdSchema } from '@/src/models/entitlement';

import type { AppStoreTransaction, PlayPurchasesResponse, PurchasesResponse } from './nativeBillingModule';

/** Keeps access for an App Store subscriber who is offline when the subscription renews. */
const RENEWAL_MARGIN_MS = 3 * millisecondsInDay;
/** Applies when StoreKit lists a subscription whose dates have passed by the device clock. */
const OVERDUE_ENTITLEMENT_TTL_MS = millisecondsInDay;
/** Google Play gives no expiry date on the device. 31 days covers the rest of any paid month. */
const PLAY_CACHE_TTL_MS = 31 * millisecondsInDay;

/**
 * What a purchases query shows about the store account. `'unlisted'` means that StoreKit lists no
 * subscription but its device cache can be stale, so it is conclusive only after `syncPurchases`.
 */
export type AccountState =
  ActiveVerification | { status: 'inactive' | 'pending' | 'suspended' | 'unlisted' | 'unknown' };

export function getAccountState(response: PurchasesResponse, now: Date): AccountState {
  return response.store === 'appStore'
    ? getAppStoreState(response.transactions, now.getTime())
    : getPlayState(response, now.getTime());
}

function getAppStoreState(transactions: readonly AppStoreTransaction[], nowMs: number): AccountState {
  const current = transactions.find(
    ({ isCurrentEntitlement, isVerified }) => isCurrentEntitlement && isVerified,
  );
  if (current) {
    const accessEndMs = getAccessEndMs(current);
    return buildActiveState(
      current.productId,
      accessEndMs > nowMs ? accessEndMs : nowMs + OVERDUE_ENTITLEMENT_TTL_MS,
    );
  }
  if (transactions.some(({ isVerified }) => !isVerified)) {
    return { status: 'unknown' };
  }
  const haveAllEnded =
    transactions.length > 0 && transactions.every((transaction) => hasEnded(transaction, nowMs));
  return { status: haveAllEnded ? 'inactive' : 'unlisted' };
}

/** Treats missing renewal info as renewing, so that an offline check does not remove the margin. */
function getAccessEndMs({
  expirationMs = 0,
  gracePeriodExpirationMs = 0,
  willAutoRenew = true,
}: AppStoreTransaction): number {
  return Math.max(expirationMs, gracePeriodExpirationMs) + (willAutoRenew ? RENEWAL_MARGIN_MS : 0);
}

/** Offline, a subscription that has just renewed looks expired, so expiry counts only after the margin. */
function hasEnded(transaction: AppStoreTransaction, nowMs: number): boolean {
  const { isRevoked, isUpgraded, isInBillingRetry } = transaction;
  return isRevoked || isUpgraded || isInBillingRetry || getAccessEndMs(transaction) <= nowMs;
}

function getPlayState({ outcome, isOnline, purchases }: PlayPurchasesResponse, nowMs: number): AccountState {
  if (outcome !== 'ok') {
    return { status: 'unknown' };
  }
  const purchase = purchases.find(({ state }) => state === 'purchased');
  if (purchase) {
    return buildActiveState(purchase.productId, nowMs + PLAY_CACHE_TTL_MS);
  }
  // Offline, the Play Store can lose its cache and omit a subscription.
  if (!isOnline) {
    return { status: 'unknown' };
  }
  if (purchases.some(({ state }) => state === 'pending')) {
    return { status: 'pending' };
  }
  return { status: purchases.some(({ state }) => state === 'suspended') ? 'suspended' : 'inactive' };
}

function buildActiveState(productId: string, expiresAtMs: number): ActiveVerification {
  return {
    status: 'active',
    productId: productIdSchema.parse(productId),
    expiresAt: new Date(expiresAtMs).toISOString(),
  };
}
