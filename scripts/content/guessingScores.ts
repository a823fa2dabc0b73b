import { type MultipleChoiceQuestion, OPTION_LETTERS } from '@/src/models/content/question';

const ABSOLUTE_WORDS = /\b(only|always|never|any|all|every|none|nothing|no|must not|whatever|regardless)\b/i;

/** Returns the options among which a guesser chooses at random. */
type GuessingStrategy = (options: readonly string[]) => readonly string[];

/** `rank` 0 selects the longest options. */
function createLengthStrategy(rank: number): GuessingStrategy {
  return (options) => {
    const lengths = options.map((option) => option.length).sort((first, second) => second - first);
    return options.filter((option) => option.length === lengths[rank]);
  };
}

function avoidAbsoluteWords(options: readonly string[]): readonly string[] {
  const remainingOptions = options.filter((option) => !ABSOLUTE_WORDS.test(option));
  return remainingOptions.length > 0 ? remainingOptions : options;
}

const STRATEGIES: [name: string, strategy: GuessingStrategy][] = [
  ...OPTION_LETTERS.map((letter, index): [string, GuessingStrategy] => [
    `always ${letter}`,
    (options) => [options[index]],
  ]),
  ['longest', createLengthStrategy(0)],
  ['second longest', createLengthStrategy(1)],
  ['third longest', createLengthStrategy(2)],
  ['shortest', createLengthStrategy(3)],
  ['no absolute words', avoidAbsoluteWords],
];

/** Returns the expected percentage score of each strategy on `questions`. Tied options share the credit. */
export function calculateGuessingScores(
  questions: readonly MultipleChoiceQuestion[],
): Record<string, number> {
  const scores = STRATEGIES.map(([name, selectOptions]) => {
    const totalCredit = questions.reduce((sum, { options, correctIndex }) => {
      const candidates = selectOptions(options);
      return sum + (candidates.includes(options[correctIndex]) ? 1 / candidates.length : 0);
    }, 0);
    return [name, (totalCredit * 100) / questions.length];
  });
  return Object.fromEntries(scores);
}
