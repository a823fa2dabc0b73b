import { createMemoryServices } from '@/dev/createMemoryServices';

import { createStores } from '../createStores';
import { loadLaunchState } from '../loadLaunchState';

describe('loadLaunchState', () => {
  it('writes the format version to new storage', async () => {
    const services = createMemoryServices({ route: null });

    await loadLaunchState(services.storage, createStores(services));

    expect([...services.storage.entries]).toEqual([['formatVersion', '1']]);
  });

  it.each([
    ['formatVersion', 'failed'],
    ['profile', 'failed'],
    ['attempts', 'ready'],
    ['entitlement', 'ready'],
  ])('resolves a failed read of %s to "%s"', async (keyPrefix, expected) => {
    const services = createMemoryServices({ attempts: [{}] });
    services.storage.injectFailure('read', keyPrefix);

    expect(await loadLaunchState(services.storage, createStores(services))).toBe(expected);
  });
});
