import { type GetRandom, getRandomInteger, shuffleItems } from '@/src/utils/random';

import { type CalculatorId, formatAmount } from '../calculators';
import { createProductForAreaProblem, createWaterForAreaProblem } from './areaProblems';
import {
  createApplicationVolumeProblem,
  createForwardSpeedProblem,
  createNozzleOutputProblem,
} from './calibrationProblems';
import type { Problem } from './problem';
import { createProductPerTankProblem, createTankMixProblem } from './tankProblems';
import { type MultipleChoiceQuestion, OPTION_LETTERS } from '../content/question';

const WRONG_OPTION_COUNT = OPTION_LETTERS.length - 1;

/** A wrong option closer than this to the answer could be reached by rounding a correct working. */
const MIN_RELATIVE_DIFFERENCE = 0.05;

const PROBLEM_FACTORIES: Record<CalculatorId, (getRandom: GetRandom) => Problem> = {
  forwardSpeed: createForwardSpeedProblem,
  nozzleOutput: createNozzleOutputProblem,
  applicationVolume: createApplicationVolumeProblem,
  waterForArea: createWaterForAreaProblem,
  productForArea: createProductForAreaProblem,
  productPerTank: createProductPerTankProblem,
  tankMix: createTankMixProblem,
};

/** Returns the wrong values that are `MIN_RELATIVE_DIFFERENCE` or more from `answer`, and distinct as displayed. */
function getDistinctWrongValues({ answer, wrongValues }: Problem): number[] {
  const values = Object.values(wrongValues).filter(
    (value) => Math.abs(value / answer.value - 1) >= MIN_RELATIVE_DIFFERENCE,
  );
  return [...new Map(values.map((value) => [formatAmount(value, answer.unit), value])).values()];
}

/** Returns a question with ascending options. `correctIndex` is drawn first, so it is uniformly distributed. */
export function generateCalculationQuestion(
  calculatorId: CalculatorId,
  getRandom: GetRandom,
): MultipleChoiceQuestion {
  const correctIndex = getRandomInteger(0, WRONG_OPTION_COUNT, getRandom);
  const problem = PROBLEM_FACTORIES[calculatorId](getRandom);
  const { stem, answer, workingLines } = problem;
  const wrongValues = shuffleItems(getDistinctWrongValues(problem), getRandom);
  const lowerValues = wrongValues.filter((value) => value < answer.value).slice(0, correctIndex);
  const higherValues = wrongValues
    .filter((value) => value > answer.value)
    .slice(0, WRONG_OPTION_COUNT - correctIndex);
  const options = [...lowerValues, answer.value, ...higherValues]
    .sort((first, second) => first - second)
    .map((value) => formatAmount(value, answer.unit));
  return { stem, options, correctIndex, explanation: workingLines.join('\n') };
}
