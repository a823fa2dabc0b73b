import { millisecondsInHour } from 'date-fns/constants';

/** Uses UTC, so the result does not depend on the time zone of the exporting device. */
function parseTimeOfDay(timeOfDay: string): number {
  return Date.parse(`1970-01-01T${timeOfDay}:00Z`);
}

/** Returns Annex F's "total hours" as a decimal, or `undefined` unless `endTime` is after `startTime`. */
export function getTotalHours(startTime?: string, endTime?: string): number | undefined {
  return startTime && endTime && endTime > startTime
    ? (parseTimeOfDay(endTime) - parseTimeOfDay(startTime)) / millisecondsInHour
    : undefined;
}
