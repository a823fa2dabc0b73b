import {
  buildAppStoreResponse,
  buildPlayResponse,
  setUpAppStore,
  setUpGooglePlay,
} from '@/test/billing/setUpStoreBilling';

import type { NativeOutcome } from '../nativeBillingModule';
import { VERIFICATION_RETRY_DELAY_MS } from '../StoreBilling';

describe('StoreBilling.buy', () => {
  it('returns the verified App Store subscription', async () => {
    const { buyMonthly, nativeModule } = setUpAppStore();
    nativeModule.setPurchaseOutcome('ok', buildAppStoreResponse({}));

    expect(await buyMonthly()).toEqual({
      status: 'active',
      productId: 'full_monthly',
      expiresAt: '2027-07-01T09:00:00.000Z',
    });
  });

  it("opens Google Play's sheet with the offer token of the base plan", async () => {
    const { buyMonthly, nativeModule } = setUpGooglePlay();

    await buyMonthly();

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('full_monthly', 'monthly-token');
  });

  it.each<NativeOutcome>(['ok', 'itemAlreadyOwned', 'error'])(
    'returns active after the outcome %s if the store then lists the subscription',
    async (outcome) => {
      const { buyMonthly, nativeModule } = setUpGooglePlay();
      nativeModule.setPurchaseOutcome(outcome, buildPlayResponse('purchased'));

      expect(await buyMonthly()).toMatchObject({ status: 'active', productId: 'full_monthly' });
    },
  );

  it.each<[NativeOutcome, string]>([
    ['pending', 'pending'],
    ['unverified', 'unverified'],
    ['userCancelled', 'cancelled'],
    ['itemAlreadyOwned', 'alreadyOwned'],
    ['purchaseNotAllowed', 'unavailable'],
    ['productUnavailable', 'unavailable'],
    ['billingUnavailable', 'unavailable'],
    ['featureNotSupported', 'unavailable'],
    ['error', 'failed'],
  ])('maps the outcome %s to %s, with no retry, if nothing is listed', async (outcome, expectedStatus) => {
    const { buyMonthly, nativeModule } = setUpGooglePlay();
    nativeModule.setPurchaseOutcome(outcome);

    expect(await buyMonthly()).toEqual({ status: expectedStatus });
    expect(nativeModule.purchaseProduct).toHaveBeenCalledTimes(1);
  });

  it('fails if the native call rejects', async () => {
    const { buyMonthly, nativeModule } = setUpGooglePlay();
    nativeModule.purchaseProduct.mockRejectedValue(new Error('The current activity is no longer available'));

    expect(await buyMonthly()).toEqual({ status: 'failed' });
  });

  it('returns unverified if StoreKit reports success with an expired transaction', async () => {
    const { buyMonthly, nativeModule } = setUpAppStore(
      buildAppStoreResponse({ isCurrentEntitlement: false, expirationMs: Date.parse('2027-01-01') }),
    );
    nativeModule.setPurchaseOutcome('ok');

    const result = buyMonthly();
    await jest.advanceTimersByTimeAsync(VERIFICATION_RETRY_DELAY_MS);

    expect(await result).toEqual({ status: 'unverified' });
  });

  it('verifies again if the store lists the purchase late', async () => {
    const { buyMonthly, nativeModule } = setUpAppStore();
    nativeModule.setPurchaseOutcome('ok');

    const result = buyMonthly();
    await jest.advanceTimersByTimeAsync(VERIFICATION_RETRY_DELAY_MS - 1);
    nativeModule.purchasesResponse = buildAppStoreResponse({});
    await jest.advanceTimersByTimeAsync(1);

    expect(await result).toMatchObject({ status: 'active' });
  });

  it('opens no sheet if the signal is aborted during the product query', async () => {
    const { buyMonthly, nativeModule } = setUpAppStore();
    const controller = new AbortController();

    const result = buyMonthly(controller.signal);
    controller.abort();

    expect(await result).toEqual({ status: 'cancelled' });
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  it('does not sell a second plan to a subscriber', async () => {
    const { billing, nativeModule } = setUpGooglePlay(buildPlayResponse('purchased'));

    const result = await billing.buy('full_yearly', new AbortController().signal);

    expect(result).toMatchObject({ status: 'active', productId: 'full_monthly' });
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  it.each([
    ['pending', 'pending'],
    ['suspended', 'alreadyOwned'],
  ] as const)('does not sell a second plan while the first is %s', async (state, expectedStatus) => {
    const { billing, nativeModule } = setUpGooglePlay(buildPlayResponse(state));

    const result = await billing.buy('full_yearly', new AbortController().signal);

    expect(result).toEqual({ status: expectedStatus });
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  it.each([
    ['the purchases query fails', { ...buildPlayResponse(), outcome: 'error' as const }],
    ['the device is offline', { ...buildPlayResponse('suspended'), isOnline: false }],
  ])('opens no Google Play sheet if %s', async (_description, response) => {
    const { buyMonthly, nativeModule } = setUpGooglePlay(response);

    expect(await buyMonthly()).toEqual({ status: 'failed' });
    expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
  });

  it('returns unavailable if both Google Play queries report billingUnavailable', async () => {
    const outcome = 'billingUnavailable';
    const { buyMonthly, nativeModule } = setUpGooglePlay({ ...buildPlayResponse(), outcome });
    nativeModule.queryOffers.mockResolvedValue({ outcome, offers: [] });

    expect(await buyMonthly()).toEqual({ status: 'unavailable' });
  });

  it('opens the App Store sheet even if the purchases query fails', async () => {
    const { buyMonthly, nativeModule } = setUpAppStore();
    nativeModule.queryPurchases.mockRejectedValue(new Error('queryPurchases failed.'));

    await buyMonthly();

    expect(nativeModule.purchaseProduct).toHaveBeenCalledWith('full_monthly', null);
  });

  it('returns a payment that completes after the signal is aborted with the sheet open', async () => {
    const { buyMonthly, nativeModule } = setUpAppStore();
    const controller = new AbortController();
    nativeModule.purchaseProduct.mockImplementation(async () => {
      controller.abort();
      nativeModule.purchasesResponse = buildAppStoreResponse({});
      return 'ok';
    });

    expect(await buyMonthly(controller.signal)).toMatchObject({ status: 'active' });
  });

  it.each<[NativeOutcome, string]>([
    ['ok', 'unavailable'],
    ['error', 'failed'],
  ])('maps an empty product query with the outcome %s to %s', async (outcome, expectedStatus) => {
    const { buyMonthly, nativeModule } = setUpAppStore();
    nativeModule.queryOffers.mockResolvedValue({ outcome, offers: [] });

    expect(await buyMonthly()).toEqual({ status: expectedStatus });
  });
});
