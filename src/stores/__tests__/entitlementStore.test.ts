import { type BillingOutcome, FakeBilling } from '@/dev/FakeBilling';
import { FakeClock } from '@/dev/FakeClock';
import { MemoryStorage } from '@/dev/MemoryStorage';
import { buildStorageEntries, type StoredData } from '@/dev/sampleData/buildStorageEntries';
import { buildSubscriberData } from '@/dev/sampleData/subscription';
import { ENTITLEMENT_KEY } from '@/src/models/entitlement';

import { createEntitlementStore } from '../entitlementStore';

const NOW = '2027-06-15T09:00:00.000Z';
const EXPIRES_AT = '2028-06-15T09:00:00.000Z';
const SUBSCRIBER_DATA = buildSubscriberData(new Date(NOW));

async function setUpStore(data: StoredData = {}, outcome?: BillingOutcome) {
  const storage = new MemoryStorage(buildStorageEntries(data));
  const clock = new FakeClock(NOW);
  const billing = new FakeBilling({ clock, storage, outcome });
  const actions = createEntitlementStore({ storage, clock, billing }).getState();
  await actions.loadState();
  const controller = new AbortController();
  return { ...actions, storage, clock, billing, controller, signal: controller.signal };
}

describe('entitlement store', () => {
  it('caches a purchase', async () => {
    const { buyProduct, signal, storage } = await setUpStore();

    await buyProduct('full_yearly', signal);

    expect(JSON.parse(String(storage.entries.get(ENTITLEMENT_KEY)))).toEqual({
      productId: 'full_yearly',
      active: true,
      expiresAt: EXPIRES_AT,
      lastVerifiedAt: NOW,
    });
  });

  it('keeps a purchase in memory if the cache write fails', async () => {
    const { buyProduct, refreshEntitlement, getIsPro, signal, storage, billing } = await setUpStore();
    storage.injectFailure('write', ENTITLEMENT_KEY);

    await buyProduct('full_yearly', signal);
    billing.outcome = 'offline';
    await refreshEntitlement();

    expect(getIsPro()).toBe(true);
  });

  it.each<BillingOutcome>(['cancelled', 'pending', 'offline', 'nothingFound'])(
    'changes nothing after a purchase with the outcome %s',
    async (outcome) => {
      const { buyProduct, getIsPro, signal, storage } = await setUpStore({}, outcome);

      await buyProduct('full_yearly', signal);

      expect(getIsPro()).toBe(false);
      expect(storage.writtenKeys).toEqual([]);
    },
  );

  it('unlocks if a payment completes after the signal is aborted', async () => {
    const { buyProduct, getIsPro, controller } = await setUpStore();

    const purchase = buyProduct('full_monthly', controller.signal);
    controller.abort();
    await purchase;

    expect(getIsPro()).toBe(true);
  });

  it('discards the result of an aborted restore', async () => {
    const { restorePurchases, getIsPro, controller } = await setUpStore(SUBSCRIBER_DATA, 'nothingFound');

    const restore = restorePurchases(controller.signal);
    controller.abort();
    await restore;

    expect(getIsPro()).toBe(true);
  });

  it.each<[BillingOutcome, boolean]>([
    ['nothingFound', false],
    ['offline', true],
    ['cancelled', true],
  ])("after a subscriber's restore with the outcome %s, getIsPro is %s", async (outcome, expectedIsPro) => {
    const { restorePurchases, getIsPro, signal } = await setUpStore(SUBSCRIBER_DATA, outcome);

    await restorePurchases(signal);

    expect(getIsPro()).toBe(expectedIsPro);
  });

  it('caches expiresAt and lastVerifiedAt after an active verification', async () => {
    const { refreshEntitlement, storage, billing } = await setUpStore();
    await billing.buy('full_yearly');

    await refreshEntitlement();

    expect(JSON.parse(String(storage.entries.get(ENTITLEMENT_KEY)))).toMatchObject({
      expiresAt: EXPIRES_AT,
      lastVerifiedAt: NOW,
    });
  });

  it('stays locked offline with no cache', async () => {
    const { refreshEntitlement, getIsPro } = await setUpStore({}, 'offline');

    await refreshEntitlement();

    expect(getIsPro()).toBe(false);
  });

  it('locks before expiresAt if the store reports no subscription', async () => {
    const { refreshEntitlement, getIsPro } = await setUpStore(SUBSCRIBER_DATA, 'nothingFound');

    await refreshEntitlement();

    expect(getIsPro()).toBe(false);
  });

  it.each([
    ['2028-06-15T08:59:59.999Z', true],
    [EXPIRES_AT, false],
  ])('offline at %s, getIsPro is %s', async (instant, expectedIsPro) => {
    const { refreshEntitlement, getIsPro, clock } = await setUpStore(SUBSCRIBER_DATA, 'offline');

    clock.setNow(instant);
    await refreshEntitlement();

    expect(getIsPro()).toBe(expectedIsPro);
  });

  it('discards a verification that started before a purchase and finished after it', async () => {
    const { buyProduct, refreshEntitlement, getIsPro, signal, billing } = await setUpStore();
    billing.getEntitlement = () =>
      new Promise((resolve) => setTimeout(() => resolve({ status: 'inactive' }), 1000));

    const refresh = refreshEntitlement();
    await jest.advanceTimersByTimeAsync(500);
    await buyProduct('full_yearly', signal);
    await jest.advanceTimersByTimeAsync(500);
    await refresh;

    expect(getIsPro()).toBe(true);
  });

  it('recovers an invalid cache from the store', async () => {
    const { refreshEntitlement, getIsPro } = await setUpStore({
      ...SUBSCRIBER_DATA,
      [ENTITLEMENT_KEY]: { active: 1 },
    });
    expect(getIsPro()).toBe(false);

    await refreshEntitlement();

    expect(getIsPro()).toBe(true);
  });
});
