import { type ReactElement, useState } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { SearchField } from '@/src/components/controls/SearchField';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { ListScreen } from '@/src/components/layout/ListScreen';
import { useHoldings } from '@/src/hooks/export/useHoldings';
import { searchHoldings } from '@/src/models/export/holdings';
import { formatCount } from '@/src/utils/formatCount';

import type { ScreenProps } from '../navigation/rootStack';

export function ChooseHoldingScreen({ navigation }: ScreenProps<'ChooseHolding'>): ReactElement {
  const holdings = useHoldings();
  const [query, setQuery] = useState('');

  function chooseHolding(holdingKey: string | undefined): void {
    navigation.popTo('ExportRecords', { holdingKey });
  }

  return (
    <ListScreen
      hasSearchField
      header={
        <>
          <SearchField label="Search holdings" query={query} onChangeQuery={setQuery} />
          {query === '' && <ListRow title="All holdings" onPress={() => chooseHolding(undefined)} />}
        </>
      }
      items={searchHoldings(holdings, query)}
      getKey={({ key }) => key}
      renderItem={({ key, name, records }) => (
        <ListRow
          title={name}
          description={`${formatCount(records.length, 'record')} in total`}
          onPress={() => chooseHolding(key)}
        />
      )}
      emptyState={
        <EmptyState
          icon="map-marker-outline"
          title="No holdings found"
          message={
            holdings.length === 0 ? 'Add a holding to a record and it will show here.' : 'Check the spelling.'
          }
        />
      }
    />
  );
}
