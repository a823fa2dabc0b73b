import { type RecordDraft, recordDraftSchema } from '@/src/forms/records/recordDraft';
import { type ApplicationRecord, applicationRecordSchema } from '@/src/models/records/applicationRecord';

import { createLogStore, type LogStore } from '../logs/logStore';
import { createValueStore, type ValueStore } from '../storage/valueStore';
import type { StoreDependencies } from '../storeDependencies';

export interface RecordStores {
  applicationRecords: LogStore<ApplicationRecord>;
  /** The unsaved values of one record, new or edited. */
  recordDraft: ValueStore<RecordDraft>;
}

export function createRecordStores(dependencies: StoreDependencies): RecordStores {
  return {
    applicationRecords: createLogStore(dependencies, 'applicationRecords', applicationRecordSchema),
    recordDraft: createValueStore(dependencies.storage, 'recordDraft', recordDraftSchema),
  };
}
