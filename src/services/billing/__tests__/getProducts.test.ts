import { createPendingPromise, setUpAppStore, setUpGooglePlay } from '@/test/billing/setUpStoreBilling';

import type { OffersResponse } from '../nativeBillingModule';
import { QUERY_TIMEOUT_MS } from '../timeouts';

const MONTHLY = { id: 'full_monthly', displayPrice: '£3.49', period: { count: 1, unit: 'month' } };
const YEARLY = { id: 'full_yearly', displayPrice: '£24.99', period: { count: 1, unit: 'year' } };

describe('StoreBilling.getProducts', () => {
  it("returns the store's prices and periods, monthly first", async () => {
    const { billing } = setUpAppStore();

    expect(await billing.getProducts()).toEqual({ status: 'loaded', products: [MONTHLY, YEARLY] });
  });

  it.each([
    ['a promotional offer', { offerId: 'spring' }],
    ['another base plan', { basePlanId: 'prepaid' }],
  ])('skips %s that Google Play lists first', async (_description, overrides) => {
    const { billing, nativeModule } = setUpGooglePlay();
    nativeModule.offers.unshift({ ...nativeModule.offers[0], displayPrice: '£0.99', ...overrides });

    expect(await billing.getProducts()).toEqual({ status: 'loaded', products: [MONTHLY, YEARLY] });
  });

  it('omits a product that the store does not return', async () => {
    const { billing, nativeModule } = setUpGooglePlay();
    nativeModule.offers.pop();

    expect(await billing.getProducts()).toEqual({ status: 'loaded', products: [MONTHLY] });
  });

  it.each<[OffersResponse, string]>([
    [{ outcome: 'ok', offers: [] }, 'failed'],
    [{ outcome: 'error' }, 'failed'],
    [{ outcome: 'billingUnavailable', offers: [] }, 'unavailable'],
  ])('maps %j to %s', async (response, expectedStatus) => {
    const { billing, nativeModule } = setUpGooglePlay();
    nativeModule.queryOffers.mockResolvedValue(response);

    expect(await billing.getProducts()).toEqual({ status: expectedStatus });
  });

  it('fails after the query timeout', async () => {
    const { billing, nativeModule } = setUpAppStore();
    nativeModule.queryOffers.mockImplementation(createPendingPromise);

    const result = billing.getProducts();
    await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'failed' });
  });
});
