import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';
import { type Holding, listHoldings } from '@/src/models/export/holdings';

/** Returns the holdings of the application records that are already loaded. */
export function useHoldings(): Holding[] {
  const records = useStore(useStores().applicationRecords, (state) => state.items);
  return useMemo(() => listHoldings(records), [records]);
}
