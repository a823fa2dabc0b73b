import { z } from 'zod';

import { instantSchema } from '../dates';
import { FORMAT_VERSION } from '../formatVersion';
import { calibrationEntrySchema } from '../logs/calibrationEntry';
import { checklistRunSchema } from '../logs/checklistRun';
import { cpdEntrySchema } from '../logs/cpdEntry';
import { cpdSchemeSchema } from '../logs/cpdScheme';
import { finishedMockTestSchema } from '../mockTests/mockTest';
import { profileSchema } from '../profile';
import { applicationRecordSchema } from '../records/applicationRecord';
import { hasValidTimeOrder } from '../records/jobDuration';
import { attemptSchema } from '../revision/attempt';
import { testDatesSchema } from '../revision/dailyTarget';

export const BACKUP_APP_ID = 'uk.fieldticket.app';

/** The part of a backup that is the same in every format version. */
export const backupHeaderSchema = z.object({ app: z.literal(BACKUP_APP_ID), formatVersion: z.int() });

// The keys of both schemas are store names.

const collectionsSchema = z.object({
  applicationRecords: z.array(applicationRecordSchema.refine(hasValidTimeOrder, { path: ['endTime'] })),
  calibrationEntries: z.array(calibrationEntrySchema),
  cpdEntries: z.array(cpdEntrySchema),
  checklistRuns: z.array(checklistRunSchema),
  attempts: z.array(attemptSchema),
  mockTests: z.array(finishedMockTestSchema),
});

const preferencesSchema = z.object({
  cpdScheme: cpdSchemeSchema.nullable(),
  testDates: testDatesSchema.nullable(),
  // Last, because a restore writes in this order and a stored profile ends onboarding.
  profile: profileSchema,
});

export const backupSchema = backupHeaderSchema.extend({
  formatVersion: z.literal(FORMAT_VERSION),
  createdAt: instantSchema,
  preferences: preferencesSchema,
  collections: collectionsSchema,
});
export type Backup = z.infer<typeof backupSchema>;

export const PREFERENCE_NAMES = preferencesSchema.keyof().options;
export const COLLECTION_NAMES = collectionsSchema.keyof().options;
export type CollectionName = (typeof COLLECTION_NAMES)[number];

/** What the user calls one item of each collection. */
export const ITEM_NOUNS: Record<CollectionName, string> = {
  applicationRecords: 'application record',
  calibrationEntries: 'calibration',
  cpdEntries: 'CPD record',
  checklistRuns: 'saved checklist',
  attempts: 'revision answer',
  mockTests: 'mock result',
};
