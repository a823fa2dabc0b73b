import { z } from 'zod';

import {
  type AmountUnit,
  type BaseUnit,
  convertFromBaseUnit,
  convertToBaseUnit,
  formatDecimal,
  getBaseUnit,
} from '@/src/models/amounts';

import { parseNumberText } from './parseNumberText';

/** Both limits are inclusive. */
export interface NumberRange {
  min: number;
  max: number;
  unit: string;
}

/** A typed number and the unit chosen beside it. */
export interface QuantityText<Unit extends AmountUnit = AmountUnit> {
  text: string;
  unit: Unit;
}

export interface Quantity<Unit extends AmountUnit = BaseUnit> {
  value: number;
  unit: Unit;
}

/** Both limits are inclusive and in base units. `unitSuffix` follows the chosen unit, as in "mL" + "/ha". */
export interface QuantityRange<Unit extends AmountUnit = AmountUnit> {
  min: number;
  max: number;
  units: readonly Unit[];
  unitSuffix?: string;
}

/** Removes `unit` from the end of `text`, as in a pasted "15 L". Any other unit remains, and is invalid. */
function removeUnitSuffix(text: string, unit: string): string {
  const trimmedText = text.trim();
  return trimmedText.toLowerCase().endsWith(unit.toLowerCase())
    ? trimmedText.slice(0, -unit.length)
    : trimmedText;
}

/** Adds an issue to `context` and returns `undefined` if `text` is not a number in the range. */
function parseNumberInRange(
  text: string,
  { min, max, unit }: NumberRange,
  context: z.RefinementCtx,
): number | undefined {
  const parsed = parseNumberText(removeUnitSuffix(text, unit));
  if (parsed.status === 'valid' && parsed.value >= min && parsed.value <= max) {
    return parsed.value;
  }
  context.addIssue(
    parsed.status === 'ambiguous'
      ? `"${text.trim()}" could mean ${parsed.thousandsValue} or ${parsed.decimalValue}. Type the one you mean.`
      : `Enter a number from ${formatDecimal(min)} to ${formatDecimal(max)} ${unit}`,
  );
  return undefined;
}

function parseQuantity<Unit extends AmountUnit>(
  { text, unit }: QuantityText<Unit>,
  range: QuantityRange<Unit>,
  context: z.RefinementCtx,
): Quantity<Unit> {
  const rangeInUnit = {
    min: convertFromBaseUnit(range.min, unit),
    max: convertFromBaseUnit(range.max, unit),
    unit: `${unit}${range.unitSuffix ?? ''}`,
  };
  const value = parseNumberInRange(text, rangeInUnit, context);
  return value === undefined ? z.NEVER : { value, unit };
}

function toBaseQuantity({ value, unit }: Quantity<AmountUnit>): Quantity {
  return { value: convertToBaseUnit(value, unit), unit: getBaseUnit(unit) };
}

export function createNumberRule(range: NumberRange): z.ZodType<number, string> {
  return z.string().transform((text, context) => parseNumberInRange(text, range, context) ?? z.NEVER);
}

/** Blank text gives `undefined`, never 0. */
export function createOptionalNumberRule(range: NumberRange): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() ? parseNumberInRange(text, range, context) : undefined));
}

/** Gives the quantity in the unit that the user chose. */
export function createQuantityRule<Unit extends AmountUnit>(
  range: QuantityRange<Unit>,
): z.ZodType<Quantity<Unit>, QuantityText<Unit>> {
  return z.custom<QuantityText<Unit>>().transform((input, context) => parseQuantity(input, range, context));
}

/** Gives the quantity in the unit that the user chose. Blank text gives `undefined`, never 0. */
export function createOptionalQuantityRule<Unit extends AmountUnit>(
  range: QuantityRange<Unit>,
): z.ZodType<Quantity<Unit> | undefined, QuantityText<Unit>> {
  return z
    .custom<QuantityText<Unit>>()
    .transform((input, context) => (input.text.trim() ? parseQuantity(input, range, context) : undefined));
}

/** Gives the quantity in its base unit. */
export function createBaseQuantityRule(range: QuantityRange): z.ZodType<Quantity, QuantityText> {
  return createQuantityRule(range).transform(toBaseQuantity);
}

/** Returns the text of a number field that holds `value`. */
export function toNumberText(value: number | undefined): string {
  return value === undefined ? '' : formatDecimal(value);
}
