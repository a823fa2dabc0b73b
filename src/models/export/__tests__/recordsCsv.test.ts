import { parse } from 'papaparse';

import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';
import type { ApplicationRecord } from '@/src/models/records/applicationRecord';

import { buildRecordsCsv } from '../recordsCsv';

function exportRows(...recordOverrides: Partial<ApplicationRecord>[]) {
  const csv = buildRecordsCsv(recordOverrides.map(buildApplicationRecord));
  return parse<Record<string, string>>(csv, { header: true }).data;
}

describe('buildRecordsCsv', () => {
  it('starts with a byte-order mark and the header row', () => {
    expect(buildRecordsCsv(buildApplicationRecords(1))).toMatch(/^\uFEFFRecord number,Operator,/);
  });

  it('writes every field of a record', () => {
    expect(exportRows({})).toEqual([
      {
        'Record number': '1',
        Operator: 'Sample Operator',
        'Job reference': 'J-1000',
        Date: '2027-06-15',
        Holding: 'Mill Lane Playing Fields',
        Field: 'Pavilion paths',
        'Crop or area treated': 'Gravel paths',
        'Reason for treatment': 'Annual weeds',
        Product: 'Sample Total 360',
        'MAPP or HSE number': 'MAPP 00001',
        Dose: '5',
        'Dose unit': 'L/ha',
        'Volume applied (L/ha)': '200',
        'Total product': '0.175',
        'Total product unit': 'L',
        'Area treated (ha)': '0.035',
        'Start time': '08:00',
        'Finish time': '08:45',
        'Total hours': '0.75',
        Weather: 'Dry, overcast, 14°C',
        'Wind speed (km/h)': '5',
        'Wind from': 'SW',
        Equipment: '15 L knapsack, deflector nozzle',
        Buffer: '1 m from ditch',
        Notes: 'Signs put up before spraying and taken down when dry.',
      },
    ]);
  });

  it('writes one row per product, under one record number', () => {
    const rows = exportRows(...buildApplicationRecords(2));

    expect(rows.map((row) => [row['Record number'], row.Product, row['Dose unit']])).toEqual([
      ['1', 'Sample Total 360', 'L/ha'],
      ['2', 'Sample Selective', 'L/ha'],
      ['2', 'Sample Granule', 'kg/ha'],
    ]);
  });

  it('sorts by date, then start time', () => {
    const rows = exportRows(
      { jobReference: 'third', date: '2027-06-02', startTime: '07:00' },
      { jobReference: 'second', date: '2027-06-01', startTime: '08:30' },
      { jobReference: 'first', date: '2027-06-01', startTime: '08:00' },
    );

    expect(rows.map((row) => row['Job reference'])).toEqual(['first', 'second', 'third']);
  });

  it.each([
    [1e-7, '0.0000001'],
    [1 / 12, '0.08333333333333333'],
    [1e21, '1000000000000000000000'],
  ])('writes the amount %d as %s', (areaHa, expectedText) => {
    expect(exportRows({ areaHa })[0]['Area treated (ha)']).toBe(expectedText);
  });

  it('distinguishes no wind from an absent wind speed', () => {
    const rows = exportRows({ windSpeedKmh: 0 }, { windSpeedKmh: undefined });

    expect(rows.map((row) => row['Wind speed (km/h)'])).toEqual(['0', '']);
  });

  it.each(['Tŷ Gwyn', '14°C', 'the "top" field', 'docks, nettles', 'first\nsecond', '<b>', 'a\n=1+1'])(
    'preserves the text %j',
    (notes) => {
      expect(exportRows({ notes })[0].Notes).toBe(notes);
    },
  );

  it.each(['=1+1', '=1+1\nsecond line', '+44 1632 960000', '-2°C', '@SUM(A1)', '\t=1+1', '\n=1+1', '＝1+1'])(
    'prefixes %j with an apostrophe, so that it is not read as a formula',
    (notes) => {
      expect(exportRows({ notes })[0].Notes).toBe(`'${notes}`);
    },
  );
});
