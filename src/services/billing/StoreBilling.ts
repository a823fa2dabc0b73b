import type { PlatformOSType } from 'react-native';

import { type ProductId, productIdSchema, type Verification } from '@/src/models/entitlement';

import type { Clock } from '../clock';
import { type AccountState, getAccountState } from './accountState';
import type { Billing, ExistingPurchase, ProductsResult, PurchaseResult, RestoreResult } from './billing';
import type { NativeBillingModule, NativeOffer, NativeOutcome, OffersResponse } from './nativeBillingModule';
import { buildProduct, findBaseOffer } from './offers';
import { applyForegroundTimeout, applyQueryTimeout, type AppStateEmitter } from './timeouts';

const PRODUCT_IDS = productIdSchema.options;
/** A store can list a purchase a moment after it reports the payment. */
export const VERIFICATION_RETRY_DELAY_MS = 2_000;
const UNAVAILABLE_OUTCOMES: readonly NativeOutcome[] = [
  'purchaseNotAllowed',
  'productUnavailable',
  'billingUnavailable',
  'featureNotSupported',
];

/** Turns the native module's plain data into `Billing` results. */
export class StoreBilling implements Billing {
  constructor(
    private readonly nativeModule: NativeBillingModule,
    private readonly clock: Clock,
    private readonly appState: AppStateEmitter,
    private readonly platform: PlatformOSType,
  ) {}

  async getProducts(): Promise<ProductsResult> {
    const { outcome, offers = [] } = await this.queryOffers();
    const products = PRODUCT_IDS.flatMap((productId) => buildProduct(offers, productId) ?? []);
    return products.length > 0 ? { status: 'loaded', products } : buildFailure(outcome);
  }

  async buy(productId: ProductId, signal: AbortSignal): Promise<PurchaseResult> {
    // Google Play rejects stale product details.
    const [{ outcome, offers = [] }, account] = await Promise.all([this.queryOffers(), this.queryAccount()]);
    if (signal.aborted) {
      return { status: 'cancelled' };
    }
    // Google Play treats the plans as unrelated, and would bill for both.
    const existingPurchase = getExistingPurchase(account);
    if (existingPurchase) {
      return existingPurchase;
    }
    const offer = findBaseOffer(offers, productId);
    if (!offer) {
      return buildFailure(outcome === 'ok' ? 'productUnavailable' : outcome);
    }
    // An unknown account may own the other plan. On iOS, the subscription group prevents double billing.
    if (account.status === 'unknown' && this.platform === 'android') {
      return { status: 'failed' };
    }
    return this.verifyPurchase(await this.openPaymentSheet(offer));
  }

  async restore(): Promise<RestoreResult> {
    const syncOutcome = (await this.nativeModule.syncPurchases?.().catch(() => 'error')) ?? 'ok';
    if (syncOutcome !== 'ok') {
      return { status: syncOutcome === 'userCancelled' ? 'interrupted' : 'failed' };
    }
    const account = await this.queryAccount();
    return (
      getExistingPurchase(account) ?? { status: account.status === 'unknown' ? 'failed' : 'nothingFound' }
    );
  }

  async getEntitlement(): Promise<Verification> {
    const account = await this.queryAccount();
    if (account.status === 'active') {
      return account;
    }
    return { status: account.status === 'unknown' || account.status === 'unlisted' ? 'unknown' : 'inactive' };
  }

  addPurchaseListener(listener: () => void): () => void {
    const subscription = this.nativeModule.addListener('onPurchasesChanged', listener);
    return () => subscription.remove();
  }

  private queryOffers(): Promise<OffersResponse> {
    return applyQueryTimeout(this.nativeModule.queryOffers(PRODUCT_IDS)).catch(() => ({ outcome: 'error' }));
  }

  private queryAccount(): Promise<AccountState> {
    return applyQueryTimeout(this.nativeModule.queryPurchases(PRODUCT_IDS))
      .then((response) => getAccountState(response, this.clock.getNow()))
      .catch(() => ({ status: 'unknown' }));
  }

  private openPaymentSheet({ productId, offerToken }: NativeOffer): Promise<NativeOutcome | 'timeout'> {
    const purchase = this.nativeModule
      .purchaseProduct(productId, offerToken ?? null)
      .catch(() => 'error' as const);
    // Google Play can omit its callback if the app goes to the background while the sheet is open.
    return this.platform === 'android' ? applyForegroundTimeout(purchase, this.appState) : purchase;
  }

  private async verifyPurchase(outcome: NativeOutcome | 'timeout'): Promise<PurchaseResult> {
    switch (outcome) {
      case 'ok':
        return this.verifyCompletedPayment();
      case 'pending':
      case 'unverified':
        return { status: outcome };
      case 'userCancelled':
        return { status: 'cancelled' };
      case 'itemAlreadyOwned':
        return this.queryPurchaseResult({ status: 'alreadyOwned' });
      case 'timeout':
        return this.queryPurchaseResult({ status: 'cancelled' });
      case 'error':
        return this.queryPurchaseResult({ status: 'failed' });
      default:
        return buildFailure(outcome);
    }
  }

  /** StoreKit can report success with an old, expired transaction, so only the account's state counts. */
  private async verifyCompletedPayment(): Promise<PurchaseResult> {
    const account = await this.queryAccount();
    if (account.status === 'active') {
      return account;
    }
    await new Promise((resolve) => setTimeout(resolve, VERIFICATION_RETRY_DELAY_MS));
    return this.queryPurchaseResult({ status: 'unverified' });
  }

  private async queryPurchaseResult(defaultResult: PurchaseResult): Promise<PurchaseResult> {
    return getExistingPurchase(await this.queryAccount()) ?? defaultResult;
  }
}

function getExistingPurchase(account: AccountState): ExistingPurchase | null {
  switch (account.status) {
    case 'active':
      return account;
    case 'pending':
      return { status: 'pending' };
    case 'suspended':
      return { status: 'alreadyOwned' };
    default:
      return null;
  }
}

function buildFailure(outcome: NativeOutcome): { status: 'unavailable' | 'failed' } {
  return { status: UNAVAILABLE_OUTCOMES.includes(outcome) ? 'unavailable' : 'failed' };
}
