import type { StoreApi } from 'zustand/vanilla';

import type { Entity } from '@/src/models/entity';
import { createTaskQueue } from '@/src/utils/createTaskQueue';

import type { LoadableState } from './loadableState';
import type { PagedCollection } from './PagedCollection';

/** Each write action awaits the load, writes, then sets state. It rejects if the load or the write fails. */
export interface CollectionState<Item extends Entity> extends LoadableState {
  /** In insertion order. */
  items: readonly Item[];
  unreadablePageCount: number;
  upsertItems(items: readonly Item[]): Promise<void>;
  /** Upserts the result of `getChangedItems`. No other action runs between that call and the write. */
  updateItems(
    getChangedItems: (items: readonly Item[]) => readonly Item[] | Promise<readonly Item[]>,
  ): Promise<void>;
  deleteItem(id: string): Promise<void>;
}

export type CollectionStore<Item extends Entity> = StoreApi<CollectionState<Item>>;

/** Creates the zustand slice that holds `collection` in memory and queues every action on it. */
export function createCollectionSlice<Item extends Entity>(
  collection: PagedCollection<Item>,
  set: (changes: Partial<CollectionState<Item>>) => void,
  get: () => CollectionState<Item>,
): CollectionState<Item> {
  const enqueueTask = createTaskQueue();

  async function loadPages(): Promise<void> {
    try {
      await collection.loadPages();
    } catch (error) {
      set({ status: get().status === 'loaded' ? 'loaded' : 'failed' });
      throw error;
    }
    set({
      status: 'loaded',
      items: collection.getItems(),
      unreadablePageCount: collection.unreadablePageCount,
    });
  }

  function enqueueWrite(writePages: () => Promise<void>): Promise<void> {
    return enqueueTask(async () => {
      if (get().status !== 'loaded') {
        await loadPages();
      }
      try {
        await writePages();
      } finally {
        // A write of several pages can fail after some of them are stored.
        set({ items: collection.getItems() });
      }
    });
  }

  return {
    status: 'pending',
    items: [],
    unreadablePageCount: 0,
    loadState: () =>
      enqueueTask(async () => {
        if (!isFullyLoaded(get())) {
          await loadPages().catch(() => undefined);
        }
      }),
    upsertItems: (items) => enqueueWrite(() => collection.upsertItems(items)),
    updateItems: (getChangedItems) =>
      enqueueWrite(async () => collection.upsertItems(await getChangedItems(get().items))),
    deleteItem: (id) => enqueueWrite(() => collection.deleteItem(id)),
  };
}

/** Returns whether `items` holds everything that is in storage. */
export function isFullyLoaded(
  state: Pick<CollectionState<Entity>, 'status' | 'unreadablePageCount'>,
): boolean {
  return state.status === 'loaded' && state.unreadablePageCount === 0;
}
