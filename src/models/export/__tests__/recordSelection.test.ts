import { assert, property, string } from 'fast-check';

import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';
import { MAX_TEXT_LENGTH } from '@/src/models/logEntry';

import { listHoldings } from '../holdings';
import { selectRecordsInRange, selectSingleRecord } from '../recordSelection';

const MAY = { startDate: '2027-05-01', endDate: '2027-05-31' };

describe('selectRecordsInRange', () => {
  it('includes both ends of the range', () => {
    const records = ['2027-04-30', '2027-05-01', '2027-05-31', '2027-06-01'].map((date) =>
      buildApplicationRecord({ date }),
    );

    expect(selectRecordsInRange(records, MAY).records).toEqual(records.slice(1, 3));
  });

  it('names the file after the holding and the range', () => {
    const records = [buildApplicationRecord({ holding: 'Tŷ Gwyn / Jo’s yard' })];

    expect(selectRecordsInRange(records, MAY, listHoldings(records)[0]).baseName).toBe(
      'application-records-ty-gwyn-jos-yard-2027-05-01-to-2027-05-31',
    );
  });
});

describe('selectSingleRecord', () => {
  it.each([
    [{ holding: 'Oak Farm' }, 'application-record-oak-farm-2027-06-15-0800'],
    [{ holding: undefined, startTime: undefined }, 'application-record-2027-06-15'],
  ])('names the file for %j "%s"', (overrides, expectedName) => {
    expect(selectSingleRecord(buildApplicationRecord(overrides)).baseName).toBe(expectedName);
  });

  it.each(['binary', 'binary-ascii'] as const)('gives a portable file name for any %s holding', (unit) => {
    assert(
      property(string({ unit, maxLength: MAX_TEXT_LENGTH, size: 'max' }), (holding) => {
        expect(selectSingleRecord(buildApplicationRecord({ holding })).baseName).toMatch(
          /^[a-z0-9-]{1,120}$/,
        );
      }),
      { seed: 1 },
    );
  });
});
