import { createMemoryServices } from '@/dev/createMemoryServices';
import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';
import { SAMPLE_NOW } from '@/dev/sampleData/user';
import { applicationRecordSchema } from '@/src/models/records/applicationRecord';

import { createLogStore, EntryLimitError } from '../logStore';

function setUpStore(entryCount: number, isPro = false) {
  const { storage, clock } = createMemoryServices({
    applicationRecords: buildApplicationRecords(entryCount),
  });
  const store = createLogStore(
    { storage, clock, getIsPro: () => isPro },
    'applicationRecords',
    applicationRecordSchema,
  );
  const saveEntry = (id: string, notes?: string) =>
    store.getState().saveEntry(buildApplicationRecord({ id, notes }));
  return { store, storage, clock, saveEntry };
}

describe('saveEntry', () => {
  it('writes only the last page for a new entry', async () => {
    const { storage, saveEntry } = setUpStore(250, true);

    await saveEntry('new');

    expect(storage.writtenKeys).toEqual(['applicationRecords:0002']);
  });

  it('applies the free limit before the log has loaded', async () => {
    const { storage, saveEntry } = setUpStore(5);

    await expect(saveEntry('new')).rejects.toBeInstanceOf(EntryLimitError);
    expect(storage.writtenKeys).toEqual([]);
  });

  it('accepts one of two concurrent saves when one free entry remains', async () => {
    const { saveEntry } = setUpStore(4);

    const results = await Promise.allSettled([saveEntry('first'), saveEntry('second')]);

    expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  });

  it('accepts a new entry after a deletion at the free limit', async () => {
    const { store, saveEntry } = setUpStore(5);

    await store.getState().deleteItem('record-0');

    await expect(saveEntry('new')).resolves.toBeUndefined();
  });

  it('replaces an existing entry over the free limit', async () => {
    const { store, saveEntry } = setUpStore(8);

    await saveEntry('record-0', 'Edited');

    expect(store.getState().items).toHaveLength(8);
    expect(store.getState().items[0].notes).toBe('Edited');
  });

  it('keeps createdAt and increases updatedAt when the clock was set back', async () => {
    const { store, clock, saveEntry } = setUpStore(1);
    clock.advanceTime({ days: -1 });

    await saveEntry('record-0');

    expect(store.getState().items[0]).toMatchObject({
      createdAt: SAMPLE_NOW,
      updatedAt: '2027-06-15T09:00:00.001Z',
    });
  });

  it('leaves the items unchanged when the write fails', async () => {
    const { store, storage, saveEntry } = setUpStore(1);
    storage.injectFailure('write');

    await expect(saveEntry('new')).rejects.toThrow('Injected write failure');
    expect(store.getState().items).toEqual(buildApplicationRecords(1));
  });
});
