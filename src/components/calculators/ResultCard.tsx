import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { formatResult, type ResultGroup } from '@/src/models/calculators/resultGroups';
import { spacing } from '@/src/themes/spacing';
import { useColors } from '@/src/themes/theme';

import { StatusCard } from '../feedback/StatusCard';
import { SecondaryText } from '../layout/SecondaryText';
import { SurfaceCard } from '../layout/SurfaceCard';

/** A job total is plain and small, so that only the amounts to measure out stand out. */
export function ResultCard({ group }: { group: ResultGroup }): ReactElement {
  const colors = useColors();
  const { title, results, note, isJobTotal } = group;
  const content = (
    <>
      {results.map((result, index) => (
        <View
          key={index}
          accessible
          style={[styles.row, results.length > 1 && styles.dividedRow, { borderColor: colors.outline }]}
        >
          <View style={styles.label}>
            <Text variant="bodyLarge">{result.label}</Text>
            {result.unit === 'kg' && !isJobTotal && <SecondaryText>Solid: weigh it</SecondaryText>}
          </View>
          <Text variant={isJobTotal ? 'titleMedium' : 'headlineMedium'}>{formatResult(result)}</Text>
        </View>
      ))}
      {note !== undefined && <Text variant={isJobTotal ? 'bodyMedium' : 'titleSmall'}>{note}</Text>}
    </>
  );
  return isJobTotal ? (
    <SurfaceCard>
      <Text variant="titleMedium">{title}</Text>
      {content}
    </SurfaceCard>
  ) : (
    <StatusCard tone="info" icon="calculator-variant-outline" title={title}>
      {content}
    </StatusCard>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  // A wrapped amount would otherwise be as close to the next product's name as to its own.
  dividedRow: { paddingBottom: spacing.sm, borderBottomWidth: StyleSheet.hairlineWidth },
  label: { maxWidth: '100%' },
});
