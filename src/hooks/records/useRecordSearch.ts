import { useDeferredValue, useMemo } from 'react';

import type { ApplicationRecord } from '@/src/models/records/applicationRecord';
import { buildRecordIndex, searchRecords } from '@/src/models/records/recordSearch';

/** Returns the `records` that match `query`, newest first. The results render after the keystroke does. */
export function useRecordSearch(records: readonly ApplicationRecord[], query: string): ApplicationRecord[] {
  const deferredQuery = useDeferredValue(query);
  const recordIndex = useMemo(() => buildRecordIndex(records), [records]);
  return useMemo(() => searchRecords(recordIndex, deferredQuery), [recordIndex, deferredQuery]);
}
