import { z } from 'zod';

import type { CalibrationEntry } from '@/src/models/logs/calibrationEntry';

import { createNumberRule, createOptionalNumberRule, type NumberRange, toNumberText } from '../numberRules';
import { COLLECTED_VOLUME_RANGE, DURATION_RANGE, SPEED_RANGE, SWATH_RANGE } from '../ranges';
import { createTextRule } from '../textRules';
import { createLogEntryFormSchema, type EntryText, type EntryValues, toLogEntryText } from './logEntryForm';

export const PRESSURE_RANGE: NumberRange = { min: 0.1, max: 50, unit: 'bar' };

export const CALIBRATION_LABELS = {
  date: 'Date',
  sprayerName: 'Sprayer',
  nozzle: 'Nozzle',
  pressureBar: 'Pressure',
  collectedMl: 'Water collected',
  timeSec: 'Collection time',
  walkSpeedKmh: 'Walking speed',
  swathM: 'Swath width',
  notes: 'Notes',
};

export const outputMeasurementSchema = z.object({
  collectedMl: createNumberRule(COLLECTED_VOLUME_RANGE),
  timeSec: createNumberRule(DURATION_RANGE),
});

export function createCalibrationFormSchema(
  getNow: () => Date,
): z.ZodType<EntryValues<CalibrationEntry>, EntryText<CalibrationEntry>> {
  return createLogEntryFormSchema(getNow).extend({
    sprayerName: createTextRule('Enter the sprayer’s name or number'),
    nozzle: createTextRule('Enter the nozzle’s type or colour'),
    pressureBar: createNumberRule(PRESSURE_RANGE),
    ...outputMeasurementSchema.shape,
    walkSpeedKmh: createOptionalNumberRule(SPEED_RANGE),
    swathM: createOptionalNumberRule(SWATH_RANGE),
  });
}

export function toCalibrationText(
  entry: CalibrationEntry | undefined,
  now: Date,
): EntryText<CalibrationEntry> {
  return {
    ...toLogEntryText(entry, now),
    sprayerName: entry?.sprayerName ?? '',
    nozzle: entry?.nozzle ?? '',
    pressureBar: toNumberText(entry?.pressureBar),
    collectedMl: toNumberText(entry?.collectedMl),
    timeSec: toNumberText(entry?.timeSec),
    walkSpeedKmh: toNumberText(entry?.walkSpeedKmh),
    swathM: toNumberText(entry?.swathM),
  };
}
