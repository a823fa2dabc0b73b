import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { spacing } from '@/src/themes/spacing';

import { SecondaryText } from './SecondaryText';
import { SurfaceCard } from './SurfaceCard';

interface ValueListProps {
  /** A row whose `value` is `undefined` is omitted. */
  rows: readonly { label: string; value: string | undefined }[];
}

/** A card of labelled values. A value that does not fit beside its label wraps under it. */
export function ValueList({ rows }: ValueListProps): ReactElement {
  return (
    <SurfaceCard>
      {rows
        .filter(({ value }) => value !== undefined)
        .map(({ label, value }) => (
          <View key={label} accessible aria-label={`${label}, ${value}`} style={styles.row}>
            <SecondaryText>{label}</SecondaryText>
            <Text variant="titleSmall" style={styles.value}>
              {value}
            </Text>
          </View>
        ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.lg },
  value: { flexShrink: 1 },
});
