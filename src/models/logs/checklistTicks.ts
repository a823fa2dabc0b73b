import { z } from 'zod';

import { idSchema } from '../entity';
import { CHECKLIST_KINDS } from './checklist';

/** The ticks of each checklist in progress. `runId` is the id under which they will be saved. */
export const checklistTicksSchema = z.partialRecord(
  z.enum(CHECKLIST_KINDS),
  z.object({ runId: idSchema, tickedItemIds: z.array(idSchema) }),
);
export type ChecklistTicks = z.infer<typeof checklistTicksSchema>;
