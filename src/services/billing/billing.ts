import type { ActiveVerification, ProductId, Verification } from '@/src/models/entitlement';
import type { SubscriptionProduct } from '@/src/models/subscriptionProduct';

/** `'unavailable'` means that this device or account cannot buy, for example while signed out. */
export type ProductsResult =
  { status: 'loaded'; products: SubscriptionProduct[] } | { status: 'unavailable' | 'failed' };

/** `'alreadyOwned'` means that the account has a subscription that gives no access, such as one on hold. */
export type ExistingPurchase = ActiveVerification | { status: 'pending' | 'alreadyOwned' };

export type PurchaseResult =
  ExistingPurchase | { status: 'cancelled' | 'unverified' | 'unavailable' | 'failed' };

/** `'interrupted'` means that sign-in was cancelled, which StoreKit also reports when offline. */
export type RestoreResult =
  ExistingPurchase | { status: 'nothingFound' | 'interrupted' | 'unavailable' | 'failed' };

/** The app store's subscription API. No method rejects: each failure is a result status. */
export interface Billing {
  getProducts(): Promise<ProductsResult>;
  /** Aborting `signal` stops the payment sheet from opening. It cannot close a sheet that is open. */
  buy(productId: ProductId, signal: AbortSignal): Promise<PurchaseResult>;
  /** Can prompt for sign-in, so only a user action may call it. */
  restore(): Promise<RestoreResult>;
  getEntitlement(): Promise<Verification>;
  /** Calls `listener` when a purchase completes or changes later. Returns a function that removes it. */
  addPurchaseListener(listener: () => void): () => void;
}
