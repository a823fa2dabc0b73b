import { z } from 'zod';

import { idSchema } from '../entity';
import { CHECKLIST_KINDS, type ChecklistKind } from './checklist';

/** The ticks of each checklist in progress. `runId` is the id under which they will be saved. */
export const checklistTicksSchema = z.partialRecord(
  z.enum(CHECKLIST_KINDS),
  z.object({ runId: idSchema, tickedItemIds: z.array(idSchema) }),
);
export type ChecklistTicks = z.infer<typeof checklistTicksSchema>;

export interface TickChange {
  kind: ChecklistKind;
  runId: string;
  itemIds: readonly string[];
  isTicked: boolean;
}

/** Ignores ticks that were stored for a run other than `runId`. */
export function getTickedItemIds(ticks: ChecklistTicks | null, kind: ChecklistKind, runId: string): string[] {
  const kindTicks = ticks?.[kind];
  return kindTicks?.runId === runId ? kindTicks.tickedItemIds : [];
}

/** Idempotent, because an optimistic change is applied again on top of the stored result. */
export function applyTickChange(
  ticks: ChecklistTicks | null,
  { kind, runId, itemIds, isTicked }: TickChange,
): ChecklistTicks {
  const otherItemIds = getTickedItemIds(ticks, kind, runId).filter((itemId) => !itemIds.includes(itemId));
  return {
    ...ticks,
    [kind]: { runId, tickedItemIds: isTicked ? [...otherItemIds, ...itemIds] : otherItemIds },
  };
}
