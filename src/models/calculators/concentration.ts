import Big from 'big.js';

import { convertToBaseUnit, getBaseUnit, type ProductUnit } from '../amounts';

interface ProductAmount {
  value: number;
  unit: ProductUnit;
}

/**
 * Returns the index of the first of `amounts` that takes the liquids past `sprayL` litres or the solids past
 * `sprayL` kilograms, or -1. Such a mix cannot be made, and usually comes from mL entered as L, or g as kg.
 */
export function findExcessProductIndex(amounts: readonly ProductAmount[], sprayL: number): number {
  const totals = { L: new Big(0), kg: new Big(0) };
  return amounts.findIndex(({ value, unit }) => {
    const baseUnit = getBaseUnit(unit);
    totals[baseUnit] = totals[baseUnit].plus(convertToBaseUnit(value, unit));
    return totals[baseUnit].gt(sprayL);
  });
}
