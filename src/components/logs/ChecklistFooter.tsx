import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useShowMessage } from '@/src/hooks/useShowMessage';

import { ActionButton } from '../controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '../controls/ButtonRow';
import { ConfirmDialog } from '../dialogs/ConfirmDialog';
import { ConfirmedActionButton } from '../dialogs/ConfirmedActionButton';
import { ProgressMeter } from '../feedback/ProgressMeter';

interface ChecklistFooterProps {
  tickedCount: number;
  itemCount: number;
  onReset: () => void;
  onSave: () => Promise<void>;
}

/** Save needs at least one tick, so the second tap of a slow double tap cannot store an empty run. */
export function ChecklistFooter({
  tickedCount,
  itemCount,
  onReset,
  onSave,
}: ChecklistFooterProps): ReactElement {
  const showMessage = useShowMessage();
  const [isConfirmingSave, setIsConfirmingSave] = useState(false);
  const saveAction = useAsyncAction(async () => {
    setIsConfirmingSave(false);
    await onSave();
    showMessage('Saved to your history');
  });

  return (
    <>
      <View>
        <Text variant="titleSmall">{`${tickedCount} of ${itemCount} ticked`}</Text>
        <ProgressMeter
          fraction={tickedCount / itemCount}
          tone={tickedCount === itemCount ? 'success' : 'info'}
        />
      </View>
      <ButtonRow>
        <ConfirmedActionButton
          label="Reset"
          icon="restore"
          variant="secondary"
          isDisabled={tickedCount === 0}
          dialog={{
            title: 'Clear these ticks?',
            message: 'Your history stays as it is.',
            confirmLabel: 'Clear ticks',
          }}
          onConfirm={onReset}
          style={rowButtonStyle}
        />
        <ActionButton
          label="Save"
          icon="content-save-outline"
          isDisabled={tickedCount === 0}
          isLoading={saveAction.isPending}
          onPress={tickedCount === itemCount ? saveAction.runAction : () => setIsConfirmingSave(true)}
          style={rowButtonStyle}
        />
      </ButtonRow>
      {isConfirmingSave && (
        <ConfirmDialog
          title={`${itemCount - tickedCount} not ticked`}
          message="Saving ends this checklist and clears the ticks. To pause, just leave: your ticks are kept."
          confirmLabel="Save anyway"
          onConfirm={saveAction.runAction}
          onCancel={() => setIsConfirmingSave(false)}
        />
      )}
    </>
  );
}
