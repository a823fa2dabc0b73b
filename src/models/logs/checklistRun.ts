import { z } from 'zod';

import { compareStrings } from '@/src/utils/compareStrings';

import { instantSchema } from '../dates';
import { idSchema } from '../entity';
import { type Checklist, CHECKLIST_KINDS, type ChecklistKind, getCurrentItems } from './checklist';

/** A saved completion of a checklist. It is never edited. */
export const checklistRunSchema = z.object({
  id: idSchema,
  kind: z.enum(CHECKLIST_KINDS),
  tickedItemIds: z.array(idSchema),
  untickedItemIds: z.array(idSchema),
  completedAt: instantSchema,
});
export type ChecklistRun = z.infer<typeof checklistRunSchema>;

/** Partitions the current items of `checklist`, in list order. Ids of other items are dropped. */
export function partitionItemIds(
  checklist: Checklist,
  tickedItemIds: readonly string[],
): Pick<ChecklistRun, 'tickedItemIds' | 'untickedItemIds'> {
  const itemIds = getCurrentItems(checklist).map((item) => item.id);
  return {
    tickedItemIds: itemIds.filter((itemId) => tickedItemIds.includes(itemId)),
    untickedItemIds: itemIds.filter((itemId) => !tickedItemIds.includes(itemId)),
  };
}

/** Returns the runs of `kind`, newest first. */
export function selectRunHistory(runs: readonly ChecklistRun[], kind: ChecklistKind): ChecklistRun[] {
  return runs
    .filter((run) => run.kind === kind)
    .sort((first, second) => compareStrings(second.completedAt, first.completedAt));
}
