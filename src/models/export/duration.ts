import type { ApplicationRecord } from '../records/applicationRecord';

const MINUTES_PER_HOUR = 60;

type JobTimes = Pick<ApplicationRecord, 'startTime' | 'endTime'>;

function getMinutesSinceMidnight(timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':');
  return Number(hours) * MINUTES_PER_HOUR + Number(minutes);
}

/** Uses wall-clock times, so the result does not depend on the time zone of the exporting device. */
function getDurationMinutes({ startTime, endTime }: JobTimes): number | undefined {
  if (startTime === undefined || endTime === undefined || endTime <= startTime) {
    return undefined;
  }
  return getMinutesSinceMidnight(endTime) - getMinutesSinceMidnight(startTime);
}

/** Returns Annex F's "total hours", or `undefined` unless `times` has a start and a later end. */
export function getTotalHours(times: JobTimes): number | undefined {
  const durationMinutes = getDurationMinutes(times);
  return durationMinutes === undefined ? undefined : durationMinutes / MINUTES_PER_HOUR;
}

/** Formats the total hours as "1 h 20 min", which needs no rounding, or as an empty string if unknown. */
export function formatTotalHours(times: JobTimes): string {
  const durationMinutes = getDurationMinutes(times) ?? 0;
  const hours = Math.floor(durationMinutes / MINUTES_PER_HOUR);
  const minutes = durationMinutes % MINUTES_PER_HOUR;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
