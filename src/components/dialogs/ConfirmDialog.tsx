import type { ReactElement, ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { ModalDialog } from './ModalDialog';
import { ActionButton } from '../controls/ActionButton';
import { rowButtonStyle } from '../controls/ButtonRow';

interface ConfirmDialogProps {
  title: string;
  message?: string;
  children?: ReactNode;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** A two-button dialog that is open for as long as it is mounted. */
export function ConfirmDialog({
  title,
  message,
  children,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const buttons = (
    <>
      <ActionButton label={cancelLabel} variant="secondary" onPress={onCancel} style={rowButtonStyle} />
      <ActionButton
        label={confirmLabel}
        variant={isDestructive ? 'destructive' : 'primary'}
        onPress={onConfirm}
        style={rowButtonStyle}
      />
    </>
  );
  return (
    <ModalDialog title={title} buttons={buttons} onDismiss={onCancel}>
      {message !== undefined && <Text variant="bodyMedium">{message}</Text>}
      {children}
    </ModalDialog>
  );
}
