import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';

/** Also re-renders at expiry, when the timer in `useEntitlementRefresh` notifies the store's subscribers. */
export function useIsPro(): boolean {
  return useStore(useStores().entitlement, (state) => state.getIsPro());
}
