import type { ReactElement } from 'react';

import { StatusCard } from '@/src/components/feedback/StatusCard';
import { LabelBlockView } from '@/src/components/label/LabelBlockView';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { Section } from '@/src/components/layout/Section';
import { getLabelPanel } from '@/src/data/labelPanels';
import { FICTIONAL_LABEL_NOTICE } from '@/src/models/content/labelPanel';

import type { ScreenProps } from '../navigation/rootStack';

export function LabelTextScreen({ route }: ScreenProps<'LabelText'>): ReactElement {
  const { tradeName, productType, authorisationNumber, netContents, sections } = getLabelPanel(
    route.params.labelPanelId,
  );
  return (
    <ScrollScreen>
      <StatusCard
        tone="info"
        icon="label-outline"
        title={tradeName}
        message={[productType, authorisationNumber, netContents].join('\n')}
      >
        <SecondaryText>{FICTIONAL_LABEL_NOTICE}</SecondaryText>
      </StatusCard>
      {sections.map(({ role, title, blocks }) => (
        <Section key={role} title={title}>
          {blocks.map((block, index) => (
            <LabelBlockView key={index} block={block} />
          ))}
        </Section>
      ))}
    </ScrollScreen>
  );
}
