import { applyVerification, ENTITLEMENT_KEY } from '@/src/models/entitlement';

import type { StoredData } from './buildStorageEntries';
import { buildFakePurchase, FAKE_PURCHASE_KEY } from '../FakeBilling';

/** Returns the app's cache and `FakeBilling`'s purchase for a yearly subscription bought at `now`. */
export function buildSubscriberData(now: Date): StoredData {
  const purchase = buildFakePurchase('full_yearly', now);
  return {
    [ENTITLEMENT_KEY]: applyVerification(null, { status: 'active', ...purchase }, now),
    [FAKE_PURCHASE_KEY]: purchase,
  };
}
