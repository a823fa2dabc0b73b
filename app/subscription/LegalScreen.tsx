import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { Section } from '@/src/components/layout/Section';

import { PRIVACY_SECTIONS, TERMS_SECTIONS } from './legalText';
import type { ScreenProps } from '../navigation/rootStack';

const SECTIONS_BY_ROUTE = { Terms: TERMS_SECTIONS, Privacy: PRIVACY_SECTIONS };

export function LegalScreen({ route }: ScreenProps<'Terms' | 'Privacy'>): ReactElement {
  return (
    <ScrollScreen>
      {SECTIONS_BY_ROUTE[route.name].map(({ title, paragraphs }) => (
        <Section key={title} title={title}>
          {paragraphs.map((paragraph) => (
            <Text key={paragraph} variant="bodyMedium">
              {paragraph}
            </Text>
          ))}
        </Section>
      ))}
    </ScrollScreen>
  );
}
