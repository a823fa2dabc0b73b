import { z } from 'zod';

import { formatAmount } from '../amounts';
import { calculateNozzleOutput } from '../calculators';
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

export type OutputMeasurement = Pick<CalibrationEntry, 'collectedMl' | 'timeSec'>;

export function getOutputLMin({ collectedMl, timeSec }: OutputMeasurement): number {
  return calculateNozzleOutput({ collectedMl, timeSec }).results[0].value;
}

export function formatNozzleOutput(measurement: OutputMeasurement): string {
  return formatAmount(getOutputLMin(measurement), 'L/min');
}
