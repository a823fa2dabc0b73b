import { createBackupFile } from '@/src/stores/backup/createBackupFile';

import { createMemoryServices } from '../createMemoryServices';
import { launchStores } from '../launchStores';
import type { SampleUser } from './user';

/** Returns the contents of the backup file that `user` would get. */
export async function buildBackupText(user: SampleUser): Promise<string> {
  const services = createMemoryServices(user);
  const { text } = await createBackupFile(await launchStores(services), services.clock.getNow());
  return text;
}
