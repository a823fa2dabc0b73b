export type CalculatorParamList = { CalculatorList: undefined };
