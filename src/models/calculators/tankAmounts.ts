import type { ProductUnit } from '../amounts';
import { createDoseTerm, type Dose } from './areaAmounts';
import type { Calculation } from './calculation';
import { createTerm, type Term, Working } from './Working';

const RESULT_LABEL = 'Product per tank';

/** product = dose/ha × L ÷ L/ha */
export function deriveProductPerTank(
  working: Working,
  label: string,
  inputs: Dose & { volumeLHa: number },
  fill: Term<'L'>,
): Term<ProductUnit> {
  const dividend = working.addStep('Dose × tank fill', [createDoseTerm(inputs), '×', fill], '');
  return working.addStep(label, [dividend, '÷', createTerm(inputs.volumeLHa, 'L/ha')], inputs.doseUnit);
}

export function calculateProductPerTank(inputs: Dose & { tankL: number; volumeLHa: number }): Calculation {
  const working = new Working();
  const product = deriveProductPerTank(working, RESULT_LABEL, inputs, createTerm(inputs.tankL, 'L'));
  return working.toCalculation([working.addAmountResult(RESULT_LABEL, product)]);
}

/** Scales a label's dilution, "`productAmount` `productUnit` in `waterL` L", to `tankL`. */
export function calculateProductForDilution(inputs: {
  productAmount: number;
  productUnit: ProductUnit;
  waterL: number;
  tankL: number;
}): Calculation {
  const { productAmount, productUnit, waterL, tankL } = inputs;
  const working = new Working();
  const labelAmount = createTerm(productAmount, productUnit);
  const dividend = working.addStep('Product × tank fill', [labelAmount, '×', createTerm(tankL, 'L')], '');
  const product = working.addStep(RESULT_LABEL, [dividend, '÷', createTerm(waterL, 'L')], productUnit);
  return working.toCalculation([working.addAmountResult(RESULT_LABEL, product)]);
}
