import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { canAddEntry, type LimitedLog } from '@/src/models/access';
import { getSaveTimestamps, type LogEntry, type LogEntryInput } from '@/src/models/logEntry';

import { type CollectionState, createCollectionSlice } from '../storage/collectionSlice';
import { PagedCollection } from '../storage/PagedCollection';
import type { StoreDependencies } from '../storeDependencies';

export class EntryLimitError extends Error {}

interface LogState<Entry extends LogEntry> extends CollectionState<Entry> {
  /** Adds or replaces the entry with `input.id`. Rejects with `EntryLimitError` at the free limit. */
  saveEntry(input: LogEntryInput<Entry>): Promise<void>;
}

export type LogStore<Entry extends LogEntry> = StoreApi<LogState<Entry>>;

/** Creates the store of a log whose entries are editable and limited in number for free users. */
export function createLogStore<Entry extends LogEntry>(
  { storage, clock, getIsPro }: StoreDependencies,
  log: LimitedLog,
  entrySchema: z.ZodType<Entry>,
): LogStore<Entry> {
  return createStore<LogState<Entry>>((set, get) => ({
    ...createCollectionSlice(new PagedCollection(storage, log, entrySchema), set, get),

    saveEntry: (input) =>
      get().updateItems((entries) => {
        const previous = entries.find((entry) => entry.id === input.id);
        if (!previous && !canAddEntry(log, entries.length, getIsPro())) {
          throw new EntryLimitError(`Log "${log}" is at its free limit with ${entries.length} entries.`);
        }
        return [entrySchema.parse({ ...input, ...getSaveTimestamps(previous, clock.getNow()) })];
      }),
  }));
}
