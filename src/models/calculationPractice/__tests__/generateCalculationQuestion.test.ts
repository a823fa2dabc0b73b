import fc from 'fast-check';

import { createSeededRandom } from '@/dev/sampleData/createSeededRandom';

import { CALCULATOR_IDS, type CalculatorId } from '../../calculators';
import { generateCalculationQuestion } from '../generateCalculationQuestion';

const SAMPLE_SIZE = 2000;

function getPlotAreaHa([lengthM, widthM]: number[], stem: string) {
  return (lengthM * widthM) / (stem.includes('triangular') ? 20_000 : 10_000);
}

/** Independent solutions from the numbers in the stem, in order of appearance. */
const STEM_SOLVERS: Record<CalculatorId, (numbers: number[], stem: string) => number> = {
  forwardSpeed: ([distanceM, ...timeParts]) =>
    (distanceM * 3.6) / timeParts.reduce((total, part) => total * 60 + part),
  nozzleOutput: ([collectedMl, timeSec]) => collectedMl / 1000 / (timeSec / 60),
  applicationVolume: ([output, speed, swath]) => (output * 600) / (speed * swath),
  waterForArea: (numbers, stem) => numbers[2] * getPlotAreaHa(numbers, stem),
  productForArea: (numbers, stem) => numbers[2] * getPlotAreaHa(numbers, stem),
  productPerTank: ([, volume, dose, tank]) => (dose * tank) / volume,
  tankMix: ([, fill, volume, doseA, doseB], stem) =>
    ((stem.includes('much Product A') ? doseA : doseB) * fill) / volume,
};

function parseBaseValue(amountText: string) {
  return parseFloat(amountText) / (amountText.endsWith(' mL') ? 1000 : 1);
}

/** Returns whether `option` is `baseValue` rounded to two decimals of the option's unit. */
function isRoundedValue(option: string, baseValue: number) {
  return Math.abs(parseFloat(option) - baseValue * (option.endsWith(' mL') ? 1000 : 1)) < 0.00501;
}

describe.each(CALCULATOR_IDS)('generateCalculationQuestion for %s', (calculatorId) => {
  const getRandom = createSeededRandom(8);
  const questions = Array.from({ length: SAMPLE_SIZE }, () =>
    generateCalculationQuestion(calculatorId, getRandom),
  );

  it('gives four ascending options that differ as displayed', () => {
    fc.assert(
      fc.property(fc.integer(), (seed) => {
        const values = generateCalculationQuestion(calculatorId, createSeededRandom(seed)).options.map(
          parseBaseValue,
        );

        expect(values).toHaveLength(4);
        values.forEach((value, index) => expect(value).toBeGreaterThan(values[index - 1] ?? 0));
      }),
      { seed: 8, numRuns: 1000 },
    );
  });

  it('marks as correct the option that the stem works out to', () => {
    const wrongQuestions = questions.filter(({ stem, options, correctIndex }) => {
      const numbers = (stem.match(/\d+(\.\d+)?/g) ?? []).map(Number);
      return !isRoundedValue(options[correctIndex], STEM_SOLVERS[calculatorId](numbers, stem));
    });

    expect(wrongQuestions).toEqual([]);
  });

  it('ends the explanation with the answer', () => {
    const wrongQuestions = questions.filter(
      ({ explanation, options, correctIndex }) =>
        !isRoundedValue(options[correctIndex], parseBaseValue(explanation.replace(/^.*[=≈] /s, ''))),
    );

    expect(wrongQuestions).toEqual([]);
  });

  it.each([0, 1, 2, 3])('puts the answer at index %i in about a quarter of questions', (index) => {
    const share = questions.filter((question) => question.correctIndex === index).length / SAMPLE_SIZE;

    expect(Math.abs(share - 0.25)).toBeLessThan(0.03);
  });
});
