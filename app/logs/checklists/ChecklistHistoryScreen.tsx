import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { EmptyState } from '@/src/components/feedback/EmptyState';
import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { ListScreen } from '@/src/components/layout/ListScreen';
import { ChecklistRunCard } from '@/src/components/logs/ChecklistRunCard';
import { useStores } from '@/src/contexts/StoresContext';
import { useRunHistory } from '@/src/hooks/logs/useRunHistory';
import { isFullyLoaded } from '@/src/stores/storage/collectionSlice';

import type { ScreenProps } from '../../navigation/rootStack';

/** Opens from `ChecklistScreen`, which has loaded the runs. */
export function ChecklistHistoryScreen({ route }: ScreenProps<'ChecklistHistory'>): ReactElement {
  const collection = useStore(useStores().checklistRuns);
  const runs = useRunHistory(route.params.kind);
  return (
    <ListScreen
      items={runs}
      getKey={(run) => run.id}
      renderItem={(run) => <ChecklistRunCard run={run} />}
      header={<UnreadableDataWarning collection={collection} subject="saved checklists" />}
      emptyState={
        isFullyLoaded(collection) ? (
          <EmptyState
            icon="history"
            title="Add your first record"
            message="Go back, tick off the items, then tap Save."
          />
        ) : undefined
      }
    />
  );
}
