import { type ReactElement, type ReactNode, useEffect } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '@/src/components/controls/ButtonRow';
import { ConfirmedActionButton } from '@/src/components/dialogs/ConfirmedActionButton';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { useLogEntry } from '@/src/hooks/logs/useLogEntry';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useShowMessage } from '@/src/hooks/useShowMessage';
import type { LogEntry } from '@/src/models/logEntry';
import type { LogStore } from '@/src/stores/logs/logStore';

import { useRootNavigation } from '../navigation/rootStack';

interface EntryDetailsProps<Entry extends LogEntry> {
  store: LogStore<Entry>;
  entryId: string;
  renderEntry: (entry: Entry) => ReactNode;
  onEdit: () => void;
}

/** The body of a screen that shows one entry, with Edit and Delete. It closes once the entry is deleted. */
export function EntryDetails<Entry extends LogEntry>({
  store,
  entryId,
  renderEntry,
  onEdit,
}: EntryDetailsProps<Entry>): ReactElement | null {
  const navigation = useRootNavigation();
  const showMessage = useShowMessage();
  const entry = useLogEntry(store, entryId);
  const deleteAction = useAsyncAction(async () => {
    await store.getState().deleteItem(entryId);
    showMessage('Entry deleted');
  }, 'Could not delete the entry. Try again.');

  useEffect(() => {
    if (!entry) {
      navigation.goBack();
    }
  }, [entry, navigation]);

  if (!entry) {
    return null;
  }
  return (
    <ScrollScreen
      footer={
        <ButtonRow>
          <ConfirmedActionButton
            label="Delete"
            icon="delete-outline"
            variant="destructive"
            isLoading={deleteAction.isPending}
            dialog={{
              title: 'Delete this entry?',
              message: 'This cannot be undone.',
              confirmLabel: 'Delete entry',
            }}
            onConfirm={deleteAction.runAction}
            style={rowButtonStyle}
          />
          <ActionButton
            label="Edit"
            icon="pencil-outline"
            isDisabled={deleteAction.isPending}
            onPress={onEdit}
            style={rowButtonStyle}
          />
        </ButtonRow>
      }
    >
      {renderEntry(entry)}
    </ScrollScreen>
  );
}
