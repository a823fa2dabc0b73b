import { FakeBilling } from './FakeBilling';
import { FakeClock } from './FakeClock';
import { MemoryStorage } from './MemoryStorage';
import { buildStorageEntries } from './sampleData/buildStorageEntries';
import { buildUserData, SAMPLE_NOW, type SampleUser } from './sampleData/user';

export interface MemoryServicesOptions extends SampleUser {
  /** The initial time of the clock. */
  now?: string;
}

export interface MemoryServices {
  storage: MemoryStorage;
  clock: FakeClock;
  billing: FakeBilling;
}

/** Creates in-memory versions of the services that `createStores` needs, for tests and benchmarks. */
export function createMemoryServices({
  now = SAMPLE_NOW,
  ...user
}: MemoryServicesOptions = {}): MemoryServices {
  const clock = new FakeClock(now);
  const storage = new MemoryStorage(buildStorageEntries(buildUserData(user, now)));
  // The store account is separate from the app's storage, so that an injected failure does not affect it.
  const billing = new FakeBilling({ clock, storage: new MemoryStorage(storage.entries) });
  return { storage, clock, billing };
}
