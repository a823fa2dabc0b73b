export { formatAmount } from '../amounts';
export { calculateProductForArea, calculateWaterForArea } from './areaAmounts';
export type { Calculation } from './calculation';
export { CALCULATOR_IDS, CALCULATOR_TITLES, type CalculatorId } from './calculatorIds';
export { calculateApplicationVolume, calculateForwardSpeed, calculateNozzleOutput } from './calibrationRates';
export type { CalculatorPrefill } from './prefill';
export { calculateProductForDilution, calculateProductPerTank } from './tankAmounts';
export { calculateTankMix } from './tankMix';
