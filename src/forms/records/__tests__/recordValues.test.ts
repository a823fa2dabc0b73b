import fc from 'fast-check';

import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';
import { SAMPLE_NOW } from '@/dev/sampleData/user';
import { applicationRecordSchema } from '@/src/models/records/applicationRecord';

import { createRecordFormSchema } from '../recordFormSchema';
import { BLANK_PRODUCT, type RecordValues, toRecordValues } from '../recordValues';

const SAMPLE_VALUES = toRecordValues(buildApplicationRecord());
const [SAMPLE_PRODUCT] = SAMPLE_VALUES.products;
const schema = createRecordFormSchema(() => new Date(SAMPLE_NOW));

function saveAndReopen(values: RecordValues) {
  const json = JSON.stringify(buildApplicationRecord(schema.parse(values)));
  return toRecordValues(applicationRecordSchema.parse(JSON.parse(json)));
}

function createQuantityArbitrary<Unit extends string>(...units: Unit[]) {
  return fc.record({
    text: fc.integer({ min: 1000, max: 1_000_000 }).map((thousandths) => String(thousandths / 1000)),
    unit: fc.constantFrom(...units),
  });
}

describe('toRecordValues', () => {
  it('returns any saved area, dose and total as typed', () => {
    const areas = createQuantityArbitrary('m²', 'ha');
    const volumes = createQuantityArbitrary('L', 'mL');
    const totals = fc.oneof(volumes, fc.constant(BLANK_PRODUCT.total));
    fc.assert(
      fc.property(areas, volumes, totals, (area, dose, total) => {
        const values = {
          ...SAMPLE_VALUES,
          waterVolLHa: '',
          area,
          products: [{ ...SAMPLE_PRODUCT, dose, total }],
        };
        expect(saveAndReopen(values)).toEqual(values);
      }),
      { seed: 1 },
    );
  });

  it.each([
    { text: '0.75', unit: 'L' },
    { text: '750', unit: 'mL' },
    { text: '0.03', unit: 'kg' },
    { text: '1500', unit: 'g' },
  ] as const)('returns a dose of $text $unit/ha as typed', (dose) => {
    const values = { ...SAMPLE_VALUES, products: [{ ...SAMPLE_PRODUCT, dose }] };

    expect(saveAndReopen(values).products[0].dose).toEqual(dose);
  });

  it('keeps a typed total that equals dose × area as typed', () => {
    const total = { text: '175', unit: 'mL' } as const;
    const values = { ...SAMPLE_VALUES, products: [{ ...SAMPLE_PRODUCT, total }] };

    expect(saveAndReopen(values).products[0].total).toEqual(total);
  });

  it('treats a total that differs from dose × area as typed when no typed unit is stored', () => {
    const values = toRecordValues(buildApplicationRecord({ areaHa: 0.04 }));

    expect(values.products[0].total).toEqual({ text: '175', unit: 'mL' });
  });
});
