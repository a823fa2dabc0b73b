import { useRef } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useClockTick } from '@/src/hooks/useClockTick';
import { findRunningMockTest, isPastDeadline } from '@/src/models/mockTests/mockTest';

import { useRootNavigation } from '../navigation/rootStack';

const DEADLINE_CHECK_INTERVAL_MS = 1000;
/** Each failed write shows the snackbar, so retries are infrequent. */
const RETRY_INTERVAL_MS = 60_000;

/** Scores the running test once it is past its deadline, and shows the result. A failed write is retried. */
export function useMockTestExpiry(): void {
  const navigation = useRootNavigation();
  const { mockTests } = useStores();
  const isRunning = useStore(mockTests, (state) => findRunningMockTest(state.items) !== undefined);

  const nextRetryMsRef = useRef(0);
  const { runAction: expireMockTest } = useAsyncAction(async (mockTestId: string) => {
    await mockTests.getState().finishMockTest(mockTestId);
    navigation.navigate('MockTest', { mockTestId }, { pop: true });
  }, 'Time is up, but your mock result could not be saved. Free some space on your phone.');

  useClockTick(
    (now) => {
      const mockTest = findRunningMockTest(mockTests.getState().items);
      if (mockTest && isPastDeadline(mockTest, now) && now.getTime() >= nextRetryMsRef.current) {
        nextRetryMsRef.current = now.getTime() + RETRY_INTERVAL_MS;
        void expireMockTest(mockTest.id);
      }
    },
    isRunning ? DEADLINE_CHECK_INTERVAL_MS : null,
  );
}
