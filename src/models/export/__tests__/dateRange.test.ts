import { getPresetRange } from '../dateRange';

describe('getPresetRange', () => {
  it.each([
    ['thisMonth', '2027-06-15T09:00Z', '2027-06-01', '2027-06-15'],
    ['thisYear', '2027-06-15T09:00Z', '2027-01-01', '2027-06-15'],
    ['lastThreeYears', '2027-06-15T09:00Z', '2024-06-15', '2027-06-15'],
    ['lastThreeYears', '2028-02-29T09:00Z', '2025-02-28', '2028-02-29'],
    ['thisMonth', '2027-06-01T00:30+01:00', '2027-06-01', '2027-06-01'],
  ] as const)('gives %s at %s as %s to %s', (preset, now, startDate, endDate) => {
    expect(getPresetRange(preset, new Date(now))).toEqual({ startDate, endDate });
  });
});
