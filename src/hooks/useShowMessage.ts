import { useStore } from 'zustand';

import { useStores } from '@/src/contexts/StoresContext';

/** Returns a function that shows `message` in the snackbar. */
export function useShowMessage(): (message: string) => void {
  return useStore(useStores().messages, (state) => state.showMessage);
}
