import { z } from 'zod';

import { toCalendarDate } from '@/src/models/dates';
import { type LogEntry, type LogEntryInput, MAX_NOTES_LENGTH } from '@/src/models/logEntry';

import { createOptionalTextRule, createPastDateRule } from '../textRules';

/** The validated output of an entry's form. */
export type EntryValues<Entry extends LogEntry> = Omit<LogEntryInput<Entry>, 'id'>;

/** The typed text of an entry's form. */
export type EntryText<Entry extends LogEntry> = Record<keyof EntryValues<Entry>, string>;

type LogEntryFormSchema = z.ZodObject<{
  date: z.ZodType<string, string>;
  notes: z.ZodType<string | undefined, string>;
}>;

/** Creates the rules for the fields that every log entry has. */
export function createLogEntryFormSchema(getNow: () => Date): LogEntryFormSchema {
  return z.object({ date: createPastDateRule(getNow), notes: createOptionalTextRule(MAX_NOTES_LENGTH) });
}

/** `entry` is `undefined` for a new entry, which is dated `now`. */
export function toLogEntryText(entry: LogEntry | undefined, now: Date): EntryText<LogEntry> {
  return { date: entry?.date ?? toCalendarDate(now), notes: entry?.notes ?? '' };
}
