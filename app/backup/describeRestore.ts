import { ITEM_NOUNS } from '@/src/models/backup/backup';
import type { RestorePreview } from '@/src/stores/backup/restoreBackup';
import { formatCount } from '@/src/utils/formatCount';

/** Returns one line for each kind of change in `preview`, and no lines if nothing would change. */
export function describeRestore(preview: RestorePreview): string[] {
  const lines: string[] = [];
  for (const { name, addedCount, updatedCount } of preview.collections) {
    if (addedCount > 0) {
      lines.push(`Add ${formatCount(addedCount, ITEM_NOUNS[name])}`);
    }
    if (updatedCount > 0) {
      lines.push(`Update ${formatCount(updatedCount, ITEM_NOUNS[name])} with later edits`);
    }
  }
  if (preview.hasNewPreferences) {
    lines.push('Add your saved settings');
  }
  if (preview.replacesDraft) {
    lines.push('Replace your unsaved changes to 1 record');
  }
  return lines;
}
