import { createRecordPrefill, roundPrefillValue } from '../prefill';
import { calculateTankMix, type TankMixInputs } from '../tankMix';

const INPUTS: TankMixInputs = {
  fillL: 15,
  volumeLHa: 230,
  products: [
    { name: 'Herbicide', dosePerHa: 750, doseUnit: 'mL' },
    { dosePerHa: 30, doseUnit: 'g' },
  ],
};

function getRecordPrefill(inputs: TankMixInputs) {
  return createRecordPrefill(inputs, calculateTankMix(inputs));
}

describe('roundPrefillValue', () => {
  it.each([
    [180, 180],
    [1.508, 1.508],
    [500 / 3, 166.67],
    [0.1 / 3, 0.033333],
  ])('rounds %d to %d', (value, expected) => {
    expect(roundPrefillValue(value)).toBe(expected);
  });
});

describe('createRecordPrefill', () => {
  it('gives a liquid dose in L and a solid dose in kg', () => {
    expect(getRecordPrefill(INPUTS).products).toEqual([
      { product: 'Herbicide', dosePerHa: 0.75, doseUnit: 'L', typedDoseUnit: 'mL' },
      { product: '', dosePerHa: 0.03, doseUnit: 'kg', typedDoseUnit: 'g' },
    ]);
  });

  it('uses the job area unrounded', () => {
    expect(getRecordPrefill({ ...INPUTS, areaHa: 12.3456 })).toMatchObject({
      areaHa: 12.3456,
      waterVolLHa: 230,
    });
  });

  it('uses the area that one fill covers if there is no job area', () => {
    expect(getRecordPrefill(INPUTS).areaHa).toBe(0.065217);
  });
});
