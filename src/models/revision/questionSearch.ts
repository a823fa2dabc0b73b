import { createSearchMatcher, normaliseSearchText } from '@/src/utils/textSearch';

import type { Question } from '../content/question';

/** Indexes `questions` by stem, correct option and explanation. A blank query matches nothing. */
export function createQuestionSearch(questions: readonly Question[]): (query: string) => Question[] {
  const searchTexts = questions.map(({ stem, options, correctIndex, explanation }) =>
    normaliseSearchText(`${stem} ${options[correctIndex]} ${explanation}`),
  );
  return (query) => {
    const matchesQuery = createSearchMatcher(query);
    return query.trim() ? questions.filter((_, index) => matchesQuery(searchTexts[index])) : [];
  };
}
