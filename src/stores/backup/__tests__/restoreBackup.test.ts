import { isDeepStrictEqual } from 'node:util';

import { createMemoryServices } from '@/dev/createMemoryServices';
import { launchStores } from '@/dev/launchStores';
import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';
import { buildAttempts } from '@/dev/sampleData/attempts';
import { buildBackupText } from '@/dev/sampleData/backup';
import { buildRunningMockTest } from '@/dev/sampleData/mockTests';
import { buildPopulatedUser } from '@/dev/sampleData/populatedUser';
import { parseBackup } from '@/src/models/backup/parseBackup';

import { loadBackupStores } from '../loadBackupStores';
import { restoreBackup } from '../restoreBackup';

/** Restores a backup of `sourceUser` onto `services`, and returns the stores after a relaunch. */
async function restoreUser(sourceUser, services = createMemoryServices({ route: null })) {
  const { backup } = parseBackup(await buildBackupText(sourceUser));
  await restoreBackup(await launchStores(services), backup);
  const stores = await launchStores(services);
  await loadBackupStores(stores);
  return stores;
}

describe('restoreBackup', () => {
  const olderRecord = buildApplicationRecord({ crop: 'Older', updatedAt: '2027-06-01T09:00:00.000Z' });
  const newerRecord = buildApplicationRecord({ crop: 'Newer', updatedAt: '2027-06-02T09:00:00.000Z' });
  const otherRecord = buildApplicationRecord({ id: 'other' });

  it.each([
    ['takes the later edit from the backup', olderRecord, newerRecord, [newerRecord]],
    ['keeps the later edit on the phone', newerRecord, olderRecord, [newerRecord]],
    ['keeps an entry that the backup lacks', otherRecord, olderRecord, [otherRecord, olderRecord]],
  ])('%s', async (_, localRecord, backupRecord, expectedRecords) => {
    const services = createMemoryServices({ applicationRecords: [localRecord] });

    const stores = await restoreUser({ applicationRecords: [backupRecord] }, services);

    expect(stores.applicationRecords.getState().items).toEqual(expectedRecords);
  });

  it('keeps a preference that the phone has', async () => {
    const stores = await restoreUser(buildPopulatedUser(), createMemoryServices({ route: 'rodent' }));

    expect(stores.profile.getState().value.route).toBe('rodent');
  });

  it('adds a preference that the phone lacks', async () => {
    const stores = await restoreUser(buildPopulatedUser(), createMemoryServices({ route: 'rodent' }));

    expect(stores.cpdScheme.getState().value).toEqual(buildPopulatedUser().cpdScheme);
  });

  it('restores records over the free limit', async () => {
    expect((await restoreUser(buildPopulatedUser())).applicationRecords.getState().items).toHaveLength(7);
  });

  it('does not transfer the entitlement', async () => {
    expect((await restoreUser(buildPopulatedUser())).entitlement.getState().getIsPro()).toBe(false);
  });

  it('finds no entitlement in the backup of a subscriber', async () => {
    expect(await buildBackupText(buildPopulatedUser())).not.toContain('productId');
  });

  it('does not transfer a running mock test', async () => {
    expect((await restoreUser({ mockTests: [buildRunningMockTest()] })).mockTests.getState().items).toEqual(
      [],
    );
  });

  it('changes nothing when run twice', async () => {
    const services = createMemoryServices({ route: null });
    await restoreUser(buildPopulatedUser(), services);
    const expectedEntries = new Map(services.storage.entries);

    await restoreUser(buildPopulatedUser(), services);

    expect(services.storage.entries).toEqual(expectedEntries);
  });

  it('completes an interrupted restore when run again', async () => {
    const applicationRecords = buildApplicationRecords(250);
    const services = createMemoryServices({ route: null });
    services.storage.injectFailure('write', 'applicationRecords:0001');
    await expect(restoreUser({ applicationRecords }, services)).rejects.toThrow('Injected write failure');
    services.storage.clearFailure();

    const stores = await restoreUser({ applicationRecords }, services);

    expect(stores.applicationRecords.getState().items).toEqual(applicationRecords);
  });

  it('recovers the records of a corrupt page', async () => {
    const applicationRecords = buildApplicationRecords(150);
    const services = createMemoryServices({ applicationRecords });
    services.storage.entries.set('applicationRecords:0001', '[{"truncated');

    const stores = await restoreUser({ applicationRecords }, services);

    expect(stores.applicationRecords.getState().items).toEqual(applicationRecords);
  });

  it('round-trips 37,500 records and 30,000 attempts', async () => {
    const sourceUser = {
      applicationRecords: buildApplicationRecords(37_500),
      attempts: buildAttempts(30_000),
    };

    const { applicationRecords, attempts } = await restoreUser(sourceUser);

    // `toEqual` would print a diff of tens of megabytes on failure.
    const restoredUser = {
      applicationRecords: applicationRecords.getState().items,
      attempts: attempts.getState().items,
    };
    expect(isDeepStrictEqual(restoredUser, sourceUser)).toBe(true);
  });
});
