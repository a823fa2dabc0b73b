import { EventEmitter } from 'node:events';

import type { AppStateStatus } from 'react-native';

import { FakeClock } from '@/dev/FakeClock';
import type {
  AppStoreTransaction,
  NativeBillingModule,
  NativeOffer,
  PlayPurchase,
  PlayPurchasesResponse,
  PurchasesResponse,
} from '@/src/services/billing/nativeBillingModule';
import { StoreBilling } from '@/src/services/billing/StoreBilling';
import type { AppStateEmitter } from '@/src/services/billing/timeouts';

import { FakeNativeBillingModule, FakeStoreKitModule } from './FakeNativeBillingModule';

const MONTHLY_OFFER: NativeOffer = { productId: 'full_monthly', displayPrice: '£3.49', billingPeriod: 'P1M' };
const YEARLY_OFFER: NativeOffer = { productId: 'full_yearly', displayPrice: '£24.99', billingPeriod: 'P1Y' };

/** Each of `overridesList` changes a current monthly subscription that ends on 1 July 2027 and does not renew. */
export function buildAppStoreResponse(...overridesList: Partial<AppStoreTransaction>[]): PurchasesResponse {
  const transactions = overridesList.map((overrides) => ({
    productId: 'full_monthly',
    isCurrentEntitlement: true,
    isVerified: true,
    expirationMs: Date.parse('2027-07-01T09:00:00.000Z'),
    willAutoRenew: false,
    ...overrides,
  }));
  return { store: 'appStore', transactions };
}

/** Returns a successful online query that lists one monthly purchase for each of `states`. */
export function buildPlayResponse(...states: PlayPurchase['state'][]): PlayPurchasesResponse {
  const purchases = states.map((state) => ({ productId: 'full_monthly', state }));
  return { store: 'googlePlay', outcome: 'ok', isOnline: true, purchases };
}

export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}

function setUpBilling<Module extends NativeBillingModule>(nativeModule: Module, platform: 'ios' | 'android') {
  const emitter = new EventEmitter();
  const appState: AppStateEmitter = {
    addEventListener: (type, listener) => {
      emitter.on(type, listener);
      return { remove: () => emitter.off(type, listener) };
    },
  };
  const billing = new StoreBilling(
    nativeModule,
    new FakeClock('2027-06-15T09:00:00.000Z'),
    appState,
    platform,
  );
  return {
    billing,
    nativeModule,
    buyMonthly: (signal = new AbortController().signal) => billing.buy('full_monthly', signal),
    setAppState: (status: AppStateStatus) => emitter.emit('change', status),
  };
}

/** Creates `StoreBilling` for iOS, with the clock at 09:00 UTC on 15 June 2027. */
export function setUpAppStore(response = buildAppStoreResponse()) {
  return setUpBilling(new FakeStoreKitModule([YEARLY_OFFER, MONTHLY_OFFER], response), 'ios');
}

/** Creates `StoreBilling` for Android, with the clock at 09:00 UTC on 15 June 2027. */
export function setUpGooglePlay(response = buildPlayResponse()) {
  const offers = [
    { ...MONTHLY_OFFER, basePlanId: 'monthly', offerId: null, offerToken: 'monthly-token' },
    { ...YEARLY_OFFER, basePlanId: 'yearly', offerId: null, offerToken: 'yearly-token' },
  ];
  return setUpBilling(new FakeNativeBillingModule(offers, response), 'android');
}
