import { format } from 'date-fns/format';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { z } from 'zod';

// All three formats have a fixed width, so string order is chronological order.

/** A local date, `YYYY-MM-DD`. */
export const calendarDateSchema = z.iso.date();
/** A local time, `HH:mm`. */
export const timeOfDaySchema = z.iso.time({ precision: -1 });
/** A UTC timestamp as returned by `Date.toISOString`. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export function toCalendarDate(date: Date): string {
  return formatISO(date, { representation: 'date' });
}

export function toTimeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}

/** Formats a calendar date, or the local date of an instant, as "15 Jun 2027". */
export function formatDate(isoText: string): string {
  return format(parseISO(isoText), 'd MMM yyyy');
}

/** Formats `instant` in local time as "15 Jun 2027, 14:30". */
export function formatDateTime(instant: string): string {
  return format(parseISO(instant), 'd MMM yyyy, HH:mm');
}
