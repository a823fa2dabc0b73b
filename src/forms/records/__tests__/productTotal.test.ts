import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';
import { SAMPLE_NOW } from '@/dev/sampleData/user';

import { createRepeatValues } from '../initialValues';
import { isTypedTotalImplausible } from '../productTotal';
import { createRecordFormSchema } from '../recordFormSchema';

describe('a repeat of 350 m² at 5 L/ha with a typed total of 180 mL', () => {
  const schema = createRecordFormSchema(() => new Date(SAMPLE_NOW));
  const product = {
    product: 'Sample',
    dosePerHa: 5,
    doseUnit: 'L',
    totalProduct: 0.18,
    typedTotalUnit: 'mL',
  };
  const values = createRepeatValues(buildApplicationRecord({ products: [product] }), '2027-06-15');

  it('copies the total', () => {
    expect(schema.parse(values).products[0].totalProduct).toBe(0.18);
  });

  it('recalculates the total when the area changes', () => {
    const area = { text: '2000', unit: 'm²' };

    expect(schema.parse({ ...values, area }).products[0].totalProduct).toBe(1);
  });

  it('recalculates the total when the dose changes', () => {
    const products = [{ ...values.products[0], dose: { text: '2', unit: 'L' } }];

    expect(schema.parse({ ...values, products }).products[0].totalProduct).toBe(0.07);
  });
});

describe('isTypedTotalImplausible for a calculated total of 175 mL', () => {
  it.each([
    ['180', 'mL', false],
    ['180', 'L', true],
    ['0.18', 'mL', true],
    ['', 'mL', false],
    [null, null, false],
  ])('with %j %s returns %s', (text, unit, expected) => {
    const amounts = { dose: { text: '5', unit: 'L' }, total: { text, unit } };

    expect(isTypedTotalImplausible(amounts, { text: '350', unit: 'm²' })).toBe(expected);
  });
});
