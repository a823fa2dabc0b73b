import { z } from 'zod';

import {
  calculateApplicationVolume,
  calculateForwardSpeed,
  calculateNozzleOutput,
  calculateProductForArea,
  calculateProductPerTank,
  calculateTankMix,
  calculateWaterForArea,
  type Calculation,
} from '..';
import referenceCases from './referenceCases.json';

interface ReferenceCase<Inputs> {
  inputs: Inputs;
  expected: { value: number; unit: string };
  sourceUrl: string;
  isRounded: boolean;
}

function runCases<Inputs>(cases: ReferenceCase<Inputs>[], runCalculation: (inputs: Inputs) => Calculation) {
  return cases.map((referenceCase) => ({ ...referenceCase, ...runCalculation(referenceCase.inputs) }));
}

/** A JSON import types `doseUnit` as `string`. */
function parseDose<Inputs extends { doseUnit: string }>(inputs: Inputs) {
  return { ...inputs, doseUnit: z.enum(['L', 'kg']).parse(inputs.doseUnit) };
}

describe('published examples', () => {
  it.each([
    ...runCases(referenceCases.forwardSpeed, calculateForwardSpeed),
    ...runCases(referenceCases.nozzleOutput, calculateNozzleOutput),
    ...runCases(referenceCases.applicationVolume, calculateApplicationVolume),
    ...runCases(referenceCases.waterForArea, calculateWaterForArea),
    ...runCases(referenceCases.productForArea, (inputs) => calculateProductForArea(parseDose(inputs))),
    ...runCases(referenceCases.productPerTank, (inputs) => calculateProductPerTank(parseDose(inputs))),
    ...runCases(referenceCases.tankMix, (inputs) =>
      calculateTankMix({ ...inputs, products: inputs.products.map(parseDose) }),
    ),
  ])('gives $expected.value $expected.unit, as at $sourceUrl', ({ results, expected, isRounded }) => {
    const { value, unit } = expected.unit === 'mL' ? { value: expected.value / 1000, unit: 'L' } : expected;

    expect(results.find((result) => result.unit === unit)?.value).toBeCloseTo(value, isRounded ? 2 : 12);
  });
});
