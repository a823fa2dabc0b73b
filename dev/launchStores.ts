import { createStores, type Stores } from '@/src/stores/createStores';
import { loadLaunchState } from '@/src/stores/loadLaunchState';

import type { MemoryServices } from './createMemoryServices';

/** Creates the stores and loads the launch state, as `App` does. A second call simulates a relaunch. */
export async function launchStores(services: MemoryServices): Promise<Stores> {
  const stores = createStores(services);
  await loadLaunchState(services.storage, stores);
  return stores;
}
