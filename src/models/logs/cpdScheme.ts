import { z } from 'zod';

import { instantSchema } from '../dates';
import { textSchema } from '../logEntry';

export const cpdSchemeSchema = z.object({
  name: textSchema.optional(),
  /** A scheme year starts on the first day of this month. January is 1. */
  startMonth: z.int().min(1).max(12),
  pointsTarget: z.number().positive().optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type CpdScheme = z.infer<typeof cpdSchemeSchema>;
