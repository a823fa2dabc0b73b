import { type ReactElement, useState } from 'react';
import { Text } from 'react-native-paper';

import { searchGlossary } from '@/src/models/content/glossarySearch';
import type { GlossaryCard, GlossaryEntry } from '@/src/models/content/referenceCard';
import { formatCount } from '@/src/utils/formatCount';

import { SourcesSection } from './SourcesSection';
import { SearchField } from '../controls/SearchField';
import { EmptyState } from '../feedback/EmptyState';
import { ListScreen } from '../layout/ListScreen';
import { SecondaryText } from '../layout/SecondaryText';
import { SurfaceCard } from '../layout/SurfaceCard';

/** The sources are the last list item, so that they scroll with the entries. */
type GlossaryItem = GlossaryEntry | 'sources';

export function GlossaryView({ card }: { card: GlossaryCard }): ReactElement {
  const [query, setQuery] = useState('');
  const entries = searchGlossary(card.entries, query);
  const items: GlossaryItem[] = entries.length > 0 ? [...entries, 'sources'] : [];

  function renderItem(item: GlossaryItem): ReactElement {
    if (item === 'sources') {
      return <SourcesSection citations={card.citations} />;
    }
    return (
      <SurfaceCard>
        <Text accessibilityRole="header" variant="titleMedium">
          {item.term}
        </Text>
        <Text variant="bodyMedium">{item.definition}</Text>
      </SurfaceCard>
    );
  }

  return (
    <ListScreen
      hasSearchField
      items={items}
      getKey={(item) => (item === 'sources' ? item : item.term)}
      renderItem={renderItem}
      header={
        <>
          <SearchField label="Search terms" query={query} onChangeQuery={setQuery} />
          <SecondaryText>{formatCount(entries.length, 'term')}</SecondaryText>
        </>
      }
      emptyState={
        <EmptyState icon="magnify" title="No terms found" message="Try just the first few letters." />
      }
    />
  );
}
