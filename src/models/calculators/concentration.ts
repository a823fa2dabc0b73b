import Big from 'big.js';

import { convertToBaseUnit, getBaseUnit, type ProductUnit } from '../amounts';

export interface ProductAmount {
  value: number;
  unit: ProductUnit;
}

/** In L/ha or kg/ha. Few products need more, and most doses in mL/ha or g/ha are larger numbers. */
const HIGH_DOSE_THRESHOLD = 20;

/** Returns whether `dose` could be a number of mL or g that was entered as L or kg. */
export function isHighDose({ value, unit }: ProductAmount): boolean {
  return unit === getBaseUnit(unit) && value >= HIGH_DOSE_THRESHOLD;
}

/**
 * Returns the first index in `amounts` at which the cumulative liquid volume exceeds `sprayL` L or the
 * cumulative solid mass exceeds `sprayL` kg, or -1. Such a mix cannot be made.
 */
export function findExcessProductIndex(amounts: readonly ProductAmount[], sprayL: number): number {
  const totals = { L: new Big(0), kg: new Big(0) };
  return amounts.findIndex(({ value, unit }) => {
    const baseUnit = getBaseUnit(unit);
    totals[baseUnit] = totals[baseUnit].plus(convertToBaseUnit(value, unit));
    return totals[baseUnit].gt(sprayL);
  });
}
