import { createStore, type StoreApi } from 'zustand/vanilla';

interface DialogState {
  openDialogCount: number;
  /** Returns a function that unregisters the dialog. */
  registerDialog(): () => void;
}

export type DialogStore = StoreApi<DialogState>;

export function createDialogStore(): DialogStore {
  return createStore<DialogState>((set, get) => ({
    openDialogCount: 0,
    registerDialog() {
      set({ openDialogCount: get().openDialogCount + 1 });
      return () => set({ openDialogCount: get().openDialogCount - 1 });
    },
  }));
}
