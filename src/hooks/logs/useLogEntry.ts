import { useStore } from 'zustand';

import type { LogEntry } from '@/src/models/logEntry';
import type { LogStore } from '@/src/stores/logs/logStore';

/** Returns `undefined` if `entryId` has not been saved yet, or has been deleted. */
export function useLogEntry<Entry extends LogEntry>(
  store: LogStore<Entry>,
  entryId: string,
): Entry | undefined {
  return useStore(store, (state) => state.items.find((entry) => entry.id === entryId));
}
