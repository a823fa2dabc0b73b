import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { SearchField } from '@/src/components/controls/SearchField';
import { FreeLimitNotice } from '@/src/components/feedback/FreeLimitNotice';
import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { useStores } from '@/src/contexts/StoresContext';
import { useIsPro } from '@/src/hooks/useIsPro';
import { FREE_ENTRY_LIMITS } from '@/src/models/access';
import { formatCount } from '@/src/utils/formatCount';

import { DraftResumePrompt } from './DraftResumePrompt';
import { BackupReminder } from '../backup/BackupReminder';
import { useRootNavigation } from '../navigation/rootStack';

interface RecordListHeaderProps {
  query: string;
  matchCount: number;
  onChangeQuery: (query: string) => void;
}

/** The notices above the record list, then its search field and count. */
export function RecordListHeader({ query, matchCount, onChangeQuery }: RecordListHeaderProps): ReactElement {
  const navigation = useRootNavigation();
  const recordState = useStore(useStores().applicationRecords);
  const recordCount = recordState.items.length;
  const isPro = useIsPro();
  return (
    <>
      <UnreadableDataWarning collection={recordState} subject="records" />
      <DraftResumePrompt onResume={() => navigation.navigate('RecordEditor', { kind: 'draft' })} />
      <BackupReminder />
      {!isPro && <FreeLimitNotice entryCount={recordCount} limit={FREE_ENTRY_LIMITS.applicationRecords} />}
      {recordCount > 0 && <SearchField label="Search records" query={query} onChangeQuery={onChangeQuery} />}
      {matchCount > 0 && (isPro || query !== '') && (
        <SecondaryText>{formatCount(matchCount, 'record')}</SecondaryText>
      )}
    </>
  );
}
