import { z } from 'zod';

import { toCalendarDate } from '@/src/models/dates';
import { MAX_TEXT_LENGTH } from '@/src/models/logEntry';

// Inputs set no `maxLength`, which would truncate pasted text without a message.
function createTrimmedTextRule(maxLength: number): z.ZodString {
  return z.string().trim().max(maxLength, `Use ${maxLength} characters or fewer`);
}

export function createTextRule(
  requiredMessage: string,
  maxLength = MAX_TEXT_LENGTH,
): z.ZodType<string, string> {
  return createTrimmedTextRule(maxLength).min(1, requiredMessage);
}

/** Blank text gives `undefined`. */
export function createOptionalTextRule(maxLength = MAX_TEXT_LENGTH): z.ZodType<string | undefined, string> {
  return createTrimmedTextRule(maxLength).transform((text) => text || undefined);
}

/** Accepts a calendar date up to the local date of `getNow()` at the time of validation. */
export function createPastDateRule(getNow: () => Date): z.ZodType<string, string> {
  return z
    .string()
    .min(1, 'Choose a date')
    .refine((date) => date <= toCalendarDate(getNow()), 'The date cannot be in the future');
}
