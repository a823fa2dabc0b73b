import { z } from 'zod';

import { type AmountUnit, convertToBaseUnit, getBaseUnit } from '@/src/models/amounts';
import { type LogEntryInput, MAX_NOTES_LENGTH } from '@/src/models/logEntry';
import {
  type ApplicationRecord,
  type AppliedProduct,
  MAX_AUTHORISATION_NO_LENGTH,
  MAX_PRODUCT_NAME_LENGTH,
} from '@/src/models/records/applicationRecord';
import { hasValidTimeOrder } from '@/src/models/records/jobDuration';
import { calculateTotalProduct } from '@/src/models/records/recordAmounts';

import { checkConcentration } from '../checkConcentration';
import { getTypedTotal } from './productTotal';
import { TOTAL_PRODUCT_RANGE, TREATED_AREA_RANGE, WIND_SPEED_RANGE } from './recordRanges';
import { type RecordValues, recordValuesSchema } from './recordValues';
import {
  createOptionalNumberRule,
  createOptionalQuantityRule,
  createQuantityRule,
  type Quantity,
  type QuantityRange,
  type QuantityText,
} from '../numberRules';
import { APPLICATION_VOLUME_RANGE, DOSE_RANGE } from '../ranges';
import { createOptionalTextRule, createPastDateRule, createTextRule } from '../textRules';

export type RecordFields = Omit<LogEntryInput<ApplicationRecord>, 'id'>;

const END_TIME_MESSAGE = 'End time must be after start time. Record a job that passes midnight as two.';

const optionalTextRule = createOptionalTextRule();

function createRequiredQuantityRule<Unit extends AmountUnit>(
  requiredMessage: string,
  range: QuantityRange<Unit>,
): z.ZodType<Quantity<Unit>, QuantityText<Unit>> {
  return z
    .custom<QuantityText<Unit>>()
    .refine(({ text }) => text.trim() !== '', requiredMessage)
    .pipe(createQuantityRule(range));
}

const productRule = z.object({
  product: createTextRule('Enter the product name', MAX_PRODUCT_NAME_LENGTH),
  authorisationNo: createOptionalTextRule(MAX_AUTHORISATION_NO_LENGTH),
  dose: createRequiredQuantityRule('Enter the dose', DOSE_RANGE),
  total: createOptionalQuantityRule(TOTAL_PRODUCT_RANGE).nullable(),
});

/** Replaces each total that follows dose × area with `null`. */
const typedTotalsRule = z.custom<RecordValues>().transform((values) => ({
  ...values,
  products: values.products.map((product) => ({ ...product, total: getTypedTotal(product, values.area) })),
}));

/** `total` is `null` if it follows dose × area, and `undefined` if the user cleared it. */
function toAppliedProduct(
  { dose, total, ...fields }: z.output<typeof productRule>,
  areaHa: number,
): AppliedProduct {
  const dosePerHa = convertToBaseUnit(dose.value, dose.unit);
  const typedTotal = total ? convertToBaseUnit(total.value, total.unit) : undefined;
  return {
    ...fields,
    dosePerHa,
    doseUnit: getBaseUnit(dose.unit),
    totalProduct: total === null ? calculateTotalProduct(dosePerHa, areaHa) : typedTotal,
    typedDoseUnit: dose.unit,
    typedTotalUnit: total?.unit,
  };
}

/** Creates the schema that validates the editor's values and converts them to the fields of a record. */
export function createRecordFormSchema(getNow: () => Date): z.ZodType<RecordFields, RecordValues> {
  const fieldsSchema = z
    .object({
      date: createPastDateRule(getNow),
      startTime: optionalTextRule,
      endTime: optionalTextRule,
      holding: optionalTextRule,
      field: optionalTextRule,
      crop: optionalTextRule,
      reason: optionalTextRule,
      area: createRequiredQuantityRule('Enter the area treated', TREATED_AREA_RANGE),
      products: z.array(productRule),
      waterVolLHa: createOptionalNumberRule(APPLICATION_VOLUME_RANGE),
      weather: optionalTextRule,
      windSpeedKmh: createOptionalNumberRule(WIND_SPEED_RANGE),
      windDirection: recordValuesSchema.shape.windDirection.transform((direction) => direction ?? undefined),
      buffer: optionalTextRule,
      operator: createTextRule('Enter the operator’s name'),
      equipment: optionalTextRule,
      jobReference: optionalTextRule,
      notes: createOptionalTextRule(MAX_NOTES_LENGTH),
    })
    .refine(hasValidTimeOrder, {
      path: ['endTime'],
      error: END_TIME_MESSAGE,
      // By default, zod skips an object's refinement if another field is invalid.
      when: () => true,
    })
    .transform(({ area, products, ...fields }, context) => {
      if (fields.waterVolLHa !== undefined) {
        const doses = products.map(({ dose }) => dose);
        checkConcentration(doses, fields.waterVolLHa, context, (index) => ['products', index, 'dose']);
      }
      const areaHa = convertToBaseUnit(area.value, area.unit);
      return {
        ...fields,
        areaHa,
        typedAreaUnit: area.unit,
        products: products.map((product) => toAppliedProduct(product, areaHa)),
      };
    });
  return typedTotalsRule.pipe(fieldsSchema);
}
