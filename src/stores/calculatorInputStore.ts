import { createStore, type StoreApi } from 'zustand/vanilla';

export type CalculatorInputStore = StoreApi<object>;

export function createCalculatorInputStore(): CalculatorInputStore {
  return createStore(() => ({}));
}
