import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';
import { findRunningMockTest, type RunningMockTest } from '@/src/models/mockTests/mockTest';

export function useRunningMockTest(): RunningMockTest | undefined {
  return useStore(useStores().mockTests, (state) => findRunningMockTest(state.items));
}
