import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';
import { indexLatestAttempts, type LatestAttempts } from '@/src/models/revision/progress';

export function useLatestAttempts(): LatestAttempts {
  const attempts = useStore(useStores().attempts, (state) => state.items);
  return useMemo(() => indexLatestAttempts(attempts), [attempts]);
}
