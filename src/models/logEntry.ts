import { z } from 'zod';

import { calendarDateSchema, instantSchema } from './dates';
import { idSchema } from './entity';

/** Maximum lengths in characters. They keep a page of 100 entries under 1 MB. */
export const MAX_TEXT_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

export const textSchema = z.string().min(1).max(MAX_TEXT_LENGTH);

/** The fields that application records, calibration entries and CPD entries have in common. */
export const logEntrySchema = z.object({
  id: idSchema,
  date: calendarDateSchema,
  notes: z.string().min(1).max(MAX_NOTES_LENGTH).optional(),
  createdAt: instantSchema,
  updatedAt: instantSchema,
});
export type LogEntry = z.infer<typeof logEntrySchema>;

export type Timestamps = Pick<LogEntry, 'createdAt' | 'updatedAt'>;

/** An entry as a form produces it. The store adds the timestamps. */
export type LogEntryInput<Entry extends LogEntry> = Omit<Entry, keyof Timestamps>;

/**
 * Returns the timestamps for a save at `now`. `updatedAt` increases even if the clock was set back, because
 * a restore keeps the version with the later `updatedAt`.
 */
export function getSaveTimestamps(previous: Timestamps | undefined, now: Date): Timestamps {
  if (!previous) {
    return { createdAt: now.toISOString(), updatedAt: now.toISOString() };
  }
  const updatedAtMs = Math.max(now.getTime(), Date.parse(previous.updatedAt) + 1);
  return { createdAt: previous.createdAt, updatedAt: new Date(updatedAtMs).toISOString() };
}
