import { type ReactElement, useState } from 'react';

import { SummaryList } from '@/src/components/backup/SummaryList';
import { ActionButton } from '@/src/components/controls/ActionButton';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { LoadBoundary } from '@/src/components/feedback/LoadBoundary';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { useBackupStores } from '@/src/hooks/backup/useBackupStores';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useIsPro } from '@/src/hooks/useIsPro';
import { useShowMessage } from '@/src/hooks/useShowMessage';
import type { Backup } from '@/src/models/backup/backup';
import { formatDateTime } from '@/src/models/dates';
import { readBackupFile } from '@/src/stores/backup/readBackupFile';
import { previewRestore, restoreBackup } from '@/src/stores/backup/restoreBackup';
import { waitForPaint } from '@/src/utils/waitForPaint';

import { describeRestore } from './describeRestore';
import type { ScreenProps } from '../navigation/rootStack';

export function RestoreScreen({ navigation }: ScreenProps<'Restore'>): ReactElement {
  const { fileSystem } = useServices();
  const stores = useStores();
  const isPro = useIsPro();
  const showMessage = useShowMessage();
  const loadState = useBackupStores();
  const [backup, setBackup] = useState<Backup | null>(null);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const [changeLines, setChangeLines] = useState<string[]>([]);
  const hasChanges = changeLines.length > 0;
  useAnnouncement(errorMessage);

  function showBackup(chosenBackup: Backup | null): void {
    setBackup(chosenBackup);
    setChangeLines(chosenBackup ? describeRestore(previewRestore(stores, chosenBackup)) : []);
  }

  async function retryLoad(): Promise<void> {
    await loadState.loadState();
    showBackup(backup);
  }

  const chooseFileAction = useAsyncAction(async () => {
    const file = await fileSystem.pickFile();
    if (file) {
      showBackup(null);
      setErrorMessage(null);
      const result = await readBackupFile(file);
      if ('backup' in result) {
        await stores.recordDraft.getState().loadState();
        showBackup(result.backup);
      } else {
        setErrorMessage(result.errorMessage);
      }
    }
  }, 'Could not read that file. Nothing has been changed.');

  const restoreAction = useAsyncAction(async (confirmedBackup: Backup) => {
    const isOnboarding = stores.profile.getState().value === null;
    await waitForPaint();
    await restoreBackup(stores, confirmedBackup);
    showMessage('Backup restored');
    // During onboarding, the restored profile makes the navigator replace this screen.
    if (!isOnboarding && navigation.isFocused()) {
      navigation.popTo('Home');
    }
  }, 'The restore did not finish. Nothing was lost. Free some space, then restore again.');

  const footer = (
    <>
      <ActionButton
        label={backup ? 'Choose another file' : 'Choose backup file'}
        icon="folder-open-outline"
        variant={hasChanges ? 'secondary' : 'primary'}
        isLoading={chooseFileAction.isPending}
        isDisabled={restoreAction.isPending}
        onPress={chooseFileAction.runAction}
      />
      {backup && hasChanges && (
        <ActionButton
          label="Restore"
          icon="backup-restore"
          isLoading={restoreAction.isPending}
          onPress={() => restoreAction.runAction(backup)}
        />
      )}
    </>
  );

  return (
    <LoadBoundary states={[loadState]} subject="saved data">
      <ScrollScreen footer={footer}>
        <UnreadableDataWarning
          collection={{ ...loadState, loadState: retryLoad }}
          subject="entries"
          message="A restore will not overwrite them. It adds back any that are in the backup."
        />
        {errorMessage !== null && (
          <StatusCard
            tone="error"
            title="Cannot restore this file"
            message={`${errorMessage} Nothing has been changed.`}
          />
        )}
        {backup && (
          <StatusCard
            tone="info"
            icon="file-check-outline"
            title={`Backup from ${formatDateTime(backup.createdAt)}`}
            message={
              hasChanges
                ? 'Nothing on this phone will be deleted.'
                : 'Everything in it is already on this phone.'
            }
          />
        )}
        {hasChanges && <SummaryList title="Restoring will" lines={changeLines} />}
        {backup && !isPro && (
          <SecondaryText>
            A backup does not hold a subscription. If you have one, tap Restore purchases on the Full version
            screen.
          </SecondaryText>
        )}
        {!backup && errorMessage === null && (
          <EmptyState
            icon="backup-restore"
            title="Bring back your records and progress"
            message="Look for a file whose name starts “field-ticket-backup”. You will see what it adds before anything changes."
          />
        )}
      </ScrollScreen>
    </LoadBoundary>
  );
}
