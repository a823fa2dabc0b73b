import type { ReactElement } from 'react';

import type { GuideCard } from '@/src/models/content/referenceCard';

import { BlockList } from './blocks/BlockList';
import { SectionPicker } from './SectionPicker';
import { SourcesSection } from './SourcesSection';
import { ScrollScreen } from '../layout/ScrollScreen';
import { Section } from '../layout/Section';

export function GuideView({ card }: { card: GuideCard }): ReactElement {
  return (
    <ScrollScreen>
      <BlockList blocks={card.leadBlocks} />
      {card.hasSectionPicker ? (
        <SectionPicker sections={card.sections} />
      ) : (
        card.sections.map(({ title, blocks }) => (
          <Section key={title} title={title}>
            <BlockList blocks={blocks} />
          </Section>
        ))
      )}
      <SourcesSection citations={card.citations} />
    </ScrollScreen>
  );
}
