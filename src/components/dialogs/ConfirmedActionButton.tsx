import { type ComponentProps, type ReactElement, useState } from 'react';

import { ConfirmDialog } from './ConfirmDialog';
import { ActionButton } from '../controls/ActionButton';

interface ConfirmedActionButtonProps extends Omit<ComponentProps<typeof ActionButton>, 'onPress'> {
  dialog: { title: string; message: string; confirmLabel: string };
  onConfirm: () => void;
}

/** A button for a destructive action. It calls `onConfirm` only after the user confirms in a dialog. */
export function ConfirmedActionButton({
  dialog,
  onConfirm,
  ...buttonProps
}: ConfirmedActionButtonProps): ReactElement {
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  function confirmAction(): void {
    setIsDialogOpen(false);
    onConfirm();
  }

  return (
    <>
      <ActionButton {...buttonProps} onPress={() => setIsDialogOpen(true)} />
      {isDialogOpen && (
        <ConfirmDialog
          {...dialog}
          isDestructive
          onConfirm={confirmAction}
          onCancel={() => setIsDialogOpen(false)}
        />
      )}
    </>
  );
}
