import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { Section } from '@/src/components/layout/Section';
import { useStores } from '@/src/contexts/StoresContext';
import { useLoadedStore } from '@/src/hooks/useLoadedStore';
import { formatDate } from '@/src/models/dates';

import { useRootNavigation } from '../navigation/rootStack';

export function BackupSection(): ReactElement {
  const navigation = useRootNavigation();
  const { value: lastBackupAt } = useLoadedStore(useStores().lastBackupAt);
  return (
    <Section title="Your data">
      <ListRow
        title="Back up"
        description={lastBackupAt ? `Last backup: ${formatDate(lastBackupAt)}` : 'No backup yet'}
        icon="content-save-outline"
        onPress={() => navigation.navigate('Backup')}
      />
      <ListRow
        title="Restore from a backup"
        icon="backup-restore"
        onPress={() => navigation.navigate('Restore')}
      />
    </Section>
  );
}
