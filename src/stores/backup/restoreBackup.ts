import {
  type Backup,
  COLLECTION_NAMES,
  type CollectionName,
  PREFERENCE_NAMES,
} from '@/src/models/backup/backup';
import { findMergeChanges } from '@/src/models/backup/mergeEntities';
import type { Entity } from '@/src/models/entity';

import type { Stores } from '../createStores';
import type { CollectionState } from '../storage/collectionSlice';
import type { ValueState } from '../storage/valueStore';

export interface RestorePreview {
  collections: { name: CollectionName; addedCount: number; updatedCount: number }[];
  hasNewPreferences: boolean;
  /** True if the backup updates the record that the draft edits, which invalidates the draft. */
  replacesDraft: boolean;
}

/** Returns what `restoreBackup` would change. The stores must be loaded. */
export function previewRestore(stores: Stores, backup: Backup): RestorePreview {
  const changes = COLLECTION_NAMES.map((name) => ({
    name,
    ...findMergeChanges(stores[name].getState().items, backup.collections[name]),
  }));
  const draftRecordId = stores.recordDraft.getState().value?.recordId;
  return {
    collections: changes.map(({ name, addedItems, updatedItems }) => ({
      name,
      addedCount: addedItems.length,
      updatedCount: updatedItems.length,
    })),
    replacesDraft: changes.some(({ updatedItems }) => updatedItems.some(({ id }) => id === draftRecordId)),
    hasNewPreferences: PREFERENCE_NAMES.some(
      (name) => stores[name].getState().value === null && backup.preferences[name] !== null,
    ),
  };
}

/**
 * Merges `backup` into `stores`. It deletes nothing and ignores the free limits. It is idempotent, so a call
 * that rejects part-way is completed by another call.
 */
export async function restoreBackup(stores: Stores, backup: Backup): Promise<void> {
  for (const name of COLLECTION_NAMES) {
    const collection: CollectionState<Entity> = stores[name].getState();
    await collection.updateItems((currentItems) => {
      const { addedItems, updatedItems } = findMergeChanges(currentItems, backup.collections[name]);
      return [...updatedItems, ...addedItems];
    });
  }
  for (const name of PREFERENCE_NAMES) {
    const preference: ValueState<unknown> = stores[name].getState();
    await preference.updateValue((currentValue) => currentValue ?? backup.preferences[name]);
  }
}
