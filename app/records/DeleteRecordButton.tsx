import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ConfirmDialog } from '@/src/components/feedback/ConfirmDialog';
import { useStores } from '@/src/contexts/StoresContext';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useShowMessage } from '@/src/hooks/useShowMessage';

import { useRootNavigation } from '../navigation/rootStack';

/** After confirmation, deletes the record with `recordId` and any draft of it, then returns to the list. */
export function DeleteRecordButton({ recordId }: { recordId: string }): ReactElement {
  const navigation = useRootNavigation();
  const { applicationRecords, recordDraft } = useStores();
  const showMessage = useShowMessage();
  const [isConfirming, setIsConfirming] = useState(false);

  const deleteAction = useAsyncAction(async () => {
    setIsConfirming(false);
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
    <>
      <ActionButton
        label="Delete record"
        icon="delete-outline"
        variant="destructive"
        isLoading={deleteAction.isPending}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title="Delete this record?"
          message="This cannot be undone."
          confirmLabel="Delete"
          isDestructive
          onConfirm={deleteAction.runAction}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
