import type { ApplicationRecord, RecordPrefill } from '@/src/models/records/applicationRecord';
import { getAreaText, getDoseText } from '@/src/models/records/recordAmounts';

import { calculateTotalValue } from './productTotal';
import { BLANK_PRODUCT, type ProductValues, type RecordValues, toRecordValues } from './recordValues';
import { toNumberText } from '../numberRules';

/** The fields that describe one visit, which a repeat job does not copy. */
const BLANK_VISIT_VALUES = {
  startTime: '',
  endTime: '',
  weather: '',
  windSpeedKmh: '',
  windDirection: null,
  notes: '',
};

function findLastCreatedRecord(records: readonly ApplicationRecord[]): ApplicationRecord | undefined {
  return records.reduce((last, record) => (record.createdAt >= last.createdAt ? record : last), records[0]);
}

/** Returns a blank form dated `today`, with the operator and equipment of the last record added. */
export function createNewValues(records: readonly ApplicationRecord[], today: string): RecordValues {
  const lastRecord = findLastCreatedRecord(records);
  return {
    ...BLANK_VISIT_VALUES,
    date: today,
    holding: '',
    field: '',
    crop: '',
    reason: '',
    area: { text: '', unit: 'm²' },
    products: [BLANK_PRODUCT],
    waterVolLHa: '',
    buffer: '',
    operator: lastRecord?.operator ?? '',
    equipment: lastRecord?.equipment ?? '',
    jobReference: '',
  };
}

export function applyPrefill(values: RecordValues, prefill: RecordPrefill): RecordValues {
  return {
    ...values,
    area: getAreaText(prefill),
    products: prefill.products.map((product) => ({
      ...BLANK_PRODUCT,
      product: product.product,
      dose: getDoseText(product),
    })),
    waterVolLHa: toNumberText(prefill.waterVolLHa),
  };
}

/** A typed total is copied for the same dose and area only. A missing one follows dose × area. */
function copyTotal({ dose, total }: ProductValues, area: RecordValues['area']): ProductValues['total'] {
  return total.text
    ? { ...total, calculatedValueAtCopy: calculateTotalValue(dose, area) }
    : BLANK_PRODUCT.total;
}

/** Returns a copy of `record` dated `today`. */
export function createRepeatValues(record: ApplicationRecord, today: string): RecordValues {
  const values = toRecordValues(record);
  const products = values.products.map((product) => ({ ...product, total: copyTotal(product, values.area) }));
  return { ...values, ...BLANK_VISIT_VALUES, date: today, products };
}
