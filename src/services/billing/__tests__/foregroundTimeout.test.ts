import {
  buildPlayResponse,
  createPendingPromise,
  setUpAppStore,
  setUpGooglePlay,
} from '@/test/billing/setUpStoreBilling';

import { FOREGROUND_TIMEOUT_MS } from '../timeouts';

/** Opens a payment sheet that never calls back, then returns the app to the foreground. */
async function resumeDuringPurchase(store: ReturnType<typeof setUpGooglePlay>) {
  const onResult = jest.fn();
  store.nativeModule.purchaseProduct.mockImplementation(createPendingPromise);
  store.buyMonthly().then(onResult);
  await jest.advanceTimersByTimeAsync(0);
  store.setAppState('active');
  return { ...store, onResult };
}

describe('StoreBilling.buy with no callback from the payment sheet', () => {
  it.each([
    ['active', buildPlayResponse('purchased')],
    ['pending', buildPlayResponse('pending')],
    ['cancelled', buildPlayResponse()],
  ])('verifies after the foreground timeout on Android and returns %s', async (expectedStatus, response) => {
    const { nativeModule, onResult } = await resumeDuringPurchase(setUpGooglePlay());
    nativeModule.purchasesResponse = response;

    await jest.advanceTimersByTimeAsync(FOREGROUND_TIMEOUT_MS);

    expect(onResult).toHaveBeenCalledWith(expect.objectContaining({ status: expectedStatus }));
  });

  it('keeps waiting if the app leaves the foreground again', async () => {
    const { setAppState, onResult } = await resumeDuringPurchase(setUpGooglePlay());

    setAppState('background');
    await jest.advanceTimersByTimeAsync(FOREGROUND_TIMEOUT_MS);

    expect(onResult).not.toHaveBeenCalled();
  });

  it('keeps waiting on iOS', async () => {
    const { onResult } = await resumeDuringPurchase(setUpAppStore());

    await jest.advanceTimersByTimeAsync(FOREGROUND_TIMEOUT_MS);

    expect(onResult).not.toHaveBeenCalled();
  });
});
