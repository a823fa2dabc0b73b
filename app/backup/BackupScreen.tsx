import { type ReactElement, useState } from 'react';

import { SummaryList } from '@/src/components/backup/SummaryList';
import { ActionButton } from '@/src/components/controls/ActionButton';
import { ConfirmDialog } from '@/src/components/dialogs/ConfirmDialog';
import { LoadBoundary } from '@/src/components/feedback/LoadBoundary';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { useBackupStores } from '@/src/hooks/backup/useBackupStores';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useShowMessage } from '@/src/hooks/useShowMessage';
import { COLLECTION_NAMES, ITEM_NOUNS } from '@/src/models/backup/backup';
import { createBackupFile, selectBackupItems } from '@/src/stores/backup/createBackupFile';
import { formatCount } from '@/src/utils/formatCount';
import { waitForPaint } from '@/src/utils/waitForPaint';

import type { ScreenProps } from '../navigation/rootStack';

export function BackupScreen({ navigation }: ScreenProps<'Backup'>): ReactElement {
  const { clock, fileSystem } = useServices();
  const stores = useStores();
  const showMessage = useShowMessage();
  const loadState = useBackupStores();
  // The share sheet also resolves on cancel, so only the user can confirm that the file was saved.
  const [sharedBackup, setSharedBackup] = useState<{ createdAt: string; isComplete: boolean } | null>(null);

  const { runAction: shareBackup, isPending } = useAsyncAction(async () => {
    await waitForPaint();
    const now = clock.getNow();
    const { isComplete, ...file } = await createBackupFile(stores, now);
    await fileSystem.shareTextFile(file);
    setSharedBackup({ createdAt: now.toISOString(), isComplete });
  }, 'Could not make the backup. Check that your phone has free space, then try again.');

  const { runAction: confirmBackup } = useAsyncAction(async () => {
    if (sharedBackup?.isComplete) {
      await stores.lastBackupAt.getState().setValue(sharedBackup.createdAt);
      showMessage('Backed up');
    } else {
      showMessage('Backed up, but some entries were left out');
    }
    navigation.goBack();
  });

  const contentLines = COLLECTION_NAMES.map((name) =>
    formatCount(selectBackupItems(stores, name).length, ITEM_NOUNS[name]),
  );

  return (
    <LoadBoundary states={[loadState]} subject="saved data">
      <ScrollScreen
        footer={
          <ActionButton
            label="Save backup file"
            icon="export-variant"
            isLoading={isPending}
            onPress={shareBackup}
          />
        }
      >
        <UnreadableDataWarning
          collection={loadState}
          subject="entries"
          message="A backup made now will leave them out, so keep your older backups too."
        />
        <StatusCard
          tone="info"
          icon="cellphone-lock"
          title="Keep a copy off this phone"
          message="A backup is one file. Save it to your cloud drive or email it to yourself, so that a lost phone does not mean lost records."
        />
        <SummaryList title="In this backup" lines={[...contentLines, 'Your route and settings']} />
      </ScrollScreen>
      {sharedBackup !== null && (
        <ConfirmDialog
          title="Did you save the file?"
          message="Choose Yes only if you saved or sent it."
          confirmLabel="Yes, saved"
          cancelLabel="No"
          onConfirm={confirmBackup}
          onCancel={() => setSharedBackup(null)}
        />
      )}
    </LoadBoundary>
  );
}
