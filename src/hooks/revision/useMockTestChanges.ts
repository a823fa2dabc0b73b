import { startTransition, useOptimistic } from 'react';

import { useStores } from '@/src/contexts/StoresContext';
import {
  applyMockTestChange,
  type MockTestChange,
  type RunningMockTest,
} from '@/src/models/mockTests/mockTest';

import { SAVE_FAILED_MESSAGE } from '../useAsyncAction';
import { useShowMessage } from '../useShowMessage';

interface MockTestChanges {
  mockTest: RunningMockTest;
  saveChange: (change: MockTestChange) => void;
}

/** Shows an answer or a flag at once, and reverts it with a message if its write fails. */
export function useMockTestChanges(storedMockTest: RunningMockTest): MockTestChanges {
  const { mockTests } = useStores();
  const showMessage = useShowMessage();
  const [mockTest, applyOptimisticChange] = useOptimistic(storedMockTest, applyMockTestChange);

  function saveChange(change: MockTestChange): void {
    startTransition(async () => {
      applyOptimisticChange(change);
      try {
        await mockTests.getState().saveChange(mockTest.id, change);
      } catch {
        showMessage(SAVE_FAILED_MESSAGE);
      }
    });
  }

  return { mockTest, saveChange };
}
