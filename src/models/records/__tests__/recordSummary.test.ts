import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';

import { formatJobDuration, getMissingDetails } from '../recordSummary';

describe('getMissingDetails', () => {
  it.each([
    ['a field but no holding', { holding: undefined }, []],
    ['no holding or field', { holding: undefined, field: undefined }, ['site']],
    ['no crop', { crop: undefined }, ['crop']],
  ])('handles a record with %s', (_, overrides, expected) => {
    expect(getMissingDetails(buildApplicationRecord(overrides))).toEqual(expected);
  });
});

describe('formatJobDuration', () => {
  it.each([
    ['08:00', '08:45', '45 min'],
    ['08:00', '10:00', '2 h'],
    ['08:50', '10:10', '1 h 20 min'],
    ['08:00', '08:00', undefined],
    ['', '08:00', undefined],
  ])('formats "%s" to "%s" as %s', (startTime, endTime, expected) => {
    expect(formatJobDuration(startTime, endTime)).toBe(expected);
  });
});
