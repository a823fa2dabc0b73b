import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { useStores } from '@/src/contexts/StoresContext';
import { useLatestAttempts } from '@/src/hooks/revision/useAttempts';
import { useRouteBanks } from '@/src/hooks/useStudyRoute';

import { ActivityRows } from './ActivityRows';
import { TodayCard } from './TodayCard';
import { TopicSection } from './TopicSection';
import { RunningMockCard } from '../mockTests/RunningMockCard';

function StorageWarnings(): ReactElement {
  const stores = useStores();
  const attempts = useStore(stores.attempts);
  const mockTests = useStore(stores.mockTests);
  return (
    <>
      <UnreadableDataWarning collection={attempts} subject="saved answers" />
      <UnreadableDataWarning collection={mockTests} subject="mock tests" />
    </>
  );
}

export function ReviseTab(): ReactElement {
  const banks = useRouteBanks();
  const latestAttempts = useLatestAttempts();
  return (
    <ScrollScreen>
      <StorageWarnings />
      <RunningMockCard />
      <TodayCard />
      <ActivityRows />
      {banks.map((bank) => (
        <TopicSection key={bank} bank={bank} latestAttempts={latestAttempts} />
      ))}
    </ScrollScreen>
  );
}
