import { type ReactElement, type ReactNode, useEffect } from 'react';
import { Keyboard, ScrollView, StyleSheet } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';

import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

interface ModalDialogProps {
  title: string;
  /** Called on Android Back and on a tap outside the dialog. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A dialog that is open for as long as it is mounted. `children` render outside the navigation context. */
export function ModalDialog({ title, onDismiss, children }: ModalDialogProps): ReactElement {
  const colors = useColors();
  // An open keyboard would cover the dialog's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text accessibilityRole="header" variant="titleLarge">
            {title}
          </Text>
          {children}
        </ScrollView>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { maxHeight: '90%', margin: spacing.lg, borderRadius: sizes.radius },
  content: { gap: spacing.lg, padding: spacing.lg },
});
