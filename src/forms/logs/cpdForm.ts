import type { z } from 'zod';

import type { CpdEntry } from '@/src/models/logs/cpdEntry';

import { createNumberRule, type NumberRange, toNumberText } from '../numberRules';
import { createOptionalTextRule, createTextRule } from '../textRules';
import { createLogEntryFormSchema, type EntryText, type EntryValues, toLogEntryText } from './logEntryForm';

export const POINTS_RANGE: NumberRange = { min: 0.1, max: 500, unit: 'points' };

export const CPD_LABELS = {
  date: 'Date',
  activity: 'Activity',
  points: 'Points',
  provider: 'Provider',
  notes: 'Notes',
};

export function createCpdFormSchema(
  getNow: () => Date,
): z.ZodType<EntryValues<CpdEntry>, EntryText<CpdEntry>> {
  return createLogEntryFormSchema(getNow).extend({
    activity: createTextRule('Enter the course, event or reading'),
    points: createNumberRule(POINTS_RANGE),
    provider: createOptionalTextRule(),
  });
}

export function toCpdText(entry: CpdEntry | undefined, now: Date): EntryText<CpdEntry> {
  return {
    ...toLogEntryText(entry, now),
    activity: entry?.activity ?? '',
    points: toNumberText(entry?.points),
    provider: entry?.provider ?? '',
  };
}
