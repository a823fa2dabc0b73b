import { useEffect } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { LoadableState } from '@/src/stores/storage/loadableState';

/** Starts loading `store` on mount and returns its current state. */
export function useLoadedStore<State extends LoadableState>(store: StoreApi<State>): State {
  useEffect(() => {
    void store.getState().loadState();
  }, [store]);
  return useStore(store);
}
