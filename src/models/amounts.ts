import Big from 'big.js';

export const PRODUCT_UNITS = ['L', 'mL', 'kg', 'g'] as const;
export const AREA_UNITS = ['m²', 'ha'] as const;

/** The units in which amounts are calculated and stored. */
export type BaseUnit = 'L' | 'kg' | 'ha';
export type ProductUnit = (typeof PRODUCT_UNITS)[number];
export type AreaUnit = (typeof AREA_UNITS)[number];
/** The units in which amounts are typed and displayed. */
export type AmountUnit = ProductUnit | AreaUnit;
export type RateUnit = 'L/ha' | 'L/min' | 'km/h';

const UNIT_DEFINITIONS = {
  L: { baseUnit: 'L', unitsPerBaseUnit: 1 },
  mL: { baseUnit: 'L', unitsPerBaseUnit: 1000 },
  kg: { baseUnit: 'kg', unitsPerBaseUnit: 1 },
  g: { baseUnit: 'kg', unitsPerBaseUnit: 1000 },
  ha: { baseUnit: 'ha', unitsPerBaseUnit: 1 },
  'm²': { baseUnit: 'ha', unitsPerBaseUnit: 10_000 },
} as const satisfies Record<AmountUnit, { baseUnit: BaseUnit; unitsPerBaseUnit: number }>;

export const SUBUNITS = { L: 'mL', kg: 'g', ha: 'm²' } as const;

export function getBaseUnit<Unit extends AmountUnit>(
  unit: Unit,
): (typeof UNIT_DEFINITIONS)[Unit]['baseUnit'] {
  return UNIT_DEFINITIONS[unit].baseUnit;
}

export function getUnitsPerBaseUnit(unit: AmountUnit): number {
  return UNIT_DEFINITIONS[unit].unitsPerBaseUnit;
}

/** Converts `value` from `unit` in decimal arithmetic, so that a round trip returns the typed number. */
export function convertToBaseUnit(value: number, unit: AmountUnit): number {
  return new Big(value).div(getUnitsPerBaseUnit(unit)).toNumber();
}

export function convertFromBaseUnit(baseValue: number, unit: AmountUnit): number {
  return new Big(baseValue).times(getUnitsPerBaseUnit(unit)).toNumber();
}

/** Returns mL, g or m² for an amount below 1 L, 1 kg or 1 ha. */
export function getDisplayUnit<Unit extends BaseUnit>(
  baseValue: number,
  baseUnit: Unit,
): Unit | (typeof SUBUNITS)[Unit] {
  return baseValue < 1 ? SUBUNITS[baseUnit] : baseUnit;
}

/** Converts without rounding. */
export function convertToDisplayUnit(
  baseValue: number,
  baseUnit: BaseUnit,
): { value: number; unit: AmountUnit } {
  const unit = getDisplayUnit(baseValue, baseUnit);
  return { value: convertFromBaseUnit(baseValue, unit), unit };
}

/** Formats `value` with all its digits and no exponent. */
export function formatDecimal(value: number): string {
  return new Big(value).toFixed();
}

/** Formats an optional `value` with all its digits, followed by `unit`. */
export function formatMeasurement(value: number | undefined, unit: string): string | undefined {
  return value === undefined ? undefined : `${formatDecimal(value)} ${unit}`;
}

function isBaseUnit(unit: BaseUnit | RateUnit): unit is BaseUnit {
  return unit in SUBUNITS;
}

/** Formats `value` in its display unit with two decimals, rounded half up. Only 0 is formatted as zero. */
export function formatAmount(value: number, unit: BaseUnit | RateUnit): string {
  const displayAmount = isBaseUnit(unit) ? convertToDisplayUnit(value, unit) : { value, unit };
  const digits = new Big(displayAmount.value).toFixed(2, Big.roundHalfUp);
  const isRoundedToZero = value > 0 && Number(digits) === 0;
  return `${isRoundedToZero ? 'less than 0.01' : digits} ${displayAmount.unit}`;
}
