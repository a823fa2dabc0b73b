import { type AreaUnit, convertFromBaseUnit, type ProductUnit } from '../amounts';
import type { Calculation } from './calculation';
import { createTerm, type Term, Working } from './Working';

export interface AreaInputs {
  areaHa: number;
  /** The unit in which the user gave the area. With 'm²', the working shows the conversion to `areaHa`. */
  areaUnit?: AreaUnit;
}

export interface Dose {
  /** In `doseUnit` per hectare. */
  dosePerHa: number;
  doseUnit: ProductUnit;
}

export function deriveHectares(working: Working, { areaHa, areaUnit = 'ha' }: AreaInputs): Term {
  return working.convertAmount('Area', createTerm(convertFromBaseUnit(areaHa, areaUnit), areaUnit), 'ha');
}

/** L = L/ha × ha */
export function deriveWaterForArea(
  working: Working,
  label: string,
  volumeLHa: number,
  area: Term,
): Term<'L'> {
  return working.addStep(label, [createTerm(volumeLHa, 'L/ha'), '×', area], 'L');
}

export function createDoseTerm({ dosePerHa, doseUnit }: Dose): Term {
  return createTerm(dosePerHa, `${doseUnit}/ha`);
}

/** product = dose/ha × ha */
export function deriveProductForArea(
  working: Working,
  label: string,
  dose: Dose,
  area: Term,
): Term<ProductUnit> {
  return working.addStep(label, [createDoseTerm(dose), '×', area], dose.doseUnit);
}

export function calculateWaterForArea(inputs: AreaInputs & { volumeLHa: number }): Calculation {
  const label = 'Water needed';
  const working = new Working();
  const water = deriveWaterForArea(working, label, inputs.volumeLHa, deriveHectares(working, inputs));
  return working.toCalculation([working.addAmountResult(label, water)]);
}

export function calculateProductForArea(inputs: AreaInputs & Dose): Calculation {
  const label = 'Product needed';
  const working = new Working();
  const product = deriveProductForArea(working, label, inputs, deriveHectares(working, inputs));
  return working.toCalculation([working.addAmountResult(label, product)]);
}
