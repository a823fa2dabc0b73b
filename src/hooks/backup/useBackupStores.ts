import { useCallback, useEffect, useState } from 'react';

import { useStores } from '@/src/contexts/StoresContext';
import { type BackupLoadResult, loadBackupStores } from '@/src/stores/backup/loadBackupStores';
import type { LoadableState } from '@/src/stores/storage/loadableState';

/** Loads every store that a backup holds, and returns their combined load state. */
export function useBackupStores(): LoadableState & { unreadablePageCount: number } {
  const stores = useStores();
  const [result, setResult] = useState<BackupLoadResult | null>(null);
  const loadState = useCallback(() => loadBackupStores(stores).then(setResult), [stores]);

  useEffect(() => {
    void loadState();
  }, [loadState]);

  return { status: 'pending', unreadablePageCount: 0, ...result, loadState };
}
