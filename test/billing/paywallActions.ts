import { screen } from '@testing-library/react-native';

import type { BillingOutcome } from '@/dev/FakeBilling';
import { getTopic } from '@/src/data/questionBank';

import { renderApp } from '../renderApp';
import { getRow, pressRow } from '../userActions';

const PAID_TOPIC_TITLE = getTopic('pa1-04').title;

/** Requires the Revise tab to be showing. */
export function isPaidTopicLocked(): boolean {
  return getRow(PAID_TOPIC_TITLE).props.accessibilityLabel.endsWith('locked');
}

export function queryPaywallHeader() {
  return screen.queryByRole('header', { name: 'Full version' });
}

/** Launches the app for a free user and opens the Paywall from a paid topic. */
export async function openPaywall(outcome: BillingOutcome = 'success') {
  const { user, services } = await renderApp({ route: 'pa1' });
  services.billing.outcome = outcome;
  await pressRow(user, PAID_TOPIC_TITLE);
  return { user, services, billing: services.billing };
}
