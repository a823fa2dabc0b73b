import { type ReactElement, useState } from 'react';

import type { ReferenceSection } from '@/src/models/content/referenceCard';

import { BlockList } from './blocks/BlockList';
import { ChoiceChips } from '../controls/ChoiceChips';

/** Shows one of `sections` at a time, starting with the first. */
export function SectionPicker({ sections }: { sections: ReferenceSection[] }): ReactElement {
  const [selectedIndex, setSelectedIndex] = useState(0);
  return (
    <>
      <ChoiceChips
        label="Show advice for"
        choices={sections.map(({ title }, index) => ({ value: index, label: title }))}
        selectedValue={selectedIndex}
        onSelect={setSelectedIndex}
      />
      <BlockList key={selectedIndex} blocks={sections[selectedIndex].blocks} />
    </>
  );
}
