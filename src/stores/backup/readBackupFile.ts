import { parseBackup, type ParsedBackup } from '@/src/models/backup/parseBackup';
import type { PickedFile } from '@/src/services/fileSystem/fileSystem';

const MAX_BACKUP_SIZE_MB = 128;
const BYTES_PER_MB = 1024 * 1024;

/** Checks the size before reading, so that an oversized file is never loaded into memory. */
export async function readBackupFile(file: PickedFile): Promise<ParsedBackup> {
  if (file.sizeBytes > MAX_BACKUP_SIZE_MB * BYTES_PER_MB) {
    return { errorMessage: `The file is over ${MAX_BACKUP_SIZE_MB} MB, which is too large for a backup.` };
  }
  return parseBackup(await file.readText());
}
