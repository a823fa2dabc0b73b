import { createMemoryServices } from '@/dev/createMemoryServices';
import { launchStores } from '@/dev/launchStores';
import { MemoryStorage } from '@/dev/MemoryStorage';
import { parseBackup } from '@/src/models/backup/parseBackup';
import { createBackupFile } from '@/src/stores/backup/createBackupFile';
import { restoreBackup } from '@/src/stores/backup/restoreBackup';

import backupFixture from '../fixtures/format-1/backup.json';
import storageFixture from '../fixtures/format-1/storage.json';

async function loadFixtureState(storeName) {
  const stores = await launchStores({
    ...createMemoryServices(),
    storage: new MemoryStorage(Object.entries(storageFixture)),
  });
  await stores[storeName].getState().loadState();
  return stores[storeName].getState();
}

describe('a storage dump of format version 1', () => {
  it.each([
    'applicationRecords',
    'calibrationEntries',
    'cpdEntries',
    'checklistRuns',
    'attempts',
    'mockTests',
  ])('opens with every item of %s', async (storeName) => {
    const { items } = await loadFixtureState(storeName);

    expect(items).toEqual(JSON.parse(storageFixture[`${storeName}:0000`]));
  });

  it.each(['profile', 'testDates', 'cpdScheme', 'checklistTicks', 'recordDraft', 'lastBackupAt'])(
    'opens with the value of %s',
    async (storeName) => {
      const { value } = await loadFixtureState(storeName);

      expect(value).toEqual(JSON.parse(storageFixture[storeName]));
    },
  );

  it('opens with the entitlement', async () => {
    const { entitlement } = await loadFixtureState('entitlement');

    expect(entitlement).toEqual(JSON.parse(storageFixture.entitlement));
  });
});

describe('a backup of format version 1', () => {
  it('restores whole to a new installation', async () => {
    const services = createMemoryServices({ route: null });

    await restoreBackup(await launchStores(services), parseBackup(JSON.stringify(backupFixture)).backup);

    const { text } = await createBackupFile(await launchStores(services), new Date(backupFixture.createdAt));
    expect(JSON.parse(text)).toEqual(backupFixture);
  });
});
