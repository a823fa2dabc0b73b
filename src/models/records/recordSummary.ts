import { type ApplicationRecord, formatSite } from './applicationRecord';

const MINUTES_PER_HOUR = 60;

/** Returns what `record` lacks to be complete, in the user's words. A record can be saved without these. */
export function getMissingDetails(record: ApplicationRecord): string[] {
  return [...(formatSite(record) ? [] : ['site']), ...(record.crop ? [] : ['crop'])];
}

function toMinuteOfDay(timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * MINUTES_PER_HOUR + minutes;
}

/** Formats the job's length as "1 h 30 min". Returns `undefined` unless `endTime` is after `startTime`. */
export function formatJobDuration(startTime?: string, endTime?: string): string | undefined {
  if (!startTime || !endTime || endTime <= startTime) {
    return undefined;
  }
  const totalMinutes = toMinuteOfDay(endTime) - toMinuteOfDay(startTime);
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
