import { act, screen } from '@testing-library/react-native';

import { type BillingOutcome, FAKE_TIMEOUT_MS } from '@/dev/FakeBilling';
import { ENTITLEMENT_KEY } from '@/src/models/entitlement';
import { isPaidTopicLocked, openPaywall, queryPaywallHeader } from '@/test/billing/paywallActions';
import { advanceTimers } from '@/test/renderApp';
import { pressButton, pressRadio } from '@/test/userActions';

const BUY_LABEL = 'Buy for £4.99 a month';
const RESTORE_LABEL = 'Restore purchases';
const CONNECTION_ERROR = /^Could not reach/;

describe('buying and restoring', () => {
  it('returns to the previous screen, unlocked, after a purchase', async () => {
    const { user } = await openPaywall();

    await pressButton(user, BUY_LABEL);

    expect(screen.getByText('Full version unlocked.')).toBeOnTheScreen();
    expect(isPaidTopicLocked()).toBe(false);
  });

  it('buys the selected plan', async () => {
    const { user, billing } = await openPaywall();

    await pressRadio(user, /^Yearly/);
    await pressButton(user, 'Buy for £29.99 a year');

    expect(await billing.getEntitlement()).toMatchObject({ productId: 'full_yearly' });
  });

  it('restores a subscription bought on another device', async () => {
    const { user, billing } = await openPaywall();
    await billing.buy('full_yearly');

    await pressButton(user, RESTORE_LABEL);

    expect(screen.getByText('Full version restored.')).toBeOnTheScreen();
    expect(isPaidTopicLocked()).toBe(false);
  });

  it.each<[string, BillingOutcome, string | RegExp]>([
    [BUY_LABEL, 'offline', CONNECTION_ERROR],
    [BUY_LABEL, 'nothingFound', 'Purchases are unavailable'],
    [BUY_LABEL, 'pending', 'Waiting for approval or payment'],
    [RESTORE_LABEL, 'nothingFound', 'No purchases found'],
    [RESTORE_LABEL, 'pending', 'Waiting for approval or payment'],
    [RESTORE_LABEL, 'offline', CONNECTION_ERROR],
    [RESTORE_LABEL, 'cancelled', 'Restore did not finish'],
  ])('"%s" with the outcome %s shows "%s" and writes nothing', async (label, outcome, expectedText) => {
    const { user, billing, services } = await openPaywall();
    billing.outcome = outcome;

    await pressButton(user, label);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
    expect(services.storage.writtenKeys).not.toContain(ENTITLEMENT_KEY);
  });

  it('unlocks when a failed purchase is retried', async () => {
    const { user, billing } = await openPaywall();
    billing.outcome = 'offline';
    await pressButton(user, BUY_LABEL);
    billing.outcome = 'success';

    await pressButton(user, BUY_LABEL);

    expect(isPaidTopicLocked()).toBe(false);
  });

  it('shows no error when the user dismisses the payment sheet', async () => {
    const { user } = await openPaywall('cancelled');

    await pressButton(user, BUY_LABEL);

    expect(screen.queryByText(/^Could not/)).not.toBeOnTheScreen();
    expect(screen.getByRole('button', { name: BUY_LABEL })).toBeEnabled();
  });

  it('offers Manage subscription for a subscription that is owned but inactive', async () => {
    const { user, billing } = await openPaywall();
    billing.buy = async () => ({ status: 'alreadyOwned' });

    await pressButton(user, BUY_LABEL);

    expect(screen.getByRole('button', { name: 'Manage subscription' })).toBeOnTheScreen();
  });

  it('shows an error and writes nothing for an unverified purchase', async () => {
    const { user, billing, services } = await openPaywall();
    billing.buy = async () => ({ status: 'unverified' });

    await pressButton(user, BUY_LABEL);

    expect(screen.getByText('Could not confirm your purchase')).toBeOnTheScreen();
    expect(services.storage.writtenKeys).not.toContain(ENTITLEMENT_KEY);
  });

  it('unlocks when a pending purchase is approved after the Paywall is closed', async () => {
    const { user, billing } = await openPaywall('pending');
    await pressButton(user, BUY_LABEL);
    await pressButton(user, 'Close');

    await act(() => billing.completePurchase('full_monthly'));
    await advanceTimers();

    expect(isPaidTopicLocked()).toBe(false);
  });

  it.each([BUY_LABEL, RESTORE_LABEL])('marks "%s" busy and disabled while waiting', async (label) => {
    const { user } = await openPaywall('timeout');

    await pressButton(user, label);

    expect(screen.getByRole('button', { name: label, busy: true })).toBeDisabled();
  });

  it('shows an error when the store times out', async () => {
    const { user } = await openPaywall('timeout');

    await pressButton(user, BUY_LABEL);
    await advanceTimers(FAKE_TIMEOUT_MS);

    expect(screen.getByText(CONNECTION_ERROR)).toBeOnTheScreen();
  });

  it.each([BUY_LABEL, RESTORE_LABEL])('ignores the result of "%s" after Cancel', async (label) => {
    const { user } = await openPaywall('timeout');
    await pressButton(user, label);

    await pressButton(user, 'Cancel');
    expect(screen.getByRole('button', { name: label })).toBeEnabled();
    await advanceTimers(FAKE_TIMEOUT_MS);

    expect(screen.queryByText(CONNECTION_ERROR)).not.toBeOnTheScreen();
  });

  it('unlocks without navigating when a payment completes after Cancel', async () => {
    const { user, billing } = await openPaywall('timeout');
    await pressButton(user, BUY_LABEL);
    await pressButton(user, 'Cancel');

    billing.outcome = 'success';
    await act(() => billing.completePurchase('full_monthly'));
    await advanceTimers();

    expect(queryPaywallHeader()).toBeOnTheScreen();
    expect(screen.getByText('You have the full version')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Buy/ })).not.toBeOnTheScreen();
  });
});
