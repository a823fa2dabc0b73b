import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { spacing } from '@/src/themes/spacing';

import { ScreenFooter } from './ScreenFooter';
import { screenStyles, useContentPadding } from './screenStyles';

interface ListScreenProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the list. */
  header?: ReactNode;
  emptyState?: ReactElement;
  footer?: ReactNode;
}

/** The body of a screen with a virtualised list. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
  footer,
}: ListScreenProps<Item>): ReactElement {
  const contentPadding = useContentPadding(Boolean(footer));
  return (
    <View style={screenStyles.fill}>
      <FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        ListEmptyComponent={emptyState}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[contentPadding, styles.content]}
      />
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  header: { gap: spacing.lg, marginBottom: spacing.xs },
});
