import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { LegendItem } from '@/src/models/content/referenceCard';

import { GroupRow, RowGroup } from './RowGroup';
import { SymbolImage } from './SymbolImage';
import { SecondaryText } from '../../layout/SecondaryText';

export function LegendBlock({ items }: { items: LegendItem[] }): ReactElement {
  return (
    <RowGroup>
      {items.map(({ symbol, title, text, detail }) => (
        <GroupRow key={title}>
          <View aria-hidden>
            <SymbolImage symbol={symbol} />
          </View>
          <View style={styles.text}>
            <Text variant="titleMedium">{title}</Text>
            <Text variant="bodyMedium">{text}</Text>
            {detail !== undefined && <SecondaryText>{detail}</SecondaryText>}
          </View>
        </GroupRow>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
