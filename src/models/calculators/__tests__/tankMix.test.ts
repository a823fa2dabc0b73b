import { formatResultGroups, groupTankMixResults } from '../resultGroups';
import { calculateTankMix, type TankMixInputs } from '../tankMix';

const INPUTS: TankMixInputs = { fillL: 15, volumeLHa: 200, products: [{ dosePerHa: 5, doseUnit: 'L' }] };

function formatPlan(overrides: Partial<TankMixInputs>) {
  const groups = groupTankMixResults(calculateTankMix({ ...INPUTS, ...overrides }));
  return groups.map((group) => formatResultGroups([group]).replace('\n', ' '));
}

describe('calculateTankMix', () => {
  it('lists each product separately in its own unit', () => {
    const products: TankMixInputs['products'] = [
      { name: 'Herbicide', dosePerHa: 5, doseUnit: 'L' },
      { dosePerHa: 30, doseUnit: 'g' },
      { dosePerHa: 200, doseUnit: 'mL' },
    ];

    expect(formatPlan({ products })).toEqual([
      'In the tank. Herbicide: 375.00 mL. Product 2: 2.25 g. Product 3: 15.00 mL. Make up to 15.00 L with water. Covers 750.00 m².',
    ]);
  });

  it('plans a full tank, then a part tank, and totals the job', () => {
    expect(formatPlan({ areaHa: 0.1 })).toEqual([
      '1 full tank. Product 1: 375.00 mL. Make up to 15.00 L with water. Covers 750.00 m².',
      'Then 1 part tank. Product 1: 125.00 mL. Make up to 5.00 L with water. Covers 250.00 m².',
      'Total for the whole job. Product 1: 500.00 mL. 20.00 L of spray mix. Covers 1000.00 m².',
    ]);
  });

  it('plans only a part tank for a job smaller than one fill', () => {
    expect(formatPlan({ areaHa: 0.025 })).toEqual([
      '1 part tank. Product 1: 125.00 mL. Make up to 5.00 L with water. Covers 250.00 m².',
    ]);
  });

  it('omits the total of a job that is exactly one tank', () => {
    expect(formatPlan({ areaHa: 0.075 })).toEqual([expect.stringMatching(/^1 full tank\./)]);
  });

  it.each([
    { areaHa: 0.28, fillL: 12, tankCount: 7 },
    { areaHa: 0.1, fillL: 10, tankCount: 3 },
  ])('plans $areaHa ha at 300 L/ha as exactly $tankCount tanks of $fillL L', ({ tankCount, ...inputs }) => {
    expect(formatPlan({ ...inputs, volumeLHa: 300 })).toEqual([
      expect.stringContaining(`${tankCount} full tanks, each with`),
      expect.stringContaining('Total for the whole job'),
    ]);
  });

  it('omits a part tank that comes from a rounded application volume', () => {
    expect(formatPlan({ volumeLHa: 166.67, areaHa: 0.09 })).toEqual([
      expect.stringMatching(/^1 full tank\./),
      expect.stringContaining('Total for the whole job'),
    ]);
  });

  it('shows how the part tank is found', () => {
    const equations = calculateTankMix({ ...INPUTS, areaHa: 0.25 }).workingSteps.map((step) => step.equation);

    expect(equations).toEqual(
      expect.arrayContaining([
        '200 L/ha × 0.25 ha = 50 L',
        '50 L ÷ 15 L ≈ 3.3333333',
        '3 × 15 L = 45 L',
        '50 L − 45 L = 5 L',
      ]),
    );
  });
});
