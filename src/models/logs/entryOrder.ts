import { compareStrings } from '@/src/utils/compareStrings';

import type { LogEntry } from '../logEntry';

/** Returns a copy of `entries` in descending order of date, then of creation time. */
export function sortEntriesNewestFirst<Entry extends LogEntry>(entries: readonly Entry[]): Entry[] {
  return [...entries].sort(
    (first, second) =>
      compareStrings(second.date, first.date) || compareStrings(second.createdAt, first.createdAt),
  );
}
