import { screen } from '@testing-library/react-native';
import { Linking, Platform } from 'react-native';

import type { BillingOutcome } from '@/dev/FakeBilling';
import { createTestServices, type TestServices } from '@/test/createTestServices';
import { launchApp } from '@/test/renderApp';
import { getRow, openTab, pressRow } from '@/test/userActions';

async function openSettings(services: TestServices = createTestServices()) {
  const { user } = await launchApp(services);
  await openTab(user, 'Settings');
  return user;
}

describe('the subscription section of Settings', () => {
  it('offers the full version to a free user', async () => {
    await openSettings();

    expect(screen.getByText('Free version')).toBeOnTheScreen();
    expect(getRow('See the full version')).toBeOnTheScreen();
  });

  it("shows a subscriber's cached plan, and no offer, while the store is slow", async () => {
    const services = createTestServices({ isPro: true });
    services.billing.outcome = 'timeout';

    await openSettings(services);

    expect(screen.getByText('Yearly plan. Last checked on 15 Jun 2027.')).toBeOnTheScreen();
    expect(screen.queryByText('See the full version')).not.toBeOnTheScreen();
  });

  it.each<[BillingOutcome, RegExp]>([
    ['success', /^Your subscription is no longer active/],
    ['offline', /^Could not check your subscription/],
  ])('explains an expired subscription when the store outcome is %s', async (outcome, expectedText) => {
    const services = createTestServices({ isPro: true });
    services.billing.outcome = outcome;
    services.clock.advanceTime({ years: 1 });

    await openSettings(services);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it("opens the store's management page", async () => {
    const user = await openSettings(createTestServices({ isPro: true }));

    await pressRow(user, 'Manage subscription');

    expect(Linking.openURL).toHaveBeenLastCalledWith(
      Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android:
          'https://play.google.com/store/account/subscriptions?sku=full_yearly&package=uk.fieldticket.app',
      }),
    );
  });

  it('shows an error if the management page cannot be opened', async () => {
    const user = await openSettings();
    jest.mocked(Linking.openURL).mockRejectedValueOnce(new Error('No activity handles the URL.'));

    await pressRow(user, 'Manage subscription');

    expect(screen.getByText(/^Could not open/)).toBeOnTheScreen();
  });

  it.each(['Terms of use', 'Privacy policy'])('opens %s', async (title) => {
    const user = await openSettings();

    await pressRow(user, title);

    expect(screen.getByRole('header', { name: title })).toBeOnTheScreen();
  });
});
