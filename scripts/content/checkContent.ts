/** Prints the figures of each bank, and exits with 1 if the bundled content breaks a rule. */
import { type Bank, BANKS } from '@/src/models/content/question';

import { bundledContent, selectQuestions } from './content';
import { findContentErrors } from './contentErrors';
import { calculateGuessingScores } from './guessingScores';

function getBankFigures(bank: Bank): Record<string, number> {
  const questions = selectQuestions(bundledContent, (topic) => topic.bank === bank);
  const scores = Object.entries(calculateGuessingScores(questions));
  return {
    questions: questions.length,
    checked: questions.filter((question) => question.isSourceChecked).length,
    ...Object.fromEntries(scores.map(([strategy, score]) => [strategy, Number(score.toFixed(1))])),
  };
}

console.table(Object.fromEntries(BANKS.map((bank) => [bank, getBankFigures(bank)])));

const errors = findContentErrors(bundledContent);
errors.forEach((error) => console.error(error));
console.log(`Content check: ${errors.length} errors.`);
process.exitCode = errors.length > 0 ? 1 : 0;
