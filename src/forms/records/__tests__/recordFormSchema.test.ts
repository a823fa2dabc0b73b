import { SAMPLE_NOW } from '@/dev/sampleData/user';

import { createNewValues } from '../initialValues';
import { createRecordFormSchema } from '../recordFormSchema';
import { BLANK_PRODUCT, type ProductValues, type RecordValues } from '../recordValues';

const schema = createRecordFormSchema(() => new Date(SAMPLE_NOW));

function buildValues(
  overrides: Partial<RecordValues> = {},
  product: Partial<ProductValues> = {},
): RecordValues {
  return {
    ...createNewValues([], '2027-06-15'),
    area: { text: '350', unit: 'm²' },
    operator: 'Sample Operator',
    products: [{ ...BLANK_PRODUCT, product: 'Sample Total 360', dose: { text: '5', unit: 'L' }, ...product }],
    ...overrides,
  };
}

function getInvalidPaths(values: RecordValues) {
  return schema.safeParse(values).error?.issues.map(({ path }) => path.join('.')) ?? [];
}

describe('record form schema', () => {
  it('serialises blank optional fields as absent', () => {
    const fields = schema.parse(
      buildValues({ crop: '  ', windSpeedKmh: ' ' }, { total: { text: '', unit: 'L' } }),
    );

    expect(JSON.parse(JSON.stringify(fields))).toStrictEqual({
      date: '2027-06-15',
      operator: 'Sample Operator',
      areaHa: 0.035,
      typedAreaUnit: 'm²',
      products: [{ product: 'Sample Total 360', dosePerHa: 5, doseUnit: 'L', typedDoseUnit: 'L' }],
    });
  });

  it('keeps a wind speed of 0', () => {
    expect(schema.parse(buildValues({ windSpeedKmh: '0' })).windSpeedKmh).toBe(0);
  });

  it('accepts a spot treatment typed with a decimal comma', () => {
    expect(schema.parse(buildValues({ area: { text: ' 2,5 ', unit: 'm²' } })).areaHa).toBe(0.00025);
  });

  it('stores a typed total in the unit of a solid dose', () => {
    const values = buildValues({}, { dose: { text: '2', unit: 'kg' }, total: { text: '80', unit: 'mL' } });

    expect(schema.parse(values).products[0]).toMatchObject({
      doseUnit: 'kg',
      totalProduct: 0.08,
      typedTotalUnit: 'g',
    });
  });

  it.each([
    ['date', buildValues({ date: '2027-06-16' })],
    ['operator', buildValues({ operator: ' ' })],
    ['area', buildValues({ area: { text: '0', unit: 'ha' } })],
    ['waterVolLHa', buildValues({ waterVolLHa: '0' })],
    ['endTime', buildValues({ startTime: '08:00', endTime: '08:00' })],
    ['products.0.product', buildValues({}, { product: '' })],
    ['products.0.dose', buildValues({}, { dose: { text: '1,250', unit: 'mL' } })],
    ['products.0.total', buildValues({}, { total: { text: '0', unit: 'mL' } })],
  ])('rejects an invalid %s', (path, values) => {
    expect(getInvalidPaths(values)).toEqual([path]);
  });

  it('rejects a dose that exceeds the water volume', () => {
    const values = buildValues({ waterVolLHa: '200' }, { dose: { text: '750', unit: 'L' } });

    expect(getInvalidPaths(values)).toEqual(['products.0.dose']);
  });

  it('reports the end time together with other errors', () => {
    const values = buildValues({ startTime: '23:00', endTime: '01:00', area: { text: '', unit: 'ha' } });

    expect(getInvalidPaths(values)).toEqual(['area', 'endTime']);
  });

  describe.each([
    ['notes', 500, (notes: string) => buildValues({ notes })],
    ['holding', 60, (holding: string) => buildValues({ holding })],
    ['products.0.product', 40, (product: string) => buildValues({}, { product })],
    ['products.0.authorisationNo', 20, (authorisationNo: string) => buildValues({}, { authorisationNo })],
  ])('length of %s', (path, maxLength, buildValuesWithText) => {
    it(`accepts ${maxLength} characters`, () => {
      expect(getInvalidPaths(buildValuesWithText('x'.repeat(maxLength)))).toEqual([]);
    });

    it(`rejects ${maxLength + 1} characters`, () => {
      expect(getInvalidPaths(buildValuesWithText('x'.repeat(maxLength + 1)))).toEqual([path]);
    });
  });
});
