import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { useLoadedStore } from '@/src/hooks/useLoadedStore';
import { isBackupDue } from '@/src/models/backup/backupReminder';

import { useRootNavigation } from '../navigation/rootStack';

/** Renders a link to the backup screen when a backup is due. */
export function BackupReminder(): ReactElement | null {
  const navigation = useRootNavigation();
  const { clock } = useServices();
  const stores = useStores();
  const { status, value: lastBackupAt } = useLoadedStore(stores.lastBackupAt);
  const records = useStore(stores.applicationRecords, (state) => state.items);
  if (status === 'pending' || !isBackupDue(records, lastBackupAt, clock.getNow())) {
    return null;
  }
  return (
    <ActionButton
      label="Back up your records"
      icon="content-save-outline"
      variant="text"
      onPress={() => navigation.navigate('Backup')}
    />
  );
}
