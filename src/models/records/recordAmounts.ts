import Big from 'big.js';

import type { ApplicationRecord, AppliedProduct } from './applicationRecord';
import {
  type AmountUnit,
  type AreaUnit,
  convertFromBaseUnit,
  formatDecimal,
  getBaseUnit,
  type ProductUnit,
} from '../amounts';

type DoseUnit = AppliedProduct['doseUnit'];
type Area = Pick<ApplicationRecord, 'areaHa' | 'typedAreaUnit'>;

/** A number with all its digits, and its unit. */
interface AmountText<Unit extends AmountUnit> {
  text: string;
  unit: Unit;
}

export const PRODUCT_SUBUNITS = { L: 'mL', kg: 'g' } as const;

/** In L/ha or kg/ha. It gives "0.75 L/ha" and "30 g/ha", as labels state them. */
const SUBUNIT_DOSE_THRESHOLD = 0.1;

/** Multiplies in decimal arithmetic, so that 5 L/ha × 0.035 ha is exactly 0.175 L. */
export function calculateTotalProduct(dosePerHa: number, areaHa: number): number {
  return new Big(dosePerHa).times(areaHa).toNumber();
}

export function isTotalCalculated(product: AppliedProduct, areaHa: number): boolean {
  return !product.typedTotalUnit && product.totalProduct === calculateTotalProduct(product.dosePerHa, areaHa);
}

/** Returns the liquid or solid counterpart of `unit` that belongs to `doseUnit`: g for mL, kg for L. */
export function getCompatibleUnit(unit: ProductUnit, doseUnit: DoseUnit): ProductUnit {
  return unit === getBaseUnit(unit) ? doseUnit : PRODUCT_SUBUNITS[doseUnit];
}

function toAmountText<Unit extends AmountUnit>(baseValue: number, unit: Unit): AmountText<Unit> {
  return { text: formatDecimal(convertFromBaseUnit(baseValue, unit)), unit };
}

export function getAreaText({ areaHa, typedAreaUnit }: Area): AmountText<AreaUnit> {
  return toAmountText(areaHa, typedAreaUnit ?? (areaHa < 1 ? 'm²' : 'ha'));
}

export function getDoseText({ dosePerHa, doseUnit, typedDoseUnit }: AppliedProduct): AmountText<ProductUnit> {
  const defaultUnit = dosePerHa < SUBUNIT_DOSE_THRESHOLD ? PRODUCT_SUBUNITS[doseUnit] : doseUnit;
  return toAmountText(dosePerHa, getCompatibleUnit(typedDoseUnit ?? defaultUnit, doseUnit));
}

/** `totalProduct` is in `doseUnit`. Without `preferredUnit`, a total below 1 is given in mL or g. */
export function getTotalText(
  totalProduct: number,
  doseUnit: DoseUnit,
  preferredUnit?: ProductUnit | null,
): AmountText<ProductUnit> {
  const defaultUnit = totalProduct < 1 ? PRODUCT_SUBUNITS[doseUnit] : doseUnit;
  return toAmountText(totalProduct, getCompatibleUnit(preferredUnit ?? defaultUnit, doseUnit));
}

export function formatAmountText({ text, unit }: AmountText<AmountUnit>): string {
  return `${text} ${unit}`;
}
