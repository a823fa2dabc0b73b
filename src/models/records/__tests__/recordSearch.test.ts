import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';

import type { ApplicationRecord } from '../applicationRecord';
import { buildRecordIndex, searchRecords } from '../recordSearch';

function findIds(records: ApplicationRecord[], query: string) {
  return searchRecords(buildRecordIndex(records), query).map(({ id }) => id);
}

describe('searchRecords', () => {
  it.each([
    ['holding', 'TY GWYN ', ['record-1']],
    ['field', 'car park', ['record-2']],
    ['crop', 'grass', ['record-1']],
    ['second product', 'granule', ['record-1']],
    ['operator', 'operator', ['record-2', 'record-1', 'record-0']],
    ['words from two fields', 'total riverside', ['record-2']],
  ])('matches by %s', (_, query, expectedIds) => {
    expect(findIds(buildApplicationRecords(3), query)).toEqual(expectedIds);
  });

  it('does not index an absent field as "undefined"', () => {
    expect(findIds([buildApplicationRecord({ crop: undefined })], 'undefined')).toEqual([]);
  });

  it('matches the new text of an edited record', () => {
    const record = buildApplicationRecord();
    buildRecordIndex([record]);

    expect(findIds([{ ...record, crop: 'Orchard' }], 'orchard')).toEqual([record.id]);
  });

  it('orders the records of one day by latest start time', () => {
    const records = ['09:00', '14:00', '07:00'].map((startTime) =>
      buildApplicationRecord({ id: startTime, startTime }),
    );

    expect(findIds(records, '')).toEqual(['14:00', '09:00', '07:00']);
  });
});
