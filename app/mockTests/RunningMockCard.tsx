import type { ReactElement } from 'react';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import { Countdown } from '@/src/components/mockTest/Countdown';
import { useRunningMockTest } from '@/src/hooks/revision/useRunningMockTest';
import { BANK_TITLES } from '@/src/models/content/question';

import { useRootNavigation } from '../navigation/rootStack';

/** Offers to resume the running test. Renders nothing if no test is running. */
export function RunningMockCard(): ReactElement | null {
  const navigation = useRootNavigation();
  const mockTest = useRunningMockTest();
  if (!mockTest) {
    return null;
  }
  return (
    <StatusCard
      tone="warning"
      icon="timer-outline"
      title={`${BANK_TITLES[mockTest.bank]} mock test in progress`}
    >
      <Countdown mockTest={mockTest} />
      <ActionButton
        label="Resume"
        icon="play"
        onPress={() => navigation.navigate('MockTest', { mockTestId: mockTest.id })}
      />
    </StatusCard>
  );
}
