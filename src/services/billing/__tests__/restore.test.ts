import {
  buildAppStoreResponse,
  buildPlayResponse,
  setUpAppStore,
  setUpGooglePlay,
} from '@/test/billing/setUpStoreBilling';

import type { NativeOutcome } from '../nativeBillingModule';

describe('StoreBilling.restore on iOS', () => {
  it.each([
    ['active', 'a listed subscription', buildAppStoreResponse({})],
    ['nothingFound', 'no transaction', buildAppStoreResponse()],
    ['nothingFound', 'a refund', buildAppStoreResponse({ isCurrentEntitlement: false, isRevoked: true })],
    ['failed', 'an unverified transaction', buildAppStoreResponse({ isVerified: false })],
  ])('returns %s for %s after a successful sync', async (expectedStatus, _description, response) => {
    const { billing, nativeModule } = setUpAppStore();
    nativeModule.syncPurchases.mockImplementation(async () => {
      nativeModule.purchasesResponse = response;
      return 'ok';
    });

    expect(await billing.restore()).toMatchObject({ status: expectedStatus });
  });

  it.each<[NativeOutcome, string]>([
    ['userCancelled', 'interrupted'],
    ['error', 'failed'],
  ])('maps the sync outcome %s to %s', async (outcome, expectedStatus) => {
    const { billing, nativeModule } = setUpAppStore();
    nativeModule.syncPurchases.mockResolvedValue(outcome);

    expect(await billing.restore()).toEqual({ status: expectedStatus });
  });

  it('is the only method that prompts for sign-in', async () => {
    const { billing, buyMonthly, nativeModule } = setUpAppStore();

    await Promise.all([billing.getProducts(), billing.getEntitlement(), buyMonthly()]);

    expect(nativeModule.syncPurchases).not.toHaveBeenCalled();
  });
});

describe('StoreBilling.restore on Android', () => {
  it.each([
    ['active', 'a listed purchase', buildPlayResponse('purchased')],
    ['nothingFound', 'an empty list while online', buildPlayResponse()],
    ['pending', 'a pending purchase', buildPlayResponse('pending')],
    ['alreadyOwned', 'a suspended subscription', buildPlayResponse('suspended')],
    ['failed', 'an empty list while offline', { ...buildPlayResponse(), isOnline: false }],
    ['failed', 'an error', { ...buildPlayResponse(), outcome: 'error' as const }],
  ])('returns %s for %s', async (expectedStatus, _description, response) => {
    const { billing } = setUpGooglePlay(response);

    expect(await billing.restore()).toMatchObject({ status: expectedStatus });
  });
});
