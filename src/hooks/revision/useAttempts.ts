import { useDeferredValue, useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';
import type { Attempt } from '@/src/models/revision/attempt';
import { indexLatestAttempts, type LatestAttempts } from '@/src/models/revision/progress';

/** The value is deferred, so that screens under the practice screen recompute without delaying a tap. */
export function useAttempts(): readonly Attempt[] {
  return useDeferredValue(useStore(useStores().attempts, (state) => state.items));
}

export function useLatestAttempts(): LatestAttempts {
  const attempts = useAttempts();
  return useMemo(() => indexLatestAttempts(attempts), [attempts]);
}
