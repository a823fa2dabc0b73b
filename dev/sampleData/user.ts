import type { StudyRoute } from '@/src/models/profile';

import type { StoredData } from './buildStorageEntries';
import { buildSubscriberData } from './subscription';

/** The current time in tests, screenshots and benchmarks: 10:00 BST. Sample data is dated before it. */
export const SAMPLE_NOW = '2027-06-15T09:00:00.000Z';

/** Any other property is the content of the store with that name. */
export interface SampleUser extends StoredData {
  /** `null` for a new installation. */
  route?: StudyRoute | null;
  isPro?: boolean;
}

export function buildUserData(
  { route = 'both', isPro = false, ...storedData }: SampleUser,
  now: string,
): StoredData {
  return {
    profile: route && { route, createdAt: now },
    ...(isPro ? buildSubscriberData(new Date(now)) : {}),
    ...storedData,
  };
}
