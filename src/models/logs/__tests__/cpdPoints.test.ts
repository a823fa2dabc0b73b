import { buildCpdEntry } from '@/dev/sampleData/fieldLogs';

import { calculateYearTotals, formatSchemeYear, formatSchemeYearRange } from '../cpdPoints';

const TODAY = '2027-06-15';

describe('calculateYearTotals', () => {
  it('sums points in decimal arithmetic', () => {
    const entries = [buildCpdEntry({ points: 0.1 }), buildCpdEntry({ points: 0.2 })];

    expect(calculateYearTotals(entries, 1, TODAY).currentTotal.points).toBe(0.3);
  });

  it('starts a scheme year on the first day of startMonth', () => {
    const entries = [
      buildCpdEntry({ date: '2026-08-31', points: 1 }),
      buildCpdEntry({ date: '2026-09-01', points: 2 }),
    ];

    expect(calculateYearTotals(entries, 9, TODAY)).toEqual({
      currentTotal: { schemeYear: 2026, points: 2 },
      earlierTotals: [{ schemeYear: 2025, points: 1 }],
    });
  });

  it('returns 0 for a current year with no entries', () => {
    const { currentTotal } = calculateYearTotals([buildCpdEntry({ date: '2027-08-31' })], 9, '2027-09-01');

    expect(currentTotal).toEqual({ schemeYear: 2027, points: 0 });
  });

  it('lists earlier years latest first', () => {
    const entries = ['2024-03-01', '2026-03-01', '2022-03-01'].map((date) => buildCpdEntry({ date }));

    const { earlierTotals } = calculateYearTotals(entries, 1, TODAY);

    expect(earlierTotals.map((total) => total.schemeYear)).toEqual([2026, 2024, 2022]);
  });
});

describe.each([
  { startMonth: 1, expectedLabel: '2027', expectedRange: '1 Jan 2027 to 31 Dec 2027' },
  { startMonth: 3, expectedLabel: '2027/28', expectedRange: '1 Mar 2027 to 29 Feb 2028' },
  { startMonth: 9, expectedLabel: '2027/28', expectedRange: '1 Sep 2027 to 31 Aug 2028' },
])(
  'a scheme year that starts in month $startMonth of 2027',
  ({ startMonth, expectedLabel, expectedRange }) => {
    it(`has the label ${expectedLabel}`, () => {
      expect(formatSchemeYear(2027, startMonth)).toBe(expectedLabel);
    });

    it(`has the range ${expectedRange}`, () => {
      expect(formatSchemeYearRange(2027, startMonth)).toBe(expectedRange);
    });
  },
);
