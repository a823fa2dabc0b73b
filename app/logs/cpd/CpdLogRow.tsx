import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { useStores } from '@/src/contexts/StoresContext';
import { useLoadedStore } from '@/src/hooks/useLoadedStore';
import type { CpdEntry } from '@/src/models/logs/cpdEntry';
import type { CollectionState } from '@/src/stores/storage/collectionSlice';

import { useRootNavigation } from '../../navigation/rootStack';
import { useFeatureGate } from '../../navigation/useFeatureGate';

function mayHaveEntries({ status, items, unreadablePageCount }: CollectionState<CpdEntry>): boolean {
  return items.length > 0 || unreadablePageCount > 0 || status === 'failed';
}

/** Opens the CPD log, or the Paywall for a free user who has no entries to read. */
export function CpdLogRow(): ReactElement {
  const navigation = useRootNavigation();
  const { cpdEntries } = useStores();
  const collection = useLoadedStore(cpdEntries);
  const gate = useFeatureGate('cpdLog');

  function isLogLocked(state: CollectionState<CpdEntry>): boolean {
    return gate.isLocked && !mayHaveEntries(state);
  }

  async function openLog(): Promise<void> {
    await collection.loadState();
    navigation.navigate(isLogLocked(cpdEntries.getState()) ? 'Paywall' : 'CpdLog');
  }

  return (
    <ListRow
      title="CPD log"
      description="Your points for each year"
      icon="certificate-outline"
      isLocked={isLogLocked(collection)}
      onPress={openLog}
    />
  );
}
