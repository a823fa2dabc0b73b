/** The contract with the Swift and Kotlin code in modules/store-billing. */

/** A StoreKit result or error, or a Google Play response code. `'error'` stands for all the others. */
export type NativeOutcome =
  | 'ok'
  | 'pending'
  | 'unverified'
  | 'userCancelled'
  | 'itemAlreadyOwned'
  | 'purchaseNotAllowed'
  | 'productUnavailable'
  | 'billingUnavailable'
  | 'featureNotSupported'
  | 'error';

/** The optional fields come only from Google Play. */
export interface NativeOffer {
  productId: string;
  displayPrice: string;
  /** An ISO 8601 period, such as `P1M`. */
  billingPeriod: string;
  basePlanId?: string;
  /** `null` for the base plan itself. */
  offerId?: string | null;
  offerToken?: string;
}

export interface OffersResponse {
  outcome: NativeOutcome;
  offers?: NativeOffer[];
}

/** The optional fields are absent when unverified. The last three also need StoreKit's renewal info. */
export interface AppStoreTransaction {
  productId: string;
  /** False for the latest transaction of a product that `Transaction.currentEntitlements` omits. */
  isCurrentEntitlement: boolean;
  isVerified: boolean;
  isRevoked?: boolean;
  isUpgraded?: boolean;
  expirationMs?: number;
  gracePeriodExpirationMs?: number;
  willAutoRenew?: boolean;
  isInBillingRetry?: boolean;
}

export interface PlayPurchase {
  productId: string;
  /** `'suspended'` means paused, or on hold after a declined renewal. */
  state: 'purchased' | 'pending' | 'suspended' | 'unspecified';
}

export interface PlayPurchasesResponse {
  store: 'googlePlay';
  outcome: NativeOutcome;
  isOnline: boolean;
  purchases: PlayPurchase[];
}

export type PurchasesResponse =
  PlayPurchasesResponse | { store: 'appStore'; transactions: AppStoreTransaction[] };

export interface NativeBillingModule {
  queryOffers(productIds: readonly string[]): Promise<OffersResponse>;
  /** Opens the payment sheet for a product that `queryOffers` returned, then finishes or acknowledges. */
  purchaseProduct(productId: string, offerToken: string | null): Promise<NativeOutcome>;
  /** On Android, also acknowledges each purchase that is not acknowledged yet. */
  queryPurchases(productIds: readonly string[]): Promise<PurchasesResponse>;
  /** iOS only: calls `AppStore.sync()`, which prompts for sign-in. */
  syncPurchases?(): Promise<NativeOutcome>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
}
