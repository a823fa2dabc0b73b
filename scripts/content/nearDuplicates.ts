import type { Question } from '@/src/models/content/question';

/** Two questions are near-duplicates when their stems and their answers both reach this Jaccard index. */
const MIN_SIMILARITY = 0.6;

function getWordSet(text: string): Set<string> {
  return new Set(text.toLowerCase().match(/[a-z]+|\d+(\.\d+)?/g));
}

function calculateJaccardIndex(first: Set<string>, second: Set<string>): number {
  const sharedCount = [...first].filter((word) => second.has(word)).length;
  return sharedCount / (first.size + second.size - sharedCount);
}

export function findNearDuplicates(questions: readonly Question[]): [firstId: string, secondId: string][] {
  const entries = questions.map(({ id, stem, options, correctIndex }) => ({
    id,
    stemWords: getWordSet(stem),
    answerWords: getWordSet(options[correctIndex]),
  }));
  return entries.flatMap((first, index) =>
    entries
      .slice(index + 1)
      .filter((second) => calculateJaccardIndex(first.answerWords, second.answerWords) >= MIN_SIMILARITY)
      .filter((second) => calculateJaccardIndex(first.stemWords, second.stemWords) >= MIN_SIMILARITY)
      .map((second): [string, string] => [first.id, second.id]),
  );
}
