import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';

import type { WorkingStep } from '@/src/models/calculators/calculation';

import { SecondaryText } from '../layout/SecondaryText';
import { Section } from '../layout/Section';
import { SurfaceCard } from '../layout/SurfaceCard';

export function WorkingSteps({ steps }: { steps: readonly WorkingStep[] }): ReactElement {
  return (
    <Section title="Working">
      <SurfaceCard>
        {steps.map(({ caption, equation }) => (
          <View key={caption} accessible role="listitem">
            <SecondaryText>{caption}</SecondaryText>
            <Text variant="titleMedium">{equation}</Text>
          </View>
        ))}
      </SurfaceCard>
    </Section>
  );
}
