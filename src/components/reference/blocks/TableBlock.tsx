import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';

import { useIsStackedLayout } from '@/src/hooks/useIsStackedLayout';
import { useColors } from '@/src/themes/theme';

import { GroupRow, RowGroup } from './RowGroup';

interface TableBlockProps {
  columns: string[];
  rows: string[][];
}

/** A two-column table. When stacked it has no header row, and each value is prefixed with its column title. */
export function TableBlock({ columns, rows }: TableBlockProps): ReactElement {
  const colors = useColors();
  const isStacked = useIsStackedLayout();
  const cellStyle = !isStacked && styles.column;
  return (
    <RowGroup>
      {!isStacked && (
        <GroupRow isHeader>
          {columns.map((column) => (
            <Text key={column} variant="titleSmall" style={[cellStyle, { color: colors.primary }]}>
              {column}
            </Text>
          ))}
        </GroupRow>
      )}
      {rows.map(([label, value]) => (
        <GroupRow key={label}>
          <Text variant="titleSmall" style={cellStyle}>
            {label}
          </Text>
          <Text variant="bodyMedium" style={cellStyle}>
            {isStacked ? `${columns[1]}: ${value}` : value}
          </Text>
        </GroupRow>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
