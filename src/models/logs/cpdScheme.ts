import { z } from 'zod';

import { instantSchema } from '../dates';
import { textSchema, type Timestamps } from '../logEntry';

export const cpdSchemeSchema = z.object({
  name: textSchema.optional(),
  /** A scheme year starts on the first day of this month. January is 1. */
  startMonth: z.int().min(1).max(12),
  pointsTarget: z.number().positive().optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type CpdScheme = z.infer<typeof cpdSchemeSchema>;

export type CpdSchemeSettings = Omit<CpdScheme, keyof Timestamps>;

/** Applies until the user saves a scheme: calendar years, and no target. */
export const DEFAULT_CPD_SCHEME: CpdSchemeSettings = { startMonth: 1 };
