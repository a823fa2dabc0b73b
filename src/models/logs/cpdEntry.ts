import { z } from 'zod';

import { logEntrySchema, textSchema } from '../logEntry';

export const cpdEntrySchema = logEntrySchema.extend({
  activity: textSchema,
  provider: textSchema.optional(),
  points: z.number().positive(),
});
export type CpdEntry = z.infer<typeof cpdEntrySchema>;
