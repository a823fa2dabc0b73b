import Big from 'big.js';
import { addYears } from 'date-fns/addYears';
import { subDays } from 'date-fns/subDays';

import { groupItems } from '@/src/utils/groupItems';

import { formatDate, toCalendarDate } from '../dates';
import type { CpdEntry } from './cpdEntry';

export interface YearTotal {
  /** The calendar year in which the scheme year starts. */
  schemeYear: number;
  points: number;
}

/** Returns the calendar year in which the scheme year containing `calendarDate` starts. */
function getSchemeYear(calendarDate: string, startMonth: number): number {
  const [year, month] = calendarDate.split('-').map(Number);
  return month >= startMonth ? year : year - 1;
}

/** Sums in decimal arithmetic, so that 0.1 + 0.2 is 0.3. */
function sumPoints(entries: readonly CpdEntry[]): number {
  return entries.reduce((sum, entry) => sum.plus(entry.points), new Big(0)).toNumber();
}

/** Totals the scheme year that contains `today`, and each earlier year that has an entry, latest first. */
export function calculateYearTotals(
  entries: readonly CpdEntry[],
  startMonth: number,
  today: string,
): { currentTotal: YearTotal; earlierTotals: YearTotal[] } {
  const currentYear = getSchemeYear(today, startMonth);
  const entriesByYear = groupItems(entries, (entry) => getSchemeYear(entry.date, startMonth));
  const getTotal = (schemeYear: number): YearTotal => ({
    schemeYear,
    points: sumPoints(entriesByYear.get(schemeYear) ?? []),
  });
  const earlierYears = [...entriesByYear.keys()]
    .filter((schemeYear) => schemeYear < currentYear)
    .sort((first, second) => second - first);
  return { currentTotal: getTotal(currentYear), earlierTotals: earlierYears.map(getTotal) };
}

/** Returns "2027" for a calendar year, and "2026/27" for a scheme year that spans two. */
export function formatSchemeYear(schemeYear: number, startMonth: number): string {
  return startMonth === 1 ? String(schemeYear) : `${schemeYear}/${String(schemeYear + 1).slice(-2)}`;
}

/** Returns the inclusive range of a scheme year, as "1 Sep 2026 to 31 Aug 2027". */
export function formatSchemeYearRange(schemeYear: number, startMonth: number): string {
  const firstDay = new Date(schemeYear, startMonth - 1, 1);
  const lastDay = subDays(addYears(firstDay, 1), 1);
  return `${formatDate(toCalendarDate(firstDay))} to ${formatDate(toCalendarDate(lastDay))}`;
}
