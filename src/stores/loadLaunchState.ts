import type { KeyValueStorage } from '@/src/services/storage';

import type { Stores } from './createStores';
import { prepareStorageFormat } from './storage/prepareStorageFormat';

export type LaunchResult = 'ready' | 'newerFormat' | 'failed';

/** Loads what the Revise tab needs. Field logs load when a screen first uses them. */
export async function loadLaunchState(storage: KeyValueStorage, stores: Stores): Promise<LaunchResult> {
  try {
    if ((await prepareStorageFormat(storage)) === 'newer') {
      return 'newerFormat';
    }
  } catch {
    return 'failed';
  }
  const launchStores = [
    stores.profile,
    stores.entitlement,
    stores.attempts,
    stores.mockTests,
    stores.testDates,
  ];
  await Promise.all(launchStores.map((store) => store.getState().loadState()));
  // Without the profile, the app would treat an existing user as a new one.
  return stores.profile.getState().status === 'loaded' ? 'ready' : 'failed';
}
