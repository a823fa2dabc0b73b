import { useStores } from '@/src/contexts/StoresContext';
import { toPrefillValues } from '@/src/forms/calculators/calculatorFormValues';
import type { CalculatorId, CalculatorPrefill } from '@/src/models/calculators';

import { useRootNavigation } from '../navigation/rootStack';
import { useFeatureGate } from '../navigation/useFeatureGate';

/** Returns a function that opens a calculator with `prefill` in its inputs, or the Paywall for a free user. */
export function useOpenCalculator(): (calculatorId: CalculatorId, prefill?: CalculatorPrefill) => void {
  const navigation = useRootNavigation();
  const { calculatorInputs } = useStores();
  const { openScreenIfUnlocked } = useFeatureGate('calculators');

  return (calculatorId, prefill = {}) =>
    openScreenIfUnlocked(() => {
      calculatorInputs.getState().updateInputs(calculatorId, toPrefillValues(prefill));
      navigation.navigate('Calculator', { calculatorId });
    });
}
