import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import type { ReferenceBlock } from '@/src/models/content/referenceCard';
import { spacing } from '@/src/themes/spacing';

import { CallButton } from './CallButton';
import { DiagramBlock } from './DiagramBlock';
import { LegendBlock } from './LegendBlock';
import { ListBlock } from './ListBlock';
import { TableBlock } from './TableBlock';
import { StatusCard } from '../../feedback/StatusCard';

function Block({ block }: { block: ReferenceBlock }): ReactElement {
  switch (block.type) {
    case 'paragraph':
      return <Text variant="bodyLarge">{block.text}</Text>;
    case 'notice':
      return <StatusCard {...block} />;
    case 'list':
      return <ListBlock {...block} />;
    case 'table':
      return <TableBlock {...block} />;
    case 'legend':
      return <LegendBlock {...block} />;
    case 'diagram':
      return <DiagramBlock {...block} />;
    case 'call':
      return <CallButton {...block} />;
  }
}

export function BlockList({ blocks }: { blocks: ReferenceBlock[] }): ReactElement {
  return (
    <View style={styles.list}>
      {blocks.map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.md } });
