import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  applyPrefill,
  type CalculatorFormValues,
  EMPTY_CALCULATOR_VALUES,
} from '@/src/forms/calculators/calculatorFormValues';
import type { CalculatorId, CalculatorPrefill } from '@/src/models/calculators';

interface CalculatorInputState {
  inputsById: Partial<Record<CalculatorId, CalculatorFormValues>>;
  getInputs(calculatorId: CalculatorId): CalculatorFormValues;
  setInputs(calculatorId: CalculatorId, inputs: CalculatorFormValues): void;
  prefillInputs(calculatorId: CalculatorId, prefill: CalculatorPrefill): void;
}

export type CalculatorInputStore = StoreApi<CalculatorInputState>;

/** Holds each calculator's typed inputs in memory, until the app closes. */
export function createCalculatorInputStore(): CalculatorInputStore {
  return createStore<CalculatorInputState>((set, get) => ({
    inputsById: {},
    getInputs: (calculatorId) => get().inputsById[calculatorId] ?? EMPTY_CALCULATOR_VALUES,
    setInputs: (calculatorId, inputs) => set({ inputsById: { ...get().inputsById, [calculatorId]: inputs } }),
    prefillInputs: (calculatorId, prefill) => {
      const { getInputs, setInputs } = get();
      setInputs(calculatorId, applyPrefill(getInputs(calculatorId), prefill));
    },
  }));
}
