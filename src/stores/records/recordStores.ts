import { type ApplicationRecord, applicationRecordSchema } from '@/src/models/records/applicationRecord';

import { createLogStore, type LogStore } from '../logs/logStore';
import type { StoreDependencies } from '../storeDependencies';

export interface RecordStores {
  applicationRecords: LogStore<ApplicationRecord>;
}

export function createRecordStores(dependencies: StoreDependencies): RecordStores {
  return { applicationRecords: createLogStore(dependencies, 'applicationRecords', applicationRecordSchema) };
}
