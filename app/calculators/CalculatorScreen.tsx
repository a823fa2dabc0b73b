import { type ReactElement, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import { View } from 'react-native';
import { type KeyboardAwareScrollViewRef, KeyboardController } from 'react-native-keyboard-controller';

import { CalculatorFields } from '@/src/components/calculators/CalculatorFields';
import { ActionButton } from '@/src/components/controls/ActionButton';
import { ErrorSummary } from '@/src/components/form/ErrorSummary';
import { FormScreen } from '@/src/components/layout/FormScreen';
import { CALCULATOR_FIELD_LABELS } from '@/src/forms/calculators/calculatorFields';
import { spacing } from '@/src/themes/spacing';

import { CalculatorResults } from './CalculatorResults';
import { useCalculatorForm } from './useCalculatorForm';
import type { ScreenProps } from '../navigation/rootStack';

export function CalculatorScreen({ route }: ScreenProps<'Calculator'>): ReactElement {
  const { calculatorId } = route.params;
  const { form, output, outputCount, submitInputs } = useCalculatorForm(calculatorId);
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  async function scrollToResults(resultsY: number): Promise<void> {
    // The scroll view sets its own offset while the keyboard closes, which would cancel an earlier scroll.
    await KeyboardController.dismiss();
    scrollRef.current?.scrollTo({ y: resultsY - spacing.lg });
  }

  return (
    <FormProvider {...form}>
      <FormScreen
        scrollRef={scrollRef}
        footer={
          <>
            <ErrorSummary fieldLabels={CALCULATOR_FIELD_LABELS} />
            <ActionButton label="Calculate" icon="equal" onPress={submitInputs} />
          </>
        }
      >
        <CalculatorFields calculatorId={calculatorId} />
        {output && (
          // The key remounts the results, so every press of Calculate scrolls to them and announces them.
          <View key={outputCount} onLayout={(event) => scrollToResults(event.nativeEvent.layout.y)}>
            <CalculatorResults calculatorId={calculatorId} output={output} />
          </View>
        )}
      </FormScreen>
    </FormProvider>
  );
}
