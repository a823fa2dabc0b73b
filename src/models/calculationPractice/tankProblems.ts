import { type GetRandom, getRandomInteger, getRandomItem, shuffleItems } from '@/src/utils/random';

import { calculateProductPerTank } from '../calculators';
import { getRandomDoseLHa, getRandomVolumeLHa, type Problem } from './problem';

/** Omits 10 L, at which the amount per litre equals the amount from taking a litre as 100 mL. */
const TANK_SIZES_L = [12, 15, 16, 18, 20];

function getTankWrongValues(productL: number, dosePerHa: number, fillL: number): Problem['wrongValues'] {
  return {
    litreAs100Ml: productL / 10,
    hectareAs1000M2: productL * 10,
    amountPerLitre: productL / fillL,
    amountPerHectare: dosePerHa,
    doseOmitted: productL / dosePerHa,
    fillDividedByDose: fillL / dosePerHa,
  };
}

export function createProductPerTankProblem(getRandom: GetRandom): Problem {
  const dosePerHa = getRandomDoseLHa(getRandom);
  const tankL = getRandomItem(TANK_SIZES_L, getRandom);
  const volumeLHa = getRandomVolumeLHa(getRandom);
  // Every area takes more than one tank.
  const areaHa = getRandomItem([0.15, 0.2, 0.25], getRandom);
  const {
    results: [answer],
    workingLines,
  } = calculateProductPerTank({ dosePerHa, doseUnit: 'L', tankL, volumeLHa });
  return {
    stem: `You have ${areaHa} ha to spray at ${volumeLHa} L/ha. The dose is ${dosePerHa} L/ha. Your knapsack holds ${tankL} L. How much product goes in one full tank?`,
    answer,
    workingLines,
    wrongValues: {
      ...getTankWrongValues(answer.value, dosePerHa, tankL),
      wholeJobInOneTank: dosePerHa * areaHa,
    },
  };
}

export function createTankMixProblem(getRandom: GetRandom): Problem {
  // Every dose is below every fill, so omitting the dose never gives the amount per litre.
  const [doseA, doseB] = shuffleItems([1.5, 2, 2.5, 3], getRandom);
  const fillL = getRandomInteger(4, 9, getRandom);
  const tankL = getRandomItem(TANK_SIZES_L, getRandom);
  const volumeLHa = getRandomVolumeLHa(getRandom);
  const [product, otherProduct] = shuffleItems(
    [
      { name: 'Product A', dosePerHa: doseA },
      { name: 'Product B', dosePerHa: doseB },
    ],
    getRandom,
  );
  const {
    results: [answer],
    workingLines,
  } = calculateProductPerTank({ dosePerHa: product.dosePerHa, doseUnit: 'L', tankL: fillL, volumeLHa });
  const otherProductL = (answer.value * otherProduct.dosePerHa) / product.dosePerHa;
  return {
    stem: `Your knapsack holds ${tankL} L, but you need only ${fillL} L to finish. You spray at ${volumeLHa} L/ha. The doses are ${doseA} L/ha of Product A and ${doseB} L/ha of Product B. How much ${product.name} goes in?`,
    answer,
    workingLines,
    wrongValues: {
      ...getTankWrongValues(answer.value, product.dosePerHa, fillL),
      dosedAsFullTank: (answer.value * tankL) / fillL,
      wrongProduct: otherProductL,
      productsSummed: answer.value + otherProductL,
    },
  };
}
