import type { BaseUnit, RateUnit } from '../amounts';

export interface CalculationResult {
  label: string;
  /** Unrounded. `formatAmount` chooses the display unit and rounds. */
  value: number;
  unit: BaseUnit | RateUnit;
}

export interface WorkingStep {
  /** The step's number and what it finds, as in "3. Application volume". */
  caption: string;
  /** One operation, as in "720 ÷ 4 = 180 L/ha". */
  equation: string;
}

export interface Calculation {
  results: CalculationResult[];
  workingSteps: WorkingStep[];
  /** Each of `workingSteps` as one line of text. */
  workingLines: string[];
}
