import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { useStores } from '@/src/contexts/StoresContext';
import type { CalculatorFormValues } from '@/src/forms/calculators/calculatorFormValues';
import { CALCULATOR_SCHEMAS, type CalculatorOutput } from '@/src/forms/calculators/calculatorSchemas';
import type { CalculatorId } from '@/src/models/calculators';

interface CalculatorForm {
  form: UseFormReturn<Partial<CalculatorFormValues>, unknown, CalculatorOutput>;
  /** `null` until a valid submission, and again after any edit. */
  output: CalculatorOutput | null;
  /** The number of valid submissions. */
  outputCount: number;
  submitInputs: () => Promise<unknown>;
}

/** Starts from the calculator's stored inputs, and stores every edit. */
export function useCalculatorForm(calculatorId: CalculatorId): CalculatorForm {
  const { getInputs, updateInputs } = useStores().calculatorInputs.getState();
  const [output, setOutput] = useState<CalculatorOutput | null>(null);
  const [outputCount, setOutputCount] = useState(0);
  const form: CalculatorForm['form'] = useForm({
    resolver: zodResolver(CALCULATOR_SCHEMAS[calculatorId]),
    defaultValues: getInputs(calculatorId),
  });
  const { subscribe, trigger, handleSubmit } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values, errors = {} }) => {
          updateInputs(calculatorId, values);
          setOutput(null);
          // react-hook-form revalidates only the edited field, but a dose's error also depends on the volume.
          if (Object.keys(errors).length > 0) {
            void trigger();
          }
        },
      }),
    [subscribe, trigger, updateInputs, calculatorId],
  );

  const submitInputs = handleSubmit((newOutput) => {
    setOutput(newOutput);
    setOutputCount((count) => count + 1);
  });
  return { form, output, outputCount, submitInputs };
}
