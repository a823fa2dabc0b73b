import type { Billing } from '@/src/services/billing/billing';
import type { Clock } from '@/src/services/clock';
import type { KeyValueStorage } from '@/src/services/storage';

import { billingOutcomeSchema, FakeBilling } from './FakeBilling';

/** Creates a `FakeBilling` with the outcome that `EXPO_PUBLIC_BILLING_OUTCOME` names (default: success). */
export function createDevBilling({ clock, storage }: { clock: Clock; storage: KeyValueStorage }): Billing {
  const outcomeName = process.env.EXPO_PUBLIC_BILLING_OUTCOME || 'success';
  const { data: outcome } = billingOutcomeSchema.safeParse(outcomeName);
  if (!outcome) {
    throw new Error(
      `EXPO_PUBLIC_BILLING_OUTCOME is "${outcomeName}"; expected one of ${billingOutcomeSchema.options.join(', ')}.`,
    );
  }
  return new FakeBilling({ clock, storage, outcome });
}
