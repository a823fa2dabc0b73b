import { memo, type ReactElement, useState } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ButtonRow, rowButtonStyle } from '@/src/components/controls/ButtonRow';
import { EmptyState } from '@/src/components/feedback/EmptyState';
import { LoadBoundary } from '@/src/components/feedback/LoadBoundary';
import { ListScreen } from '@/src/components/layout/ListScreen';
import { RecordCard } from '@/src/components/records/RecordCard';
import { useStores } from '@/src/contexts/StoresContext';
import { useRecordSearch } from '@/src/hooks/records/useRecordSearch';
import { useLoadedStore } from '@/src/hooks/useLoadedStore';
import type { ApplicationRecord } from '@/src/models/records/applicationRecord';
import { isFullyLoaded } from '@/src/stores/storage/collectionSlice';

import { RecordListHeader } from './RecordListHeader';
import { useOpenNewRecord } from './useOpenNewRecord';
import { useRootNavigation } from '../navigation/rootStack';

const NO_RECORDS_STATE = (
  <EmptyState
    icon="clipboard-text-outline"
    title="Add your first record"
    message="Note what you sprayed, where and when. This log is not for rodent bait points."
  />
);

const NO_MATCHES_STATE = (
  <EmptyState
    icon="magnify"
    title="No matching records"
    message="Search by site, crop, product or operator."
  />
);

// Memoised so that a keystroke in the search field does not render the rows that stay.
const RecordRow = memo(function RecordRow({ record }: { record: ApplicationRecord }): ReactElement {
  const navigation = useRootNavigation();
  const openNewRecord = useOpenNewRecord();
  return (
    <RecordCard
      record={record}
      onOpen={() => navigation.navigate('RecordDetails', { recordId: record.id })}
      onRepeat={() => openNewRecord({ kind: 'repeat', recordId: record.id })}
    />
  );
});

export function RecordListScreen(): ReactElement {
  const navigation = useRootNavigation();
  const recordState = useLoadedStore(useStores().applicationRecords);
  const openNewRecord = useOpenNewRecord();
  const [query, setQuery] = useState('');
  const matchingRecords = useRecordSearch(recordState.items, query);

  // A user whose records are unreadable is not asked to add a first one.
  const noRecordsState = isFullyLoaded(recordState) ? NO_RECORDS_STATE : undefined;

  function startNewRecord(): void {
    // The current query would probably hide the new record.
    setQuery('');
    void openNewRecord({ kind: 'new' });
  }

  return (
    <LoadBoundary states={[recordState]} subject="records">
      <ListScreen
        hasSearchField={recordState.items.length > 0}
        items={matchingRecords}
        getKey={(record) => record.id}
        renderItem={(record) => <RecordRow record={record} />}
        header={
          <RecordListHeader query={query} matchCount={matchingRecords.length} onChangeQuery={setQuery} />
        }
        emptyState={recordState.items.length === 0 ? noRecordsState : NO_MATCHES_STATE}
        footer={
          <ButtonRow>
            <ActionButton
              label="Export"
              icon="export-variant"
              variant="secondary"
              onPress={() => navigation.navigate('ExportRecords')}
              style={rowButtonStyle}
            />
            <ActionButton label="Add record" icon="plus" onPress={startNewRecord} style={rowButtonStyle} />
          </ButtonRow>
        }
      />
    </LoadBoundary>
  );
}
