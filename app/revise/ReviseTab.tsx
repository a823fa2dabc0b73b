import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { ScrollScreen } from '@/src/components/layout/ScrollScreen';
import { useStores } from '@/src/contexts/StoresContext';
import { useLatestAttempts } from '@/src/hooks/revision/useLatestAttempts';
import { useStudyRoute } from '@/src/hooks/useStudyRoute';
import { STUDY_ROUTE_DEFINITIONS } from '@/src/models/profile';

import { TopicSection } from './TopicSection';

export function ReviseTab(): ReactElement {
  const { banks } = STUDY_ROUTE_DEFINITIONS[useStudyRoute()];
  const attempts = useStore(useStores().attempts);
  const latestAttempts = useLatestAttempts();
  return (
    <ScrollScreen>
      <UnreadableDataWarning collection={attempts} subject="saved answers" />
      {banks.map((bank) => (
        <TopicSection key={bank} bank={bank} latestAttempts={latestAttempts} />
      ))}
    </ScrollScreen>
  );
}
