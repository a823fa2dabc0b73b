import type { ComponentType, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Svg } from 'react-native-svg';

import type { DiagramId } from '@/src/models/content/referenceCard';

import { SurfaceCard } from '../../layout/SurfaceCard';
import { BufferZoneDiagram, KnapsackBufferDiagram } from '../diagrams/BufferDiagrams';
import { StoreDiagram } from '../diagrams/StoreDiagram';
import { TripleRinseDiagram } from '../diagrams/TripleRinseDiagram';

/** Every diagram draws in this coordinate space. */
const VIEW_BOX = { width: 280, height: 180 };
const MAX_WIDTH_DP = 420;

const DIAGRAMS: Record<DiagramId, ComponentType> = {
  bufferZone: BufferZoneDiagram,
  knapsackBuffer: KnapsackBufferDiagram,
  store: StoreDiagram,
  tripleRinse: TripleRinseDiagram,
};

interface DiagramBlockProps {
  diagramId: DiagramId;
  /** Repeats the facts in the diagram, whose labels are neither scaled with the text size nor read aloud. */
  caption: string;
}

export function DiagramBlock({ diagramId, caption }: DiagramBlockProps): ReactElement {
  const Diagram = DIAGRAMS[diagramId];
  return (
    <SurfaceCard>
      <View aria-hidden style={styles.frame}>
        <View style={styles.drawing}>
          <Svg width="100%" height="100%" viewBox={`0 0 ${VIEW_BOX.width} ${VIEW_BOX.height}`}>
            <Diagram />
          </Svg>
        </View>
      </View>
      <Text variant="bodyLarge">{caption}</Text>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH_DP },
  // Separate from `frame`, because Yoga applies `aspectRatio` before `maxWidth`.
  drawing: { aspectRatio: VIEW_BOX.width / VIEW_BOX.height },
});
