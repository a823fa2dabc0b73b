import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Snackbar } from 'react-native-paper';
import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { sizes, spacing } from '@/src/themes/spacing';

const BASE_DURATION_MS = 2000;
const DURATION_PER_CHARACTER_MS = 80;

/** The app's snackbar. It stays above the keyboard and above a screen's footer or tab bar. */
export function MessageBar(): ReactElement | null {
  const { message, dismissMessage } = useStore(useStores().messages);
  useAnnouncement(message);
  if (message === null) {
    return null;
  }
  return (
    <KeyboardStickyView style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Snackbar
        key={message}
        visible
        duration={BASE_DURATION_MS + message.length * DURATION_PER_CHARACTER_MS}
        onDismiss={dismissMessage}
        onIconPress={dismissMessage}
        iconAccessibilityLabel="Dismiss message"
        wrapperStyle={styles.snackbar}
      >
        {message}
      </Snackbar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  overlay: { pointerEvents: 'box-none' },
  snackbar: { bottom: sizes.mainTouchTarget + spacing.xl },
});
