import type { CalculatorId } from '@/src/models/calculators';

export type CalculatorParamList = {
  CalculatorList: undefined;
  Calculator: { calculatorId: CalculatorId };
};
