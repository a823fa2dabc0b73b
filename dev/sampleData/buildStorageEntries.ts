import { getPageKey, PAGE_SIZE } from '@/src/stores/storage/PagedCollection';

/** Storage contents by store name: an array for a collection, an object for a single value. */
export type StoredData = Record<string, unknown>;

type StorageEntry = [key: string, value: string];

function buildPageEntries(collectionName: string, items: unknown[]): StorageEntry[] {
  return Array.from({ length: Math.ceil(items.length / PAGE_SIZE) }, (_, pageIndex) => [
    getPageKey(collectionName, pageIndex),
    JSON.stringify(items.slice(pageIndex * PAGE_SIZE, (pageIndex + 1) * PAGE_SIZE)),
  ]);
}

/** Returns the key-value pairs that the app would have written for `data`. Skips null and undefined. */
export function buildStorageEntries(data: StoredData): StorageEntry[] {
  return Object.entries(data)
    .filter(([, value]) => value !== null && value !== undefined)
    .flatMap(([name, value]): StorageEntry[] =>
      Array.isArray(value) ? buildPageEntries(name, value) : [[name, JSON.stringify(value)]],
    );
}
