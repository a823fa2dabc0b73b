import { subDays } from 'date-fns/subDays';

import type { Timestamps } from '../logEntry';

const MAX_BACKUP_AGE_DAYS = 30;

/** Returns whether a record has changed since the last backup, and no backup is 30 days old or less. */
export function isBackupDue(records: readonly Timestamps[], lastBackupAt: string | null, now: Date): boolean {
  if (lastBackupAt === null) {
    return records.length > 0;
  }
  const isStale = lastBackupAt < subDays(now, MAX_BACKUP_AGE_DAYS).toISOString();
  return isStale && records.some((record) => record.updatedAt > lastBackupAt);
}
