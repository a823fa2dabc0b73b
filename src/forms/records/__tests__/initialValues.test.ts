import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';

import { applyPrefill, createNewValues, createRepeatValues } from '../initialValues';
import { BLANK_PRODUCT, toRecordValues } from '../recordValues';

const TODAY = '2027-06-20';

describe('createNewValues', () => {
  it('takes the operator and equipment from the last record added, whatever its date', () => {
    const lastValues = { operator: 'Second Operator', equipment: 'Lance' };
    const records = [
      buildApplicationRecord({ ...lastValues, date: '2027-01-01', createdAt: '2027-06-19T09:00:00.000Z' }),
      buildApplicationRecord(),
    ];

    expect(createNewValues(records, TODAY)).toMatchObject({ ...lastValues, date: TODAY, holding: '' });
  });
});

describe('createRepeatValues', () => {
  it('copies everything except the date, times, weather and notes', () => {
    const record = buildApplicationRecord();

    expect(createRepeatValues(record, TODAY)).toEqual({
      ...toRecordValues(record),
      date: TODAY,
      startTime: '',
      endTime: '',
      weather: '',
      windSpeedKmh: '',
      windDirection: null,
      notes: '',
    });
  });

  it('calculates a total that the record lacks', () => {
    const record = buildApplicationRecord({ products: [{ product: 'Sample', dosePerHa: 5, doseUnit: 'L' }] });

    expect(createRepeatValues(record, TODAY).products[0].total).toEqual(BLANK_PRODUCT.total);
  });
});

describe('applyPrefill', () => {
  it('fills the area, water volume and products, with doses in the units that labels use', () => {
    const values = applyPrefill(createNewValues([], TODAY), {
      areaHa: 0.075,
      waterVolLHa: 200,
      products: [
        { product: 'Sample Selective', dosePerHa: 0.75, doseUnit: 'L' },
        { product: '', dosePerHa: 0.03, doseUnit: 'kg' },
      ],
    });

    expect(values).toMatchObject({
      area: { text: '750', unit: 'm²' },
      waterVolLHa: '200',
      products: [
        { product: 'Sample Selective', dose: { text: '0.75', unit: 'L' } },
        { product: '', dose: { text: '30', unit: 'g' } },
      ],
    });
  });
});
