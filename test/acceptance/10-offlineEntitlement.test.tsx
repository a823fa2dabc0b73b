import { millisecondsInDay } from 'date-fns/constants';

import { isPaidTopicLocked, openPaywall } from '../billing/paywallActions';
import { advanceTimers, relaunchApp } from '../renderApp';
import { changeAppState, pressButton } from '../userActions';

const PURCHASED_AT = '2027-06-15T09:00:00.000Z';
const EXPIRES_AT = '2027-07-15T09:00:00.000Z';

async function buyMonthThenRelaunchOffline(relaunchInstant: string) {
  const { user, services } = await openPaywall();
  await pressButton(user, 'Buy for £4.99 a month');
  services.billing.outcome = 'offline';
  services.clock.setNow(relaunchInstant);
  return relaunchApp(services);
}

describe('acceptance check 10: offline entitlement', () => {
  it('keeps paid content unlocked after an offline relaunch before the cached expiry', async () => {
    await buyMonthThenRelaunchOffline('2027-07-15T08:59:00.000Z');

    expect(isPaidTopicLocked()).toBe(false);
  });

  it('locks paid content after an offline relaunch at the cached expiry', async () => {
    await buyMonthThenRelaunchOffline(EXPIRES_AT);

    expect(isPaidTopicLocked()).toBe(true);
  });

  it('locks paid content at the cached expiry if the app stays open for 30 days', async () => {
    const { services } = await buyMonthThenRelaunchOffline(PURCHASED_AT);
    services.clock.advanceTime({ days: 29 });
    await advanceTimers(29 * millisecondsInDay);
    expect(isPaidTopicLocked()).toBe(false);

    services.clock.advanceTime({ days: 1 });
    await advanceTimers(millisecondsInDay);

    expect(isPaidTopicLocked()).toBe(true);
  });

  it('locks paid content on foreground after the expiry, without waiting for a slow store', async () => {
    const { services } = await buyMonthThenRelaunchOffline(PURCHASED_AT);
    services.billing.outcome = 'timeout';
    services.clock.setNow(EXPIRES_AT);

    await changeAppState('active');

    expect(isPaidTopicLocked()).toBe(true);
  });

  it('unlocks a renewed subscription on foreground once the store is reachable', async () => {
    const { services } = await buyMonthThenRelaunchOffline(EXPIRES_AT);
    services.billing.outcome = 'success';
    await services.billing.buy('full_monthly');

    await changeAppState('active');

    expect(isPaidTopicLocked()).toBe(false);
  });
});
