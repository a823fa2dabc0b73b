import fc from 'fast-check';

import { CALCULATOR_FIELDS, type CalculatorFieldName } from '@/src/forms/calculators/calculatorFields';

import {
  calculateApplicationVolume,
  calculateForwardSpeed,
  calculateNozzleOutput,
  calculateProductForArea,
  calculateProductForDilution,
  calculateProductPerTank,
  calculateTankMix,
  calculateWaterForArea,
} from '..';
import { MAX_PRODUCT_COUNT } from '../../records/applicationRecord';
import { formatResult } from '../resultGroups';
import type { Tank } from '../tankMix';

const PARAMETERS = { seed: 6, numRuns: 1000 };

/** Any valid value of the field: a limit, a short number as typed, or a number with all 17 digits. */
function createValueArbitrary(name: CalculatorFieldName) {
  const { min, max } = CALCULATOR_FIELDS[name].range;
  const anyValue = fc.double({ min, max, noNaN: true });
  return fc.oneof(
    fc.constantFrom(min, max),
    anyValue.map((value) => Number(value.toPrecision(3))),
    anyValue,
  );
}

const productUnit = fc.constantFrom(...CALCULATOR_FIELDS.dose.range.units);
const dose = { dosePerHa: createValueArbitrary('dose'), doseUnit: productUnit };
const areaHa = createValueArbitrary('area');
const fillL = createValueArbitrary('fillL');
const timeSec = createValueArbitrary('timeSec');
const volumeLHa = createValueArbitrary('volumeLHa');
const products = fc.array(fc.record(dose), { minLength: 1, maxLength: MAX_PRODUCT_COUNT });
const jobInputs = fc.record({ fillL, volumeLHa, areaHa, products });

const anyCalculation = fc.oneof(
  fc.record({ distanceM: createValueArbitrary('distanceM'), timeSec }).map(calculateForwardSpeed),
  fc.record({ collectedMl: createValueArbitrary('collectedMl'), timeSec }).map(calculateNozzleOutput),
  fc
    .record({
      outputLMin: createValueArbitrary('outputLMin'),
      speedKmh: createValueArbitrary('speedKmh'),
      swathM: createValueArbitrary('swathM'),
    })
    .map(calculateApplicationVolume),
  fc.record({ volumeLHa, areaHa }).map(calculateWaterForArea),
  fc.record({ ...dose, areaHa }).map(calculateProductForArea),
  fc.record({ ...dose, tankL: fillL, volumeLHa }).map(calculateProductPerTank),
  fc
    .record({
      productAmount: createValueArbitrary('dilutionProduct'),
      productUnit,
      waterL: createValueArbitrary('dilutionWaterL'),
      tankL: fillL,
    })
    .map(calculateProductForDilution),
  fc.record({ fillL, volumeLHa, products }).map(calculateTankMix),
  jobInputs.map(calculateTankMix),
);

function sumTankValues(tanks: Tank[], getValue: (tank: Tank) => number) {
  return tanks.reduce((sum, tank) => sum + tank.tankCount * getValue(tank), 0);
}

/** Evaluates the left side of `equation` from its displayed digits, and divides by the right side. */
function getEquationRatio(equation: string) {
  const [left, right, result] = equation.split(/ [×÷−=≈] /).map((term) => parseFloat(term));
  return (equation.includes('×') ? left * right : left / right) / result;
}

describe('for any valid input', () => {
  it('gives finite, positive results that never display as zero', () => {
    fc.assert(
      fc.property(anyCalculation, ({ results }) => {
        for (const result of results) {
          expect(result.value).toBeGreaterThan(0);
          expect(result.value).toBeLessThan(Infinity);
          expect(formatResult(result)).toMatch(/^(less than 0\.01|(?!0\.00)\d+\.\d\d) \S+$/);
        }
      }),
      PARAMETERS,
    );
  });

  it('shows multiplications and divisions that a pocket calculator reproduces', () => {
    fc.assert(
      fc.property(anyCalculation, ({ workingSteps }) => {
        for (const { equation } of workingSteps.filter((step) => /[×÷]/.test(step.equation))) {
          expect(getEquationRatio(equation)).toBeCloseTo(1, 6);
        }
      }),
      PARAMETERS,
    );
  });

  it('plans tanks whose product adds up to the amount for the area', () => {
    fc.assert(
      fc.property(jobInputs, (inputs) => {
        const { tanks } = calculateTankMix(inputs);
        inputs.products.forEach((product, index) => {
          const [expected] = calculateProductForArea({ ...product, areaHa: inputs.areaHa }).results;
          expect(sumTankValues(tanks, (tank) => tank.products[index].value) / expected.value).toBeCloseTo(
            1,
            12,
          );
        });
      }),
      PARAMETERS,
    );
  });

  it('plans tanks whose volume adds up to the water for the area', () => {
    fc.assert(
      fc.property(jobInputs, (inputs) => {
        const totalL = sumTankValues(calculateTankMix(inputs).tanks, (tank) => tank.volume.value);
        expect(totalL / calculateWaterForArea(inputs).results[0].value).toBeCloseTo(1, 12);
      }),
      PARAMETERS,
    );
  });
});
