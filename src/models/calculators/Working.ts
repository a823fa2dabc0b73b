import Big from 'big.js';

import { type AmountUnit, convertToDisplayUnit, getBaseUnit, getUnitsPerBaseUnit } from '../amounts';
import type { Calculation, CalculationResult, WorkingStep } from './calculation';

// A separate constructor, because at the default of 20 decimal places the product in a tiny part tank is 0.
const Decimal = Big();
Decimal.DP = 50;

/** The width of a pocket calculator's display. */
const SIGNIFICANT_DIGIT_COUNT = 8;

/** An operand or a result. The unit is empty for a constant or an intermediate value. */
export interface Term<Unit extends string = string> {
  value: Big;
  unit: Unit;
}

export function createTerm<Unit extends string>(value: number, unit: Unit): Term<Unit> {
  return { value: new Decimal(value), unit };
}

export function createConstant(value: number): Term {
  return createTerm(value, '');
}

const OPERATIONS = {
  '×': (left: Big, right: Big): Big => left.times(right),
  '÷': (left: Big, right: Big): Big => left.div(right),
  '−': (left: Big, right: Big): Big => left.minus(right),
};

type Expression = [left: Term, operator: keyof typeof OPERATIONS, right: Term];

function roundForDisplay(value: Big): Big {
  return value.prec(SIGNIFICANT_DIGIT_COUNT, Big.roundHalfUp);
}

function formatTerm({ value, unit }: Term): string {
  return `${roundForDisplay(value).toFixed()} ${unit}`.trimEnd();
}

/** Evaluates and records each operation of a calculation, so the working cannot differ from the result. */
export class Working {
  private readonly steps: WorkingStep[] = [];

  /** Returns the unrounded value of the expression, in `unit`. */
  addStep<Unit extends string>(label: string, [left, operator, right]: Expression, unit: Unit): Term<Unit> {
    const result = { value: OPERATIONS[operator](left.value, right.value), unit };
    const relation = roundForDisplay(result.value).eq(result.value) ? '=' : '≈';
    this.steps.push({
      caption: `${this.steps.length + 1}. ${label}`,
      equation: [formatTerm(left), operator, formatTerm(right), relation, formatTerm(result)].join(' '),
    });
    return result;
  }

  /** Converts `amount` between a base unit and its subunit. Adds no step if `amount` is already in `unit`. */
  convertAmount(label: string, amount: Term<AmountUnit>, unit: AmountUnit): Term<AmountUnit> {
    if (amount.unit === unit) {
      return amount;
    }
    const expression: Expression =
      unit === getBaseUnit(unit)
        ? [amount, '÷', createConstant(getUnitsPerBaseUnit(amount.unit))]
        : [amount, '×', createConstant(getUnitsPerBaseUnit(unit))];
    return this.addStep(`${label} in ${unit}`, expression, unit);
  }

  /** Returns `amount` as a result in its base unit, and adds the conversion to its display unit. */
  addAmountResult(label: string, amount: Term<AmountUnit>): CalculationResult {
    const unit = getBaseUnit(amount.unit);
    // The reciprocal of a power of ten is an exact decimal, and multiplying avoids a 50-digit long division.
    const value = amount.value.times(1 / getUnitsPerBaseUnit(amount.unit)).toNumber();
    this.convertAmount(label, amount, convertToDisplayUnit(value, unit).unit);
    return { label, value, unit };
  }

  toCalculation(results: CalculationResult[]): Calculation {
    return {
      results,
      workingSteps: this.steps,
      workingLines: this.steps.map(({ caption, equation }) => `${caption}: ${equation}`),
    };
  }
}
