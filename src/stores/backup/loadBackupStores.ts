import { COLLECTION_NAMES, PREFERENCE_NAMES } from '@/src/models/backup/backup';

import type { Stores } from '../createStores';

export interface BackupLoadResult {
  status: 'loaded' | 'failed';
  unreadablePageCount: number;
}

/** Loads every store that a backup holds, and retries whatever failed earlier. Never rejects. */
export async function loadBackupStores(stores: Stores): Promise<BackupLoadResult> {
  const storeNames = [...COLLECTION_NAMES, ...PREFERENCE_NAMES];
  await Promise.all(storeNames.map((name) => stores[name].getState().loadState()));
  return {
    status: storeNames.every((name) => stores[name].getState().status === 'loaded') ? 'loaded' : 'failed',
    unreadablePageCount: COLLECTION_NAMES.reduce(
      (sum, name) => sum + stores[name].getState().unreadablePageCount,
      0,
    ),
  };
}
