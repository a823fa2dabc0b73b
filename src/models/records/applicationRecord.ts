import { z } from 'zod';

import { compareStrings } from '@/src/utils/compareStrings';

import { AREA_UNITS, PRODUCT_UNITS } from '../amounts';
import { timeOfDaySchema } from '../dates';
import { logEntrySchema, textSchema } from '../logEntry';

export const MAX_PRODUCT_COUNT = 6;
export const MAX_PRODUCT_NAME_LENGTH = 40;
export const MAX_AUTHORISATION_NO_LENGTH = 20;

/** The compass point that the wind blows from. */
export const WIND_DIRECTIONS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'] as const;

export const areaUnitSchema = z.enum(AREA_UNITS);
export const productUnitSchema = z.enum(PRODUCT_UNITS);

const appliedProductSchema = z.object({
  product: z.string().min(1).max(MAX_PRODUCT_NAME_LENGTH),
  authorisationNo: z.string().min(1).max(MAX_AUTHORISATION_NO_LENGTH).optional(),
  dosePerHa: z.number().positive(),
  /** The unit of both `dosePerHa` and `totalProduct`. */
  doseUnit: z.enum(['L', 'kg']),
  totalProduct: z.number().positive().optional(),
  /** For display only: `dosePerHa` is always in `doseUnit`. */
  typedDoseUnit: productUnitSchema.optional(),
  /** For display only. Absent if `totalProduct` was calculated from the dose and the area. */
  typedTotalUnit: productUnitSchema.optional(),
});
export type AppliedProduct = z.infer<typeof appliedProductSchema>;

export const applicationRecordSchema = logEntrySchema.extend({
  operator: textSchema,
  jobReference: textSchema.optional(),
  holding: textSchema.optional(),
  field: textSchema.optional(),
  crop: textSchema.optional(),
  reason: textSchema.optional(),
  areaHa: z.number().positive(),
  /** For display only: `areaHa` is always in hectares. */
  typedAreaUnit: areaUnitSchema.optional(),
  products: z.array(appliedProductSchema).min(1).max(MAX_PRODUCT_COUNT),
  waterVolLHa: z.number().positive().optional(),
  equipment: textSchema.optional(),
  startTime: timeOfDaySchema.optional(),
  endTime: timeOfDaySchema.optional(),
  weather: textSchema.optional(),
  windSpeedKmh: z.number().nonnegative().optional(),
  windDirection: z.enum(WIND_DIRECTIONS).optional(),
  buffer: textSchema.optional(),
});
export type ApplicationRecord = z.infer<typeof applicationRecordSchema>;

/** The values that a tank mix calculation passes to a new record. */
export interface RecordPrefill {
  areaHa: number;
  waterVolLHa: number;
  /** `product` is empty when the user gave no name. */
  products: Pick<AppliedProduct, 'product' | 'dosePerHa' | 'doseUnit' | 'typedDoseUnit'>[];
}

/** Returns Annex F's "site treated", or an empty string if `record` has no holding and no field. */
export function formatSite(record: ApplicationRecord): string {
  return [record.holding, record.field].filter(Boolean).join(', ');
}

export function formatProductNames(record: ApplicationRecord): string {
  return record.products.map(({ product }) => product).join(' + ');
}

/** Returns what `record` lacks to be complete, in the user's words. A record can be saved without these. */
export function getMissingDetails(record: ApplicationRecord): string[] {
  return [...(formatSite(record) ? [] : ['site']), ...(record.crop ? [] : ['crop'])];
}

/** Orders records by date, then start time, then creation time. */
export function compareRecords(first: ApplicationRecord, second: ApplicationRecord): number {
  return (
    compareStrings(first.date, second.date) ||
    compareStrings(first.startTime ?? '', second.startTime ?? '') ||
    compareStrings(first.createdAt, second.createdAt)
  );
}
