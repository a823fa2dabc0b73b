import {
  calculateApplicationVolume,
  calculateForwardSpeed,
  calculateNozzleOutput,
  calculateProductForArea,
  calculateProductForDilution,
  calculateProductPerTank,
  calculateWaterForArea,
} from '..';
import { formatResult } from '../resultGroups';

describe('results', () => {
  it.each([
    ['5.00 mL', calculateProductForArea({ dosePerHa: 5, doseUnit: 'L', areaHa: 0.001 })],
    ['1.50 kg', calculateProductForArea({ dosePerHa: 750, doseUnit: 'g', areaHa: 2 })],
    ['less than 0.01 g', calculateProductForArea({ dosePerHa: 1, doseUnit: 'g', areaHa: 0.001 })],
    ['2.25 g', calculateProductPerTank({ dosePerHa: 30, doseUnit: 'g', tankL: 15, volumeLHa: 200 })],
    ['2.25 g', calculateProductPerTank({ dosePerHa: 0.03, doseUnit: 'kg', tankL: 15, volumeLHa: 200 })],
    ['15.63 mL', calculateProductPerTank({ dosePerHa: 0.75, doseUnit: 'L', tankL: 5, volumeLHa: 240 })],
    [
      '90.00 mL',
      calculateProductForDilution({ productAmount: 60, productUnit: 'mL', waterL: 10, tankL: 15 }),
    ],
    ['12.00 g', calculateProductForDilution({ productAmount: 4, productUnit: 'g', waterL: 5, tankL: 15 })],
  ])('displays %s', (expected, { results }) => {
    expect(results.map(formatResult)).toEqual([expected]);
  });

  it('holds an unrounded value in the base unit', () => {
    const { results } = calculateProductPerTank({ dosePerHa: 750, doseUnit: 'mL', tankL: 5, volumeLHa: 240 });

    expect(results).toEqual([{ label: 'Product per tank', value: 0.015625, unit: 'L' }]);
  });
});

describe('working lines', () => {
  it('shows one operation on each numbered line', () => {
    expect(calculateNozzleOutput({ collectedMl: 600, timeSec: 30 }).workingLines).toEqual([
      '1. Water collected in L: 600 mL ÷ 1000 = 0.6 L',
      '2. Water collected × 60: 0.6 L × 60 = 36',
      '3. Nozzle output: 36 ÷ 30 s = 1.2 L/min',
    ]);
  });

  it('keeps every digit of an intermediate value', () => {
    const { workingLines } = calculateApplicationVolume({ outputLMin: 1.01, speedKmh: 2.76, swathM: 0.51 });

    expect(workingLines[1]).toBe('2. Speed × swath: 2.76 km/h × 0.51 m = 1.4076');
  });

  it('marks a value rounded to eight digits as approximate', () => {
    const { workingLines } = calculateForwardSpeed({ distanceM: 100, timeSec: 95 });

    expect(workingLines[1]).toBe('2. Forward speed: 360 ÷ 95 s ≈ 3.7894737 km/h');
  });

  it('shows the conversions from the typed unit and to the display unit', () => {
    const { workingLines } = calculateProductForArea({
      dosePerHa: 5,
      doseUnit: 'L',
      areaHa: 0.05,
      areaUnit: 'm²',
    });

    expect(workingLines).toEqual([
      '1. Area in ha: 500 m² ÷ 10000 = 0.05 ha',
      '2. Product needed: 5 L/ha × 0.05 ha = 0.25 L',
      '3. Product needed in mL: 0.25 L × 1000 = 250 mL',
    ]);
  });

  it('shows no conversion if the units already match', () => {
    expect(calculateWaterForArea({ volumeLHa: 200, areaHa: 0.1 }).workingLines).toEqual([
      '1. Water needed: 200 L/ha × 0.1 ha = 20 L',
    ]);
  });
});
