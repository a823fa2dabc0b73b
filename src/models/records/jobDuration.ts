import { minutesInHour } from 'date-fns/constants';

function toMinuteOfDay(timeOfDay: string): number {
  const [hours, minutes] = timeOfDay.split(':').map(Number);
  return hours * minutesInHour + minutes;
}

/** A job with either time missing has a valid order. */
export function hasValidTimeOrder({ startTime, endTime }: { startTime?: string; endTime?: string }): boolean {
  return !startTime || !endTime || endTime > startTime;
}

/** Returns `undefined` unless both times are set and `endTime` is after `startTime`. */
function getTotalMinutes(startTime?: string, endTime?: string): number | undefined {
  return startTime && endTime && endTime > startTime
    ? toMinuteOfDay(endTime) - toMinuteOfDay(startTime)
    : undefined;
}

/** Returns Annex F's "total hours" as a decimal. */
export function getTotalHours(startTime?: string, endTime?: string): number | undefined {
  const totalMinutes = getTotalMinutes(startTime, endTime);
  return totalMinutes === undefined ? undefined : totalMinutes / minutesInHour;
}

/** Formats Annex F's "total hours" as "1 h 30 min". */
export function formatJobDuration(startTime?: string, endTime?: string): string | undefined {
  const totalMinutes = getTotalMinutes(startTime, endTime);
  if (totalMinutes === undefined) {
    return undefined;
  }
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  return [hours > 0 && `${hours} h`, minutes > 0 && `${minutes} min`].filter(Boolean).join(' ');
}
