import { createStore, type StoreApi } from 'zustand/vanilla';

interface MessageState {
  /** The text of the snackbar, or `null` when it is hidden. */
  message: string | null;
  showMessage(message: string): void;
  dismissMessage(): void;
}

export type MessageStore = StoreApi<MessageState>;

export function createMessageStore(): MessageStore {
  return createStore<MessageState>((set) => ({
    message: null,
    showMessage: (message) => set({ message }),
    dismissMessage: () => set({ message: null }),
  }));
}
