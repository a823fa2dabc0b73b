import { z } from 'zod';

import { logEntrySchema, textSchema } from '../logEntry';

export const calibrationEntrySchema = logEntrySchema.extend({
  sprayerName: textSchema,
  nozzle: textSchema,
  pressureBar: z.number().positive(),
  collectedMl: z.number().positive(),
  timeSec: z.number().positive(),
  walkSpeedKmh: z.number().positive().optional(),
  swathM: z.number().positive().optional(),
});
export type CalibrationEntry = z.infer<typeof calibrationEntrySchema>;
