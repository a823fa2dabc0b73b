import { StyleSheet, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/src/themes/spacing';

export const screenStyles = StyleSheet.create({ fill: { flex: 1 } });

/** Returns the padding of scrolling content. A footer, where there is one, covers the bottom inset. */
export function useContentPadding(hasFooter: boolean): ViewStyle {
  const insets = useSafeAreaInsets();
  return { flexGrow: 1, padding: spacing.lg, paddingBottom: spacing.lg + (hasFooter ? 0 : insets.bottom) };
}
