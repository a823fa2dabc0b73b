import { z } from 'zod';

export const idSchema = z.string().min(1).max(100);

/** An item of a stored collection. Only editable entities have `updatedAt`. */
export interface Entity {
  id: string;
  updatedAt?: string;
}

/** Returns whether `candidate` was edited after `current`, another version of the same entity. */
export function isNewerVersion(candidate: Entity, current: Entity): boolean {
  return (candidate.updatedAt ?? '') > (current.updatedAt ?? '');
}

/** Returns one entity per id: the version with the latest `updatedAt`, or the first of equal versions. */
export function selectNewestVersions<Item extends Entity>(items: readonly Item[]): Item[] {
  const itemsById = new Map<string, Item>();
  for (const item of items) {
    const current = itemsById.get(item.id);
    if (!current || isNewerVersion(item, current)) {
      itemsById.set(item.id, item);
    }
  }
  return [...itemsById.values()];
}
