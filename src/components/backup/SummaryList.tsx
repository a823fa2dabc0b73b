import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { Section } from '../layout/Section';
import { SurfaceCard } from '../layout/SurfaceCard';

export function SummaryList({ title, lines }: { title: string; lines: readonly string[] }): ReactElement {
  return (
    <Section title={title}>
      <SurfaceCard>
        {lines.map((line) => (
          <Text key={line} variant="bodyLarge">
            {line}
          </Text>
        ))}
      </SurfaceCard>
    </Section>
  );
}
