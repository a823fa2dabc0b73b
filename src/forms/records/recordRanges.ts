import { type AreaUnit, convertFromBaseUnit, type ProductUnit } from '@/src/models/amounts';

import type { NumberRange, QuantityRange, QuantityText } from '../numberRules';
import { parseNumberText } from '../parseNumberText';
import { AREA_RANGE, DOSE_RANGE } from '../ranges';

/** From 1 m², because a spot treatment can be smaller than the calculators' minimum. */
export const TREATED_AREA_RANGE: QuantityRange<AreaUnit> = { ...AREA_RANGE, min: 0.0001 };
export const TOTAL_PRODUCT_RANGE: QuantityRange<ProductUnit> = {
  min: 0.00001,
  max: 50_000,
  units: DOSE_RANGE.units,
};
export const WIND_SPEED_RANGE: NumberRange = { min: 0, max: 100, unit: 'km/h' };

/** True for a fractional number of m² below the calculators' minimum. An integer may be partly typed. */
export function isProbablyHectares({ text, unit }: QuantityText<AreaUnit>): boolean {
  const parsed = parseNumberText(text);
  return (
    unit === 'm²' &&
    parsed.status === 'valid' &&
    !Number.isInteger(parsed.value) &&
    parsed.value < convertFromBaseUnit(AREA_RANGE.min, unit)
  );
}
