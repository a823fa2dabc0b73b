import { getBaseUnit, type ProductUnit } from '@/src/models/amounts';
import { calculateTotalProduct, getTotalText, getCompatibleUnit } from '@/src/models/records/recordAmounts';

import { TREATED_AREA_RANGE } from './recordRanges';
import type { ProductValues, RecordValues } from './recordValues';
import { createBaseQuantityRule, type QuantityText } from '../numberRules';
import { DOSE_RANGE } from '../ranges';

type ProductAmounts = Pick<ProductValues, 'dose' | 'total'>;
type TotalText = QuantityText<ProductUnit>;

const areaRule = createBaseQuantityRule(TREATED_AREA_RANGE);
const doseRule = createBaseQuantityRule(DOSE_RANGE);

/** Returns the typed total in a unit that agrees with the dose's, or `null` if it follows dose × area. */
export function getTypedTotal({ dose, total }: ProductAmounts): TotalText | null {
  return total.text === null
    ? null
    : { text: total.text, unit: getCompatibleUnit(total.unit, getBaseUnit(dose.unit)) };
}

/** Returns dose × area. Its `text` is empty while the dose or `area` is invalid. */
export function getCalculatedTotal({ dose, total }: ProductAmounts, area: RecordValues['area']): TotalText {
  const doseUnit = getBaseUnit(dose.unit);
  const parsedDose = doseRule.safeParse(dose).data;
  const parsedArea = areaRule.safeParse(area).data;
  if (!parsedDose || !parsedArea) {
    return { text: '', unit: getCompatibleUnit(total.unit ?? dose.unit, doseUnit) };
  }
  return getTotalText(calculateTotalProduct(parsedDose.value, parsedArea.value), doseUnit, total.unit);
}
