import { type GetRandom, getRandomItem } from '@/src/utils/random';

import type { CalculationResult } from '../calculators/calculation';

export interface Problem {
  stem: string;
  answer: CalculationResult;
  workingLines: string[];
  /**
   * The value, in the unit of `answer`, that each named mistake gives. At least three distinct values must be
   * below the answer and three above it, so that it can take any position among ascending options.
   */
  wrongValues: Record<string, number>;
}

export function getRandomVolumeLHa(getRandom: GetRandom): number {
  return getRandomItem([150, 200, 250, 300, 400], getRandom);
}

/** Never 1 L/ha, at which omitting the dose gives the right answer. */
export function getRandomDoseLHa(getRandom: GetRandom): number {
  return getRandomItem([1.5, 2, 2.5, 3, 4, 5, 6], getRandom);
}
