/** The editor's values as typed. They need not be valid, so a draft can hold them. */
import { z } from 'zod';

import { calendarDateSchema, timeOfDaySchema } from '@/src/models/dates';
import {
  type ApplicationRecord,
  type AppliedProduct,
  areaUnitSchema,
  MAX_PRODUCT_COUNT,
  productUnitSchema,
  WIND_DIRECTIONS,
} from '@/src/models/records/applicationRecord';
import {
  getAreaText,
  getDoseText,
  getTotalText,
  isTotalCalculated,
} from '@/src/models/records/recordAmounts';

import { toNumberText } from '../numberRules';

/** Keeps a draft with very long pasted text under Android's 2 MB limit on one stored value. */
const MAX_TYPED_TEXT_LENGTH = 5000;

const typedTextSchema = z.string().max(MAX_TYPED_TEXT_LENGTH);
const typedTimeSchema = timeOfDaySchema.or(z.literal(''));

const productValuesSchema = z.object({
  product: typedTextSchema,
  authorisationNo: typedTextSchema,
  dose: z.object({ text: typedTextSchema, unit: productUnitSchema }),
  /** `text` is `null` while the total follows dose × area, and `unit` is `null` until the user sets one. */
  total: z.union([
    z.object({
      text: typedTextSchema,
      unit: productUnitSchema,
      /** Set on a total that a repeat job copied. `text` applies only while dose × area has this value. */
      calculatedValueAtCopy: z.number().optional(),
    }),
    z.object({ text: z.null(), unit: productUnitSchema.nullable() }),
  ]),
});
export type ProductValues = z.infer<typeof productValuesSchema>;

export const recordValuesSchema = z.object({
  date: calendarDateSchema,
  startTime: typedTimeSchema,
  endTime: typedTimeSchema,
  holding: typedTextSchema,
  field: typedTextSchema,
  crop: typedTextSchema,
  reason: typedTextSchema,
  area: z.object({ text: typedTextSchema, unit: areaUnitSchema }),
  products: z.array(productValuesSchema).min(1).max(MAX_PRODUCT_COUNT),
  waterVolLHa: typedTextSchema,
  weather: typedTextSchema,
  windSpeedKmh: typedTextSchema,
  windDirection: z.enum(WIND_DIRECTIONS).nullable(),
  buffer: typedTextSchema,
  operator: typedTextSchema,
  equipment: typedTextSchema,
  jobReference: typedTextSchema,
  notes: typedTextSchema,
});
export type RecordValues = z.infer<typeof recordValuesSchema>;

export const BLANK_PRODUCT: ProductValues = {
  product: '',
  authorisationNo: '',
  dose: { text: '', unit: 'L' },
  total: { text: null, unit: null },
};

function toTotalValue(product: AppliedProduct, areaHa: number): ProductValues['total'] {
  const { totalProduct, doseUnit, typedTotalUnit } = product;
  if (totalProduct === undefined) {
    return { text: '', unit: doseUnit };
  }
  return isTotalCalculated(product, areaHa)
    ? BLANK_PRODUCT.total
    : getTotalText(totalProduct, doseUnit, typedTotalUnit);
}

export function toRecordValues(record: ApplicationRecord): RecordValues {
  return {
    date: record.date,
    startTime: record.startTime ?? '',
    endTime: record.endTime ?? '',
    holding: record.holding ?? '',
    field: record.field ?? '',
    crop: record.crop ?? '',
    reason: record.reason ?? '',
    area: getAreaText(record),
    products: record.products.map((product) => ({
      product: product.product,
      authorisationNo: product.authorisationNo ?? '',
      dose: getDoseText(product),
      total: toTotalValue(product, record.areaHa),
    })),
    waterVolLHa: toNumberText(record.waterVolLHa),
    weather: record.weather ?? '',
    windSpeedKmh: toNumberText(record.windSpeedKmh),
    windDirection: record.windDirection ?? null,
    buffer: record.buffer ?? '',
    operator: record.operator,
    equipment: record.equipment ?? '',
    jobReference: record.jobReference ?? '',
    notes: record.notes ?? '',
  };
}
