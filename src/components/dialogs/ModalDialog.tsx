import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Modal, Portal, Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { ButtonRow } from '../controls/ButtonRow';

interface ModalDialogProps {
  title: string;
  /** Stay visible while `children` scroll. */
  buttons: ReactNode;
  /** Called on Android Back and on a tap outside the dialog. */
  onDismiss: () => void;
  children: ReactNode;
}

/** A dialog that is open for as long as it is mounted. It renders outside the navigation context. */
export function ModalDialog({ title, buttons, onDismiss, children }: ModalDialogProps): ReactElement {
  const colors = useColors();
  const { screenReader } = useServices();
  const { dialogs } = useStores();
  const titleRef = useRef<View>(null);
  const insets = useSafeAreaInsets();
  // On iOS, Paper applies `maxHeight` to an inner view, where a percentage would resolve against the content.
  const maxHeight = useWindowDimensions().height - insets.top - insets.bottom - 2 * spacing.lg;

  // An open keyboard would cover the dialog's buttons.
  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => dialogs.getState().registerDialog(), [dialogs]);

  function focusTitle(): void {
    if (titleRef.current) {
      screenReader.focusView(titleRef.current);
    }
  }

  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        contentContainerStyle={[styles.dialog, { maxHeight, backgroundColor: colors.surface }]}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <View ref={titleRef} accessible accessibilityRole="header" onLayout={focusTitle}>
            <Text variant="titleLarge">{title}</Text>
          </View>
          {children}
        </ScrollView>
        <View style={styles.buttons}>
          <ButtonRow>{buttons}</ButtonRow>
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: { margin: spacing.lg, borderRadius: sizes.radius },
  content: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  buttons: { padding: spacing.lg },
});
