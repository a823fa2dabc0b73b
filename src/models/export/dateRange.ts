import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subYears } from 'date-fns/subYears';

import { toCalendarDate } from '../dates';

/** Both calendar dates are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export type RangePreset = 'thisMonth' | 'thisYear' | 'lastThreeYears';

/** Returns the range of `preset` that ends on the local date of `now`. */
export function getPresetRange(preset: RangePreset, now: Date): DateRange {
  const start = {
    thisMonth: startOfMonth(now),
    thisYear: startOfYear(now),
    lastThreeYears: subYears(now, 3),
  }[preset];
  return { startDate: toCalendarDate(start), endDate: toCalendarDate(now) };
}

export function isDateInRange(date: string, { startDate, endDate }: DateRange): boolean {
  return date >= startDate && date <= endDate;
}
