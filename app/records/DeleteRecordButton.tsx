import type { ReactElement } from 'react';

import { ConfirmedActionButton } from '@/src/components/dialogs/ConfirmedActionButton';
import { useStores } from '@/src/contexts/StoresContext';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useShowMessage } from '@/src/hooks/useShowMessage';

import { useRootNavigation } from '../navigation/rootStack';

/** After confirmation, deletes the record with `recordId` and any draft of it, then returns to the list. */
export function DeleteRecordButton({ recordId }: { recordId: string }): ReactElement {
  const navigation = useRootNavigation();
  const { applicationRecords, recordDraft } = useStores();
  const showMessage = useShowMessage();

  const deleteAction = useAsyncAction(async () => {
    // The draft goes first, so that a kill between the two writes leaves no draft of a deleted record.
    if (recordDraft.getState().value?.recordId === recordId) {
      await recordDraft.getState().setValue(null);
    }
    await applicationRecords.getState().deleteItem(recordId);
    showMessage('Record deleted');
    if (navigation.isFocused()) {
      navigation.goBack();
    }
  }, 'Could not delete the record. Try again.');

  return (
    <ConfirmedActionButton
      label="Delete record"
      icon="delete-outline"
      variant="destructive"
      isLoading={deleteAction.isPending}
      dialog={{ title: 'Delete this record?', message: 'This cannot be undone.', confirmLabel: 'Delete' }}
      onConfirm={deleteAction.runAction}
    />
  );
}
