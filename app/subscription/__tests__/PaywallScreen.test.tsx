import { screen } from '@testing-library/react-native';

import { isPaidTopicLocked, openPaywall } from '@/test/billing/paywallActions';
import { pressButton } from '@/test/userActions';

describe('Paywall', () => {
  it("shows the store's prices and the renewal terms", async () => {
    await openPaywall();

    expect(screen.getByRole('radio', { name: 'Monthly, £4.99 a month' })).toBeChecked();
    expect(screen.getByRole('radio', { name: 'Yearly, £29.99 a year' })).not.toBeChecked();
    expect(screen.getByText(/^Renews automatically/)).toBeOnTheScreen();
  });

  it('closes without unlocking', async () => {
    const { user } = await openPaywall();

    await pressButton(user, 'Close');

    expect(isPaidTopicLocked()).toBe(true);
  });

  it.each([
    ['Terms of use', 'Paying and cancelling'],
    ['Privacy policy', 'Your data stays with you'],
  ])('opens %s', async (label, expectedHeading) => {
    const { user } = await openPaywall();

    await pressButton(user, label);

    expect(screen.getByRole('header', { name: expectedHeading })).toBeOnTheScreen();
  });

  it('disables Buy but not Restore when the prices fail to load', async () => {
    await openPaywall('offline');

    expect(screen.getByText('Could not load the prices')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy' })).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Restore purchases' })).toBeEnabled();
  });

  it('loads the prices on retry', async () => {
    const { user, billing } = await openPaywall('offline');
    billing.outcome = 'success';

    await pressButton(user, 'Try again');

    expect(screen.getByRole('button', { name: 'Buy for £4.99 a month' })).toBeEnabled();
  });

  it('loads the prices on retry after the store was unavailable', async () => {
    const { user, billing } = await openPaywall('offline');
    jest.spyOn(billing, 'getProducts').mockResolvedValueOnce({ status: 'unavailable' });
    await pressButton(user, 'Try again');
    billing.outcome = 'success';

    await pressButton(user, 'Try again');

    expect(screen.queryByText('Purchases are unavailable')).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Buy for £4.99 a month' })).toBeEnabled();
  });

  it('says once that purchases are unavailable on a device with no billing', async () => {
    const { user, billing } = await openPaywall('offline');
    billing.getProducts = async () => ({ status: 'unavailable' });
    billing.restore = async () => ({ status: 'unavailable' });

    await pressButton(user, 'Try again');
    await pressButton(user, 'Restore purchases');

    expect(screen.getAllByText('Purchases are unavailable')).toHaveLength(1);
  });
});
