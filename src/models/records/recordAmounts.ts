import type { ApplicationRecord, AppliedProduct } from './applicationRecord';
import {
  type AmountUnit,
  type AreaUnit,
  convertFromBaseUnit,
  formatDecimal,
  getBaseUnit,
  getDisplayUnit,
  type ProductUnit,
  SUBUNITS,
} from '../amounts';
import { calculateProductForArea } from '../calculators/areaAmounts';

type DoseUnit = AppliedProduct['doseUnit'];
type Area = Pick<ApplicationRecord, 'areaHa' | 'typedAreaUnit'>;

/** A number with all its digits, and its unit. */
interface AmountText<Unit extends AmountUnit> {
  text: string;
  unit: Unit;
}

/** In L/ha or kg/ha. It gives "0.75 L/ha" and "30 g/ha", as labels state them. */
const SUBUNIT_DOSE_THRESHOLD = 0.1;

/** `dosePerHa` is in L or kg, and the result is in the same unit. */
export function calculateTotalProduct(dosePerHa: number, areaHa: number): number {
  return calculateProductForArea({ dosePerHa, doseUnit: 'L', areaHa }).results[0].value;
}

export function isTotalCalculated(product: AppliedProduct, areaHa: number): boolean {
  return !product.typedTotalUnit && product.totalProduct === calculateTotalProduct(product.dosePerHa, areaHa);
}

/** Returns the liquid or solid counterpart of `unit` that belongs to `doseUnit`: g for mL, kg for L. */
export function getCompatibleUnit(unit: ProductUnit, doseUnit: DoseUnit): ProductUnit {
  return unit === getBaseUnit(unit) ? doseUnit : SUBUNITS[doseUnit];
}

function toAmountText<Unit extends AmountUnit>(baseValue: number, unit: Unit): AmountText<Unit> {
  return { text: formatDecimal(convertFromBaseUnit(baseValue, unit)), unit };
}

export function getAreaText({ areaHa, typedAreaUnit }: Area): AmountText<AreaUnit> {
  return toAmountText(areaHa, typedAreaUnit ?? getDisplayUnit(areaHa, 'ha'));
}

export function getDoseText({ dosePerHa, doseUnit, typedDoseUnit }: AppliedProduct): AmountText<ProductUnit> {
  const defaultUnit = dosePerHa < SUBUNIT_DOSE_THRESHOLD ? SUBUNITS[doseUnit] : doseUnit;
  return toAmountText(dosePerHa, getCompatibleUnit(typedDoseUnit ?? defaultUnit, doseUnit));
}

/** `totalProduct` is in `doseUnit`. Without `preferredUnit`, a total below 1 is given in mL or g. */
export function getTotalText(
  totalProduct: number,
  doseUnit: DoseUnit,
  preferredUnit?: ProductUnit | null,
): AmountText<ProductUnit> {
  const defaultUnit = getDisplayUnit(totalProduct, doseUnit);
  return toAmountText(totalProduct, getCompatibleUnit(preferredUnit ?? defaultUnit, doseUnit));
}

export function formatAmountText({ text, unit }: AmountText<AmountUnit>): string {
  return `${text} ${unit}`;
}
