import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useShowMessage } from '@/src/hooks/useShowMessage';

import { ActionButton } from '../controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '../controls/ButtonRow';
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
  const saveAction = useAsyncAction(async () => {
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
          onPress={saveAction.runAction}
          style={rowButtonStyle}
        />
      </ButtonRow>
    </>
  );
}
