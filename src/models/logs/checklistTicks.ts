import { z } from 'zod';

import { calendarDateSchema } from '../dates';
import { idSchema } from '../entity';
import { CHECKLIST_KINDS, type ChecklistKind } from './checklist';

/** The ticks of each checklist in progress. `runId` is the id under which they will be saved. */
export const checklistTicksSchema = z.partialRecord(
  z.enum(CHECKLIST_KINDS),
  z.object({
    runId: idSchema,
    tickedItemIds: z.array(idSchema),
    /** The date on which the first of `tickedItemIds` was ticked. */
    startDate: calendarDateSchema.optional(),
  }),
);
export type ChecklistTicks = z.infer<typeof checklistTicksSchema>;

export interface TickChange {
  kind: ChecklistKind;
  runId: string;
  itemIds: readonly string[];
  isTicked: boolean;
  date: string;
}

/** Ignores ticks that were stored for a run other than `runId`. */
export function getTickedItemIds(ticks: ChecklistTicks | null, kind: ChecklistKind, runId: string): string[] {
  const kindTicks = ticks?.[kind];
  return kindTicks?.runId === runId ? kindTicks.tickedItemIds : [];
}

/** Idempotent, because an optimistic change is applied again on top of the stored result. */
export function applyTickChange(
  ticks: ChecklistTicks | null,
  { kind, runId, itemIds, isTicked, date }: TickChange,
): ChecklistTicks {
  const previousItemIds = getTickedItemIds(ticks, kind, runId);
  const startDate = previousItemIds.length > 0 ? ticks?.[kind]?.startDate : date;
  const otherItemIds = previousItemIds.filter((itemId) => !itemIds.includes(itemId));
  return {
    ...ticks,
    [kind]: { runId, startDate, tickedItemIds: isTicked ? [...otherItemIds, ...itemIds] : otherItemIds },
  };
}
