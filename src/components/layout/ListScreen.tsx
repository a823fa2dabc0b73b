import type { ReactElement, ReactNode } from 'react';
import { FlatList, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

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
  /** Keeps the items and `emptyState` clear of the keyboard. */
  hasSearchField?: boolean;
}

function renderKeyboardAwareScrollView(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return <KeyboardAwareScrollView {...props} />;
}

/** The body of a screen with a virtualised list. */
export function ListScreen<Item>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
  footer,
  hasSearchField = false,
}: ListScreenProps<Item>): ReactElement {
  const contentPadding = useContentPadding(Boolean(footer));
  return (
    <View style={screenStyles.fill}>
      <FlatList
        data={items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
        // The wrapper stops `emptyState` from growing, which keeps it at the top.
        ListEmptyComponent={hasSearchField ? <View>{emptyState}</View> : emptyState}
        renderScrollComponent={hasSearchField ? renderKeyboardAwareScrollView : undefined}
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
