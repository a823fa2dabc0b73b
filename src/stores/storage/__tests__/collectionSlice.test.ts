import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import { MemoryStorage } from '@/dev/MemoryStorage';
import { buildStorageEntries } from '@/dev/sampleData/buildStorageEntries';

import { createCollectionSlice } from '../collectionSlice';
import { PagedCollection } from '../PagedCollection';

const itemSchema = z.object({ id: z.string(), text: z.string(), updatedAt: z.string().optional() });
const newItem = { id: 'new', text: 'added' };

function buildItems(count) {
  return Array.from({ length: count }, (_, index) => ({ id: `item-${index}`, text: 'stored' }));
}

function createStorage(itemCount) {
  return new MemoryStorage(buildStorageEntries({ items: buildItems(itemCount) }));
}

function createItemStore(storage) {
  return createStore((set, get) =>
    createCollectionSlice(new PagedCollection(storage, 'items', itemSchema), set, get),
  );
}

async function loadItemStore(storage) {
  const store = createItemStore(storage);
  await store.getState().loadState();
  return store;
}

async function readStoredItems(storage) {
  storage.clearFailure();
  return (await loadItemStore(storage)).getState().items;
}

describe('writes', () => {
  it.each([
    ['appends to the last page', 250, newItem, 'items:0002'],
    ['starts a page when the last is full', 200, newItem, 'items:0002'],
    ['replaces an item on its own page', 250, { id: 'item-120', text: 'edited' }, 'items:0001'],
  ])('%s', async (_, itemCount, item, expectedKey) => {
    const storage = createStorage(itemCount);

    await createItemStore(storage).getState().upsertItems([item]);

    expect(storage.writtenKeys).toEqual([expectedKey]);
    expect(JSON.parse(storage.entries.get(expectedKey))).toContainEqual(item);
  });

  it('writes each page of a batch once', async () => {
    const storage = createStorage(0);

    await createItemStore(storage).getState().upsertItems(buildItems(250));

    expect(storage.writtenKeys).toEqual(['items:0000', 'items:0001', 'items:0002']);
  });

  it('keeps stored items when a write precedes the load', async () => {
    const storage = createStorage(3);

    await createItemStore(storage).getState().upsertItems([newItem]);

    expect(await readStoredItems(storage)).toEqual([...buildItems(3), newItem]);
  });

  it('keeps every item of overlapping writes', async () => {
    const storage = createStorage(0);
    const { upsertItems } = createItemStore(storage).getState();

    await Promise.all(buildItems(150).map((item) => upsertItems([item])));

    expect(await readStoredItems(storage)).toEqual(buildItems(150));
  });

  it('deletes only the given item', async () => {
    const storage = createStorage(150);

    await createItemStore(storage).getState().deleteItem('item-0');

    expect(await readStoredItems(storage)).toEqual(buildItems(150).slice(1));
  });

  it('rejects an invalid item without writing', async () => {
    const storage = createStorage(3);

    await expect(
      createItemStore(storage)
        .getState()
        .upsertItems([{ id: 'invalid' }]),
    ).rejects.toThrow('text');

    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('a failed write', () => {
  it('rejects and leaves the state unchanged', async () => {
    const storage = createStorage(3);
    const store = await loadItemStore(storage);
    storage.injectFailure('write');

    await expect(store.getState().upsertItems([newItem])).rejects.toThrow('Injected write failure');

    expect(store.getState().items).toEqual(buildItems(3));
  });

  it('can be retried', async () => {
    const storage = createStorage(3);
    const { upsertItems } = createItemStore(storage).getState();
    storage.injectFailure('write');
    await Promise.allSettled([upsertItems([newItem])]);
    storage.clearFailure();

    await upsertItems([newItem]);

    expect(await readStoredItems(storage)).toEqual([...buildItems(3), newItem]);
  });
});

describe('a failed key listing', () => {
  it('sets the status to failed', async () => {
    const storage = createStorage(3);
    storage.injectFailure('list');

    expect((await loadItemStore(storage)).getState().status).toBe('failed');
  });

  it('blocks writes', async () => {
    const storage = createStorage(3);
    storage.injectFailure('list');

    await expect(createItemStore(storage).getState().upsertItems([newItem])).rejects.toThrow(
      'Injected list failure',
    );

    expect(storage.writtenKeys).toEqual([]);
  });
});

describe('an unreadable page', () => {
  async function loadWithUnreadableLastPage() {
    const storage = createStorage(150);
    storage.injectFailure('read', 'items:0001');
    return { storage, store: await loadItemStore(storage) };
  }

  it('is counted while the other pages load', async () => {
    const { store } = await loadWithUnreadableLastPage();

    expect(store.getState()).toMatchObject({
      status: 'loaded',
      unreadablePageCount: 1,
      items: buildItems(100),
    });
  });

  it('is not overwritten by a new item', async () => {
    const { storage, store } = await loadWithUnreadableLastPage();

    await store.getState().upsertItems([newItem]);

    expect(await readStoredItems(storage)).toEqual([...buildItems(150), newItem]);
  });

  it('loads on a retry', async () => {
    const { storage, store } = await loadWithUnreadableLastPage();
    storage.clearFailure();

    await store.getState().loadState();

    expect(store.getState()).toMatchObject({ unreadablePageCount: 0, items: buildItems(150) });
  });

  it('is superseded by a version with a later updatedAt on another page', async () => {
    const { storage, store } = await loadWithUnreadableLastPage();
    const editedItem = { id: 'item-149', text: 'edited', updatedAt: '2027-06-15T09:00:00.000Z' };

    await store.getState().upsertItems([editedItem]);

    expect(await readStoredItems(storage)).toEqual([...buildItems(149), editedItem]);
  });

  it('has its copy of a duplicated id deleted after a retry', async () => {
    const { storage, store } = await loadWithUnreadableLastPage();
    await store.getState().upsertItems([{ id: 'item-149', text: 'duplicate' }]);
    storage.clearFailure();
    await store.getState().loadState();

    await store.getState().deleteItem('item-149');

    expect(await readStoredItems(storage)).toEqual(buildItems(149));
  });

  it.each([
    ['truncated JSON', '[{"id":"item-0","te'],
    ['an invalid item', '[{"id":7}]'],
    ['an empty string', ''],
  ])('is left unchanged when it holds %s', async (_, corruptJson) => {
    const storage = new MemoryStorage([['items:0000', corruptJson]]);

    await createItemStore(storage).getState().upsertItems([newItem]);

    expect(storage.entries.get('items:0000')).toBe(corruptJson);
  });
});
