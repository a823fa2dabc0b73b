import { type ReactElement, useLayoutEffect } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';
import { BANK_TITLES } from '@/src/models/content/question';

import { MockResult } from './MockResult';
import { MockRun } from './MockRun';
import type { ScreenProps } from '../navigation/rootStack';

/** One route serves the run and the result, so Back from a result cannot return to its finished run. */
export function MockTestScreen({ route, navigation }: ScreenProps<'MockTest'>): ReactElement {
  const { mockTestId } = route.params;
  const mockTest = useStore(useStores().mockTests, (state) =>
    state.items.find(({ id }) => id === mockTestId),
  );
  if (!mockTest) {
    throw new Error(`Unknown mockTestId "${mockTestId}".`);
  }
  const title = `${BANK_TITLES[mockTest.bank]} mock ${mockTest.state === 'running' ? 'test' : 'result'}`;
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return mockTest.state === 'running' ? (
    <MockRun storedMockTest={mockTest} />
  ) : (
    <MockResult key={mockTestId} mockTest={mockTest} />
  );
}
