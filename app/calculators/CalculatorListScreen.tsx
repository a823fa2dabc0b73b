import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { Section } from '@/src/components/layout/Section';
import { CALCULATOR_TITLES, type CalculatorId } from '@/src/models/calculators';

import { useOpenCalculator } from './useOpenCalculator';

interface CalculatorSection {
  title: string;
  rows: { id: CalculatorId; description: string; icon: string }[];
}

const SECTIONS: CalculatorSection[] = [
  {
    title: 'Calibrate',
    rows: [
      { id: 'forwardSpeed', description: 'km/h from a timed walk', icon: 'walk' },
      { id: 'nozzleOutput', description: 'L/min from a jug test', icon: 'timer-outline' },
      { id: 'applicationVolume', description: 'L/ha your sprayer applies', icon: 'sprinkler-variant' },
    ],
  },
  {
    title: 'Mix',
    rows: [
      { id: 'waterForArea', description: 'Water for the whole job', icon: 'water-outline' },
      { id: 'productForArea', description: 'Product for the whole job', icon: 'texture-box' },
      { id: 'productPerTank', description: 'From a dose or a dilution', icon: 'beaker-outline' },
      { id: 'tankMix', description: 'Products for full and part tanks', icon: 'beaker-plus-outline' },
    ],
  },
];

export function CalculatorListScreen(): ReactElement {
  const openCalculator = useOpenCalculator();
  return (
    <ScrollScreen>
      {SECTIONS.map(({ title, rows }) => (
        <Section key={title} title={title}>
          {rows.map(({ id, ...rowProps }) => (
            <ListRow
              key={id}
              title={CALCULATOR_TITLES[id]}
              onPress={() => openCalculator(id)}
              {...rowProps}
            />
          ))}
        </Section>
      ))}
    </ScrollScreen>
  );
}
