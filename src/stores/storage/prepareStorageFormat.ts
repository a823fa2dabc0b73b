import { FORMAT_VERSION } from '@/src/models/formatVersion';
import type { KeyValueStorage } from '@/src/services/storage';

const FORMAT_VERSION_KEY = 'formatVersion';

/** Writes `FORMAT_VERSION` to new storage. Returns `'newer'`, without writing, for a later app's storage. */
export async function prepareStorageFormat(storage: KeyValueStorage): Promise<'current' | 'newer'> {
  const storedVersion = await storage.getItem(FORMAT_VERSION_KEY);
  if (storedVersion === null) {
    await storage.setItem(FORMAT_VERSION_KEY, String(FORMAT_VERSION));
  }
  return Number(storedVersion) > FORMAT_VERSION ? 'newer' : 'current';
}
