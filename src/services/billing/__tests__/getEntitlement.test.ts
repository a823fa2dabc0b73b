import {
  buildAppStoreResponse,
  buildPlayResponse,
  createPendingPromise,
  setUpAppStore,
  setUpGooglePlay,
} from '@/test/billing/setUpStoreBilling';

import { QUERY_TIMEOUT_MS } from '../timeouts';

const ONE_DAY_AGO_MS = Date.parse('2027-06-14T09:00:00.000Z');
const THREE_DAYS_AGO_MS = Date.parse('2027-06-12T09:00:00.000Z');

describe('StoreBilling.getEntitlement on iOS', () => {
  it.each([
    ['that does not renew', {}, '2027-07-01'],
    ['that renews', { willAutoRenew: true }, '2027-07-04'],
    ['with no renewal info', { willAutoRenew: undefined }, '2027-07-04'],
    [
      'in its grace period',
      {
        expirationMs: ONE_DAY_AGO_MS,
        gracePeriodExpirationMs: Date.parse('2027-06-20T09:00:00.000Z'),
        willAutoRenew: true,
        isInBillingRetry: true,
      },
      '2027-06-23',
    ],
    ['whose dates have passed by the device clock', { expirationMs: ONE_DAY_AGO_MS }, '2027-06-16'],
  ])('is active for a listed subscription %s', async (_description, overrides, expectedDate) => {
    const { billing } = setUpAppStore(buildAppStoreResponse(overrides));

    expect(await billing.getEntitlement()).toEqual({
      status: 'active',
      productId: 'full_monthly',
      expiresAt: `${expectedDate}T09:00:00.000Z`,
    });
  });

  it('returns the listed plan, not the one that it replaced', async () => {
    const { billing } = setUpAppStore(
      buildAppStoreResponse({ isCurrentEntitlement: false, isUpgraded: true }, { productId: 'full_yearly' }),
    );

    expect(await billing.getEntitlement()).toMatchObject({ status: 'active', productId: 'full_yearly' });
  });

  it.each([
    ['inactive', 'revoked', { isRevoked: true }],
    ['inactive', 'replaced by an upgrade', { isUpgraded: true }],
    ['inactive', 'expired', { expirationMs: ONE_DAY_AGO_MS }],
    [
      'inactive',
      'in billing retry',
      { expirationMs: ONE_DAY_AGO_MS, willAutoRenew: true, isInBillingRetry: true },
    ],
    ['inactive', '3 days past its renewal date', { expirationMs: THREE_DAYS_AGO_MS, willAutoRenew: true }],
    ['unknown', '1 day past its renewal date', { expirationMs: ONE_DAY_AGO_MS, willAutoRenew: true }],
  ])(
    'is %s if the latest transaction is unlisted and %s',
    async (expectedStatus, _description, overrides) => {
      const { billing } = setUpAppStore(buildAppStoreResponse({ isCurrentEntitlement: false, ...overrides }));

      expect(await billing.getEntitlement()).toEqual({ status: expectedStatus });
    },
  );

  it.each([
    ['no transaction', buildAppStoreResponse()],
    ['an unverified transaction', buildAppStoreResponse({ isVerified: false })],
  ])('is unknown for %s', async (_description, response) => {
    const { billing } = setUpAppStore(response);

    expect(await billing.getEntitlement()).toEqual({ status: 'unknown' });
  });
});

describe('StoreBilling.getEntitlement on Android', () => {
  it.each([true, false])('is active for 31 days for a listed purchase (isOnline: %s)', async (isOnline) => {
    const { billing } = setUpGooglePlay({ ...buildPlayResponse('purchased'), isOnline });

    expect(await billing.getEntitlement()).toEqual({
      status: 'active',
      productId: 'full_monthly',
      expiresAt: '2027-07-16T09:00:00.000Z',
    });
  });

  it.each([
    ['inactive', 'an empty list while online', buildPlayResponse()],
    ['inactive', 'a pending purchase', buildPlayResponse('pending')],
    ['inactive', 'a suspended subscription', buildPlayResponse('suspended')],
    ['unknown', 'an empty list while offline', { ...buildPlayResponse(), isOnline: false }],
    ['unknown', 'an error', { ...buildPlayResponse(), outcome: 'error' as const }],
  ])('is %s for %s', async (expectedStatus, _description, response) => {
    const { billing } = setUpGooglePlay(response);

    expect(await billing.getEntitlement()).toEqual({ status: expectedStatus });
  });

  it('is active if one subscription is suspended and another is purchased', async () => {
    const { billing } = setUpGooglePlay(buildPlayResponse('suspended', 'purchased'));

    expect(await billing.getEntitlement()).toMatchObject({ status: 'active' });
  });

  it('is unknown after the query timeout', async () => {
    const { billing, nativeModule } = setUpGooglePlay();
    nativeModule.queryPurchases.mockImplementation(createPendingPromise);

    const result = billing.getEntitlement();
    await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

    expect(await result).toEqual({ status: 'unknown' });
  });
});

describe('StoreBilling.addPurchaseListener', () => {
  it('forwards native events until the listener is removed', () => {
    const { billing, nativeModule } = setUpGooglePlay();
    const listener = jest.fn();
    const removeListener = billing.addPurchaseListener(listener);

    nativeModule.emitPurchasesChanged();
    removeListener();
    nativeModule.emitPurchasesChanged();

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
