import { z } from 'zod';

import { instantSchema } from '@/src/models/dates';
import { idSchema } from '@/src/models/entity';
import type { ApplicationRecord } from '@/src/models/records/applicationRecord';
import type { EditorSource } from '@/src/models/records/editorSource';

import { applyPrefill, createNewValues, createRepeatValues } from './initialValues';
import { recordValuesSchema, toRecordValues } from './recordValues';

export const recordDraftSchema = z.object({
  /** The id that the record has, or will have once it is saved. */
  recordId: idSchema,
  /** The record's `updatedAt` when editing began. Absent for a new record. */
  baseUpdatedAt: instantSchema.optional(),
  values: recordValuesSchema,
});
export type RecordDraft = z.infer<typeof recordDraftSchema>;

export interface PendingDraft {
  draft: RecordDraft;
  /** `'orphan'` is an edit of a record that has been deleted or cannot be read. */
  kind: 'new' | 'edit' | 'orphan';
}

/**
 * Classifies `draft` against `savedRecord`, the stored record with its id. Returns `null` if that record has
 * been saved since the draft began, as when the app is killed between saving it and clearing the draft.
 */
export function getPendingDraft(
  draft: RecordDraft | null,
  savedRecord: ApplicationRecord | undefined,
): PendingDraft | null {
  if (!draft) {
    return null;
  }
  if (!savedRecord) {
    return { draft, kind: draft.baseUpdatedAt ? 'orphan' : 'new' };
  }
  return savedRecord.updatedAt === draft.baseUpdatedAt ? { draft, kind: 'edit' } : null;
}

interface DraftContext {
  records: readonly ApplicationRecord[];
  /** Used unless `source` edits an existing record. */
  newRecordId: string;
  today: string;
}

/** Returns the editor's starting state for `source`. It is not stored until the user changes it. */
export function createDraft(
  source: EditorSource,
  { records, newRecordId, today }: DraftContext,
): RecordDraft {
  const record = 'recordId' in source ? records.find(({ id }) => id === source.recordId) : undefined;
  if (record && source.kind === 'edit') {
    return { recordId: record.id, baseUpdatedAt: record.updatedAt, values: toRecordValues(record) };
  }
  if (record) {
    return { recordId: newRecordId, values: createRepeatValues(record, today) };
  }
  const values = createNewValues(records, today);
  const prefill = source.kind === 'new' ? source.prefill : undefined;
  return { recordId: newRecordId, values: prefill ? applyPrefill(values, prefill) : values };
}
