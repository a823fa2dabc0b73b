import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  type CalculatorFormValues,
  EMPTY_CALCULATOR_VALUES,
} from '@/src/forms/calculators/calculatorFormValues';
import type { CalculatorId } from '@/src/models/calculators';

interface CalculatorInputState {
  inputsById: Partial<Record<CalculatorId, CalculatorFormValues>>;
  getInputs(calculatorId: CalculatorId): CalculatorFormValues;
  updateInputs(calculatorId: CalculatorId, changes: Partial<CalculatorFormValues>): void;
}

export type CalculatorInputStore = StoreApi<CalculatorInputState>;

/** Holds each calculator's typed inputs in memory, until the app closes. */
export function createCalculatorInputStore(): CalculatorInputStore {
  return createStore<CalculatorInputState>((set, get) => ({
    inputsById: {},
    getInputs: (calculatorId) => get().inputsById[calculatorId] ?? EMPTY_CALCULATOR_VALUES,
    updateInputs: (calculatorId, changes) =>
      set(({ inputsById, getInputs }) => ({
        inputsById: { ...inputsById, [calculatorId]: { ...getInputs(calculatorId), ...changes } },
      })),
  }));
}
