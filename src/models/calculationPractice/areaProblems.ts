import { type GetRandom, getRandomItem } from '@/src/utils/random';

import { convertToBaseUnit } from '../amounts';
import { calculateProductForArea, calculateWaterForArea, type Calculation } from '../calculators';
import { getRandomDoseLHa, getRandomVolumeLHa, type Problem } from './problem';
import type { AreaInputs } from '../calculators/areaAmounts';

const TRIANGLE_PROBABILITY = 1 / 3;

/** Puts the description of a plot before `question`. Every mistake is an error in the area of that plot. */
function createPlotProblem(
  question: string,
  calculateAmount: (area: AreaInputs) => Calculation,
  getRandom: GetRandom,
): Problem {
  const lengthM = getRandomItem([30, 35, 36, 45, 48, 60], getRandom);
  const widthM = getRandomItem([10, 16, 18, 20, 25], getRandom);
  const isTriangle = getRandom() < TRIANGLE_PROBABILITY;
  const areaM2 = (lengthM * widthM) / (isTriangle ? 2 : 1);
  const description = isTriangle
    ? `A triangular plot has a base of ${lengthM} m and a height of ${widthM} m.`
    : `A plot is ${lengthM} m long and ${widthM} m wide.`;
  const {
    results: [answer],
    workingLines,
  } = calculateAmount({ areaHa: convertToBaseUnit(areaM2, 'm²'), areaUnit: 'm²' });
  const amountPerM2 = answer.value / areaM2;
  return {
    stem: `${description} ${question}`,
    answer,
    workingLines: [
      `The plot is ${lengthM} m × ${widthM} m${isTriangle ? ' ÷ 2' : ''} = ${areaM2} m².`,
      ...workingLines,
    ],
    wrongValues: {
      hectareAs100M2: answer.value * 100,
      hectareAs1000M2: answer.value * 10,
      hectareAs100000M2: answer.value / 10,
      areaOmitted: amountPerM2 * 10_000,
      sidesAdded: amountPerM2 * (lengthM + widthM),
      perimeterAsArea: amountPerM2 * (lengthM + widthM) * 2,
      wrongShapeFormula: isTriangle ? answer.value * 2 : answer.value / 2,
    },
  };
}

export function createWaterForAreaProblem(getRandom: GetRandom): Problem {
  const volumeLHa = getRandomVolumeLHa(getRandom);
  return createPlotProblem(
    `You spray at ${volumeLHa} L/ha. How much water do you need?`,
    (area) => calculateWaterForArea({ volumeLHa, ...area }),
    getRandom,
  );
}

export function createProductForAreaProblem(getRandom: GetRandom): Problem {
  const dosePerHa = getRandomDoseLHa(getRandom);
  return createPlotProblem(
    `The dose is ${dosePerHa} L/ha. How much product do you need?`,
    (area) => calculateProductForArea({ dosePerHa, doseUnit: 'L', ...area }),
    getRandom,
  );
}
