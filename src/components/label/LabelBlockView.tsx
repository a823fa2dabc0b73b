import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';

import { getPictogram } from '@/src/data/pictograms';
import type { LabelBlock } from '@/src/models/content/labelPanel';

import { SurfaceCard } from '../layout/SurfaceCard';

/** One block of a label as reflowing text. A table becomes one card per row. */
export function LabelBlockView({ block }: { block: LabelBlock }): ReactNode {
  switch (block.type) {
    case 'heading':
      return (
        <Text accessibilityRole="header" variant="titleMedium">
          {block.text}
        </Text>
      );
    case 'paragraph':
      return <Text variant={block.isBold ? 'titleSmall' : 'bodyMedium'}>{block.text}</Text>;
    case 'list':
      return block.items.map((item) => (
        <Text key={item} variant="bodyMedium">
          • {item}
        </Text>
      ));
    case 'table':
      return block.rows.map((cells) => (
        <SurfaceCard key={cells.join()}>
          {block.columns.map((column, columnIndex) => (
            <Text key={column} variant="bodyMedium">
              <Text variant="titleSmall">{column}:</Text> {cells[columnIndex]}
            </Text>
          ))}
        </SurfaceCard>
      ));
    case 'pictograms':
      return (
        <>
          <Text variant="bodyMedium">
            Pictograms: {block.pictogramIds.map((id) => getPictogram(id).name).join('; ')}
          </Text>
          <Text variant="titleSmall">Signal word: {block.signalWord}</Text>
        </>
      );
  }
}
