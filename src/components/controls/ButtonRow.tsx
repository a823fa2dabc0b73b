import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/src/themes/spacing';

/** Lays buttons out side by side at equal height, and wraps them when their labels do not fit. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1, maxWidth: '100%' },
});

/** The `style` of a button that shares the width of a `ButtonRow`. */
export const rowButtonStyle = styles.button;
