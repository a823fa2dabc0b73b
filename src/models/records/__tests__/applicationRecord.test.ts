import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';

import { getMissingDetails } from '../applicationRecord';

describe('getMissingDetails', () => {
  it.each([
    ['a field but no holding', { holding: undefined }, []],
    ['no holding or field', { holding: undefined, field: undefined }, ['site']],
    ['no crop', { crop: undefined }, ['crop']],
  ])('lists the missing details of a record with %s', (_, overrides, expected) => {
    expect(getMissingDetails(buildApplicationRecord(overrides))).toEqual(expected);
  });
});
