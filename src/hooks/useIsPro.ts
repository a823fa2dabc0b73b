import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';

export function useIsPro(): boolean {
  return useStore(useStores().entitlement, (state) => state.getIsPro());
}
