import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SearchField } from '@/src/components/controls/SearchField';
import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { useStores } from '@/src/contexts/StoresContext';
import { useIsPro } from '@/src/hooks/useIsPro';
import { FREE_ENTRY_LIMITS } from '@/src/models/access';
import { formatCount } from '@/src/utils/formatCount';

import { BackupReminder } from '../backup/BackupReminder';
import { DraftOffer } from './DraftOffer';
import { useRootNavigation } from '../navigation/rootStack';

const FREE_RECORD_LIMIT = FREE_ENTRY_LIMITS.applicationRecords;

interface RecordListHeaderProps {
  query: string;
  matchCount: number;
  onChangeQuery: (query: string) => void;
}

function describeRecordCount(recordCount: number, isPro: boolean): string {
  if (isPro) {
    return formatCount(recordCount, 'record');
  }
  return recordCount <= FREE_RECORD_LIMIT
    ? `${recordCount} of ${FREE_RECORD_LIMIT} free records used`
    : `${recordCount} records. You can read and edit them all. Adding more needs the full version.`;
}

/** The notices above the record list, then its search field and count. */
export function RecordListHeader({ query, matchCount, onChangeQuery }: RecordListHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  const recordState = useStore(useStores().applicationRecords);
  const recordCount = recordState.items.length;
  const isPro = useIsPro();
  const isSearching = query.trim() !== '';
  return (
    <>
      <UnreadableDataWarning collection={recordState} subject="records" />
      <DraftOffer onResume={() => navigation.navigate('RecordEditor', { kind: 'draft' })} />
      <BackupReminder />
      {recordCount > 0 && (
        <>
          <SearchField label="Search records" query={query} onChangeQuery={onChangeQuery} />
          <SecondaryText>
            {isSearching
              ? `${formatCount(matchCount, 'record')} found`
              : describeRecordCount(recordCount, isPro)}
          </SecondaryText>
        </>
      )}
    </>
  );
}
