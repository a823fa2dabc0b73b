import { COLLECTION_NAMES, PREFERENCE_NAMES } from '@/src/models/backup/backup';

import type { Stores } from '../createStores';

export interface BackupLoadResult {
  status: 'loaded' | 'failed';
  /** A preference that failed to load counts as one page. */
  unreadablePageCount: number;
}

/** Loads every store that a backup holds, and retries whatever failed earlier. Never rejects. */
export async function loadBackupStores(stores: Stores): Promise<BackupLoadResult> {
  const storeNames = [...COLLECTION_NAMES, ...PREFERENCE_NAMES];
  await Promise.all(storeNames.map((name) => stores[name].getState().loadState()));
  const collections = COLLECTION_NAMES.map((name) => stores[name].getState());
  const pageCount = collections.reduce((sum, collection) => sum + collection.unreadablePageCount, 0);
  const failedPreferenceNames = PREFERENCE_NAMES.filter(
    (name) => stores[name].getState().status === 'failed',
  );
  return {
    status: collections.every(({ status }) => status === 'loaded') ? 'loaded' : 'failed',
    unreadablePageCount: pageCount + failedPreferenceNames.length,
  };
}
