import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsStackedLayout } from '@/src/hooks/useIsStackedLayout';
import { sizes, spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

/** A bordered card of `GroupRow` children. Its background shows between them as dividers. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  const { outlineVariant } = useColors();
  return (
    <View style={[styles.group, { backgroundColor: outlineVariant, borderColor: outlineVariant }]}>
      {children}
    </View>
  );
}

interface GroupRowProps {
  children: ReactNode;
  isHeader?: boolean;
}

/** One screen-reader element. Its children are side by side, or stacked at large text sizes. */
export function GroupRow({ children, isHeader = false }: GroupRowProps): ReactElement {
  const colors = useColors();
  const layoutStyle = useIsStackedLayout() ? styles.stacked : styles.sideBySide;
  return (
    <View
      accessible
      style={[styles.row, layoutStyle, { backgroundColor: isHeader ? colors.tint : colors.surface }]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: sizes.border, borderRadius: sizes.radius, borderWidth: sizes.border, overflow: 'hidden' },
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  sideBySide: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  stacked: { gap: spacing.xs },
});
