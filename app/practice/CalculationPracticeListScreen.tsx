import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { Section } from '@/src/components/layout/Section';
import { CALCULATOR_IDS, CALCULATOR_TITLES } from '@/src/models/calculators';

import type { ScreenProps } from '../navigation/rootStack';

export function CalculationPracticeListScreen({
  navigation,
}: ScreenProps<'CalculationPracticeList'>): ReactElement {
  return (
    <ScrollScreen>
      <SecondaryText>
        New numbers every time, with the working shown. These sums do not count towards your topics.
      </SecondaryText>
      <ListRow
        title="A mix of every sum"
        icon="shuffle-variant"
        onPress={() => navigation.navigate('CalculationPractice', {})}
      />
      <Section title="One kind of sum">
        {CALCULATOR_IDS.map((calculatorId) => (
          <ListRow
            key={calculatorId}
            title={CALCULATOR_TITLES[calculatorId]}
            onPress={() => navigation.navigate('CalculationPractice', { calculatorId })}
          />
        ))}
      </Section>
    </ScrollScreen>
  );
}
