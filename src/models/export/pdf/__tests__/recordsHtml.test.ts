import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';
import { FICTIONAL_PRODUCTS_NOTICE } from '@/src/models/content/notices';
import type { ApplicationRecord } from '@/src/models/records/applicationRecord';

import { selectRecordsInRange, selectSingleRecord } from '../../recordSelection';
import { buildRecordsHtml } from '../recordsHtml';

const DOSE_INDEX = 7;
const TOTAL_PRODUCT_INDEX = 9;
const WEATHER_INDEX = 14;

function buildHtml(record: ApplicationRecord) {
  return buildRecordsHtml(selectSingleRecord(record), { hasWatermark: false });
}

function getCells(record: ApplicationRecord) {
  return [...buildHtml(record).matchAll(/<td>(.*?)<\/td>/g)].map(([, content]) => content);
}

describe('buildRecordsHtml', () => {
  it('prints the 16 Annex F columns in order', () => {
    expect(getCells(buildApplicationRecord({ notes: 'Signs put up.' }))).toEqual([
      'Sample Operator',
      'J-1000',
      '15 Jun 2027',
      'Mill Lane Playing Fields, Pavilion paths',
      'Gravel paths',
      'Annual weeds',
      'Sample Total 360<br>MAPP 00001',
      '5 L/ha',
      '200 L/ha',
      '175 mL',
      '350 m²',
      '08:00',
      '08:45',
      '45 min',
      'Dry, overcast, 14°C<br>Wind: 5 km/h from SW',
      'Signs put up.<br>Equipment: 15 L knapsack, deflector nozzle<br>Buffer: 1 m from ditch',
    ]);
  });

  it('leaves the cells of absent fields empty', () => {
    const { id, date, operator, areaHa, createdAt, updatedAt } = buildApplicationRecord();
    const products = [{ product: 'Sample', dosePerHa: 2, doseUnit: 'kg' as const }];

    const cells = getCells({ id, date, operator, areaHa, products, createdAt, updatedAt });

    expect(cells.filter(Boolean)).toEqual([operator, '15 Jun 2027', 'Sample', '2 kg/ha', '350 m²']);
  });

  it.each([
    [0.0075, '0.0075 kg/ha', '7.5 g'],
    [0.0001, '0.0001 kg/ha', '0.1 g'],
    [0.0004891274, '0.000489 kg/ha', '0.489127 g'],
    [1234.567, '1234.567 kg/ha', '1234.567 kg'],
    [4 / 3, '1.333333 kg/ha', '1.333333 kg'],
  ])('prints %d kg as a dose of "%s" and a total of "%s"', (amount, ...expectedCells) => {
    const cells = getCells(
      buildApplicationRecord({
        products: [{ product: 'Sample', dosePerHa: amount, doseUnit: 'kg', totalProduct: amount }],
      }),
    );

    expect([cells[DOSE_INDEX], cells[TOTAL_PRODUCT_INDEX]]).toEqual(expectedCells);
  });

  it('labels an authorisation number that has no prefix', () => {
    const products = [
      { product: 'Sample 360', authorisationNo: '00001', dosePerHa: 2, doseUnit: 'L' as const },
    ];

    expect(getCells(buildApplicationRecord({ products }))).toContain('Sample 360<br>No. 00001');
  });

  it('prints a wind speed of 0', () => {
    const record = buildApplicationRecord({ weather: undefined, windSpeedKmh: 0, windDirection: undefined });

    expect(getCells(record)[WEATHER_INDEX]).toBe('Wind: 0 km/h');
  });

  it('prints line breaks as spaces', () => {
    expect(buildHtml(buildApplicationRecord({ notes: 'first\r\n\nsecond' }))).toContain('first second');
  });

  it('escapes markup in the table and in the page header', () => {
    const html = buildHtml(buildApplicationRecord({ holding: '<b>Oak Farm' }));

    expect(html.match(/&#60;b&#62;Oak Farm/g)).toHaveLength(2);
  });

  it('sorts by date, then start time', () => {
    const records = [
      buildApplicationRecord({ jobReference: 'J-3', date: '2027-06-02', startTime: '07:00' }),
      buildApplicationRecord({ jobReference: 'J-2', date: '2027-06-01', startTime: '08:30' }),
      buildApplicationRecord({ jobReference: 'J-1', date: '2027-06-01', startTime: '08:00' }),
    ];
    const selection = selectRecordsInRange(records, { startDate: '2027-06-01', endDate: '2027-06-02' });

    expect(buildRecordsHtml(selection, { hasWatermark: false }).match(/J-\d/g)).toEqual([
      'J-1',
      'J-2',
      'J-3',
    ]);
  });

  it('does not call the products fictional', () => {
    expect(buildHtml(buildApplicationRecord())).not.toContain(FICTIONAL_PRODUCTS_NOTICE);
  });
});
