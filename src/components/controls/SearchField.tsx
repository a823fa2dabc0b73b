import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Searchbar } from 'react-native-paper';

import { sizes } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

interface SearchFieldProps {
  label: string;
  query: string;
  onChangeQuery: (query: string) => void;
  autoFocus?: boolean;
}

export function SearchField({ label, query, onChangeQuery, autoFocus }: SearchFieldProps): ReactElement {
  const colors = useColors();
  return (
    <Searchbar
      accessibilityLabel={label}
      placeholder={label}
      placeholderTextColor={colors.onSurfaceVariant}
      clearAccessibilityLabel="Clear search"
      value={query}
      onChangeText={onChangeQuery}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoCorrect={false}
      style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }]}
    />
  );
}

const styles = StyleSheet.create({ field: { borderRadius: sizes.radius, borderWidth: sizes.border } });
