import type {
  NativeBillingModule,
  NativeOffer,
  NativeOutcome,
  OffersResponse,
  PurchasesResponse,
} from '@/src/services/billing/nativeBillingModule';

/** The native side of billing. Each call is a Jest mock, so a test can make it reject or never settle. */
export class FakeNativeBillingModule implements NativeBillingModule {
  readonly queryOffers = jest.fn(async (): Promise<OffersResponse> => ({
    outcome: 'ok',
    offers: this.offers,
  }));
  readonly queryPurchases = jest.fn(async () => this.purchasesResponse);
  readonly purchaseProduct = jest.fn(async (): Promise<NativeOutcome> => 'userCancelled');
  private readonly listeners = new Set<() => void>();

  constructor(
    public offers: NativeOffer[],
    public purchasesResponse: PurchasesResponse,
  ) {}

  /** Makes the payment sheet end with `outcome`. Later queries return `nextResponse`. */
  setPurchaseOutcome(outcome: NativeOutcome, nextResponse = this.purchasesResponse): void {
    this.purchaseProduct.mockImplementation(async () => {
      this.purchasesResponse = nextResponse;
      return outcome;
    });
  }

  addListener(_eventName: 'onPurchasesChanged', listener: () => void): { remove(): void } {
    this.listeners.add(listener);
    return { remove: () => this.listeners.delete(listener) };
  }

  emitPurchasesChanged(): void {
    this.listeners.forEach((listener) => listener());
  }
}

export class FakeStoreKitModule extends FakeNativeBillingModule {
  readonly syncPurchases = jest.fn(async (): Promise<NativeOutcome> => 'ok');
}
