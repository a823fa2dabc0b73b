import {
  BACKUP_APP_ID,
  COLLECTION_NAMES,
  type CollectionName,
  PREFERENCE_NAMES,
} from '@/src/models/backup/backup';
import { toCalendarDate, toTimeOfDay } from '@/src/models/dates';
import type { Entity } from '@/src/models/entity';
import { FORMAT_VERSION } from '@/src/models/formatVersion';
import type { TextFile } from '@/src/services/fileSystem/fileSystem';

import type { Stores } from '../createStores';
import { loadBackupStores } from './loadBackupStores';

interface BackupFile extends TextFile {
  /** False if the file omits a page or a preference that could not be read. */
  isComplete: boolean;
}

/** Returns the loaded items of a collection that belong in a backup: all except a running mock test. */
export function selectBackupItems(stores: Stores, name: CollectionName): readonly Entity[] {
  if (name === 'mockTests') {
    return stores.mockTests.getState().items.filter((mockTest) => mockTest.state !== 'running');
  }
  return stores[name].getState().items;
}

/** Rejects if the pages of a collection cannot be listed. */
export async function createBackupFile(stores: Stores, now: Date): Promise<BackupFile> {
  const { status, unreadablePageCount } = await loadBackupStores(stores);
  if (status !== 'loaded') {
    throw new Error(`Cannot create a backup while the load status is "${status}".`);
  }
  const backup = {
    app: BACKUP_APP_ID,
    formatVersion: FORMAT_VERSION,
    createdAt: now.toISOString(),
    preferences: Object.fromEntries(PREFERENCE_NAMES.map((name) => [name, stores[name].getState().value])),
    collections: Object.fromEntries(COLLECTION_NAMES.map((name) => [name, selectBackupItems(stores, name)])),
  };
  return {
    fileName: `field-ticket-backup-${toCalendarDate(now)}-${toTimeOfDay(now).replace(':', '')}.json`,
    mimeType: 'application/json',
    text: JSON.stringify(backup),
    isComplete: unreadablePageCount === 0,
  };
}
