import { type Entity, isNewerVersion, selectNewestVersions } from '../entity';

export interface MergeChanges {
  addedItems: Entity[];
  updatedItems: Entity[];
}

/** Returns the `incomingItems` that are absent from `currentItems`, and those with a later `updatedAt`. */
export function findMergeChanges(
  currentItems: readonly Entity[],
  incomingItems: readonly Entity[],
): MergeChanges {
  const currentItemsById = new Map(currentItems.map((item) => [item.id, item]));
  const changes: MergeChanges = { addedItems: [], updatedItems: [] };
  for (const item of selectNewestVersions(incomingItems)) {
    const currentItem = currentItemsById.get(item.id);
    if (!currentItem) {
      changes.addedItems.push(item);
    } else if (isNewerVersion(item, currentItem)) {
      changes.updatedItems.push(item);
    }
  }
  return changes;
}
