import type { ProductUnit } from '@/src/models/amounts';
import type { CalculatorId } from '@/src/models/calculators';

import { type CalculatorFormValues, EMPTY_CALCULATOR_VALUES } from '../calculatorFormValues';
import { CALCULATOR_SCHEMAS } from '../calculatorSchemas';

function getInvalidPaths(calculatorId: CalculatorId, values: Partial<CalculatorFormValues>) {
  const { error } = CALCULATOR_SCHEMAS[calculatorId].safeParse({ ...EMPTY_CALCULATOR_VALUES, ...values });
  return error?.issues.map((issue) => issue.path.join('.')) ?? [];
}

function buildProduct(text: string, unit: ProductUnit) {
  return { name: '', dose: { text, unit } };
}

describe('required fields', () => {
  it.each([
    ['forwardSpeed', ['distanceM', 'timeSec']],
    ['nozzleOutput', ['collectedMl', 'timeSec']],
    ['applicationVolume', ['outputLMin', 'speedKmh', 'swathM']],
    ['waterForArea', ['volumeLHa', 'area']],
    ['productForArea', ['dose', 'area']],
    ['productPerTank', ['dose', 'fillL', 'volumeLHa']],
    ['tankMix', ['fillL', 'volumeLHa', 'products.0.dose']],
  ] as const)('%s requires %j', (calculatorId, expected) => {
    expect(getInvalidPaths(calculatorId, {})).toEqual(expected);
  });

  it('requires no application volume for a dilution', () => {
    expect(getInvalidPaths('productPerTank', { doseBasis: 'dilution' })).toEqual([
      'dilutionProduct',
      'dilutionWaterL',
      'fillL',
    ]);
  });
});

describe('concentration', () => {
  const tankValues = { fillL: '15', volumeLHa: '200' };

  it.each([
    ['500', 'L', ['dose']],
    ['500', 'kg', ['dose']],
    ['500', 'mL', []],
    ['200', 'L', []],
  ] as const)('a dose of %s %s/ha at 200 L/ha has errors at %j', (text, unit, expected) => {
    expect(getInvalidPaths('productPerTank', { ...tankValues, dose: { text, unit } })).toEqual(expected);
  });

  it('rejects a dilution of 60 L in 10 L', () => {
    const invalidPaths = getInvalidPaths('productPerTank', {
      doseBasis: 'dilution',
      dilutionProduct: { text: '60', unit: 'L' },
      dilutionWaterL: '10',
      fillL: '15',
    });

    expect(invalidPaths).toEqual(['dilutionProduct']);
  });

  it('rejects the product at which the cumulative liquid volume exceeds the spray volume', () => {
    const products = [buildProduct('150', 'L'), buildProduct('60', 'kg'), buildProduct('60', 'L')];

    expect(getInvalidPaths('tankMix', { ...tankValues, products })).toEqual(['products.2.dose']);
  });
});

describe.each(['productForArea', 'productPerTank', 'tankMix'])('hasHighDose of %s', (calculatorId) => {
  it.each([
    ['150', 'L', true],
    ['30', 'kg', true],
    ['150', 'mL', false],
    ['6', 'L', false],
  ])('for %s %s/ha is %s', (text, unit, expected) => {
    const product = buildProduct(text, unit);

    const output = CALCULATOR_SCHEMAS[calculatorId].parse({
      ...EMPTY_CALCULATOR_VALUES,
      fillL: '15',
      volumeLHa: '200',
      area: { text: '1', unit: 'ha' },
      dose: product.dose,
      products: [product],
    });

    expect(output.hasHighDose).toBe(expected);
  });
});
