import { getBaseUnit, type ProductUnit } from '@/src/models/amounts';
import { calculateTotalProduct, getCompatibleUnit, getTotalText } from '@/src/models/records/recordAmounts';

import { createBaseQuantityRule, type QuantityText } from '../numberRules';
import { DOSE_RANGE } from '../ranges';
import { TOTAL_PRODUCT_RANGE, TREATED_AREA_RANGE } from './recordRanges';
import type { ProductValues, RecordValues } from './recordValues';

type ProductAmounts = Pick<ProductValues, 'dose' | 'total'>;
type AreaText = RecordValues['area'];
type TotalText = QuantityText<ProductUnit>;

/** A wrong unit changes a total by a factor of 1,000. */
const MAX_PLAUSIBLE_RATIO = 10;

const areaRule = createBaseQuantityRule(TREATED_AREA_RANGE);
const doseRule = createBaseQuantityRule(DOSE_RANGE);
const totalRule = createBaseQuantityRule(TOTAL_PRODUCT_RANGE);

/** Returns dose × area in L or kg, or `undefined` while `dose` or `area` is invalid. */
export function calculateTotalValue(dose: ProductValues['dose'], area: AreaText): number | undefined {
  const parsedDose = doseRule.safeParse(dose).data;
  const parsedArea = areaRule.safeParse(area).data;
  return parsedDose && parsedArea && calculateTotalProduct(parsedDose.value, parsedArea.value);
}

/** Returns dose × area. Its `text` is empty while the dose or `area` is invalid. */
export function getCalculatedTotal({ dose, total }: ProductAmounts, area: AreaText): TotalText {
  const doseUnit = getBaseUnit(dose.unit);
  const value = calculateTotalValue(dose, area);
  return value === undefined
    ? { text: '', unit: getCompatibleUnit(total.unit ?? dose.unit, doseUnit) }
    : getTotalText(value, doseUnit, total.unit);
}

/** Returns the typed total in a unit that agrees with the dose's, or `null` if it follows dose × area. */
export function getTypedTotal({ dose, total }: ProductAmounts, area: AreaText): TotalText | null {
  if (total.text === null) {
    return null;
  }
  const isStaleCopy =
    total.calculatedValueAtCopy !== undefined &&
    total.calculatedValueAtCopy !== calculateTotalValue(dose, area);
  return isStaleCopy
    ? null
    : { text: total.text, unit: getCompatibleUnit(total.unit, getBaseUnit(dose.unit)) };
}

/** Returns whether a valid typed total differs from dose × area by more than `MAX_PLAUSIBLE_RATIO`. */
export function isTypedTotalImplausible(amounts: ProductAmounts, area: AreaText): boolean {
  const typedTotal = getTypedTotal(amounts, area);
  const typedValue = typedTotal && totalRule.safeParse(typedTotal).data?.value;
  const calculatedValue = calculateTotalValue(amounts.dose, area);
  if (!typedValue || !calculatedValue) {
    return false;
  }
  return Math.max(typedValue / calculatedValue, calculatedValue / typedValue) > MAX_PLAUSIBLE_RATIO;
}
