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
export interface QuantityText {
  text: string;
  unit: AmountUnit;
}

export interface Quantity {
  value: number;
  unit: BaseUnit;
}

/** Both limits are inclusive and in base units. `unitSuffix` follows the chosen unit, as in "mL" + "/ha". */
export interface QuantityRange {
  min: number;
  max: number;
  units: readonly AmountUnit[];
  unitSuffix?: string;
}

/** Adds an issue to `context` and returns `undefined` if `text` is not a number in the range. */
function parseInRange(
  text: string,
  { min, max, unit }: NumberRange,
  context: z.RefinementCtx,
): number | undefined {
  const parsed = parseNumberText(text);
  if (parsed.status === 'valid' && parsed.value >= min && parsed.value <= max) {
    return parsed.value;
  }
  context.addIssue(
    parsed.status === 'ambiguous'
      ? `"${text.trim()}" could mean ${parsed.thousandsValue} or ${parsed.decimalValue}. Type it without the comma.`
      : `Enter a number from ${formatDecimal(min)} to ${formatDecimal(max)} ${unit}`,
  );
  return undefined;
}

function parseQuantity(
  { text, unit }: QuantityText,
  range: QuantityRange,
  context: z.RefinementCtx,
): Quantity {
  const rangeInUnit = {
    min: convertFromBaseUnit(range.min, unit),
    max: convertFromBaseUnit(range.max, unit),
    unit: `${unit}${range.unitSuffix ?? ''}`,
  };
  const value = parseInRange(text, rangeInUnit, context);
  return value === undefined ? z.NEVER : { value: convertToBaseUnit(value, unit), unit: getBaseUnit(unit) };
}

export function createNumberRule(range: NumberRange): z.ZodType<number, string> {
  return z.string().transform((text, context) => parseInRange(text, range, context) ?? z.NEVER);
}

/** Blank text gives `undefined`, never 0. */
export function createOptionalNumberRule(range: NumberRange): z.ZodType<number | undefined, string> {
  return z
    .string()
    .transform((text, context) => (text.trim() ? parseInRange(text, range, context) : undefined));
}

export function createQuantityRule(range: QuantityRange): z.ZodType<Quantity, QuantityText> {
  return z.custom<QuantityText>().transform((input, context) => parseQuantity(input, range, context));
}

/** Blank text gives `undefined`, never 0. */
export function createOptionalQuantityRule(
  range: QuantityRange,
): z.ZodType<Quantity | undefined, QuantityText> {
  return z
    .custom<QuantityText>()
    .transform((input, context) => (input.text.trim() ? parseQuantity(input, range, context) : undefined));
}

/** Returns the text of a number field that holds `value`. */
export function toNumberText(value: number | undefined): string {
  return value === undefined ? '' : formatDecimal(value);
}
