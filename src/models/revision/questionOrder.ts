import { compareStrings } from '@/src/utils/compareStrings';

import type { LatestAttempts } from './progress';
import type { Question } from '../content/question';

/** Returns unanswered questions first, then the rest from least to most recently answered. */
export function sortPracticeQuestions(
  questions: readonly Question[],
  latestAttempts: LatestAttempts,
): Question[] {
  const getAnsweredAt = ({ id }: Question): string => latestAttempts.get(id)?.answeredAt ?? '';
  return [...questions].sort((first, second) => compareStrings(getAnsweredAt(first), getAnsweredAt(second)));
}

/** Returns the questions whose latest attempt is incorrect, oldest mistake first. */
export function selectMissedQuestions(
  questions: readonly Question[],
  latestAttempts: LatestAttempts,
): Question[] {
  const missedQuestions = questions.filter(({ id }) => latestAttempts.get(id)?.correct === false);
  return sortPracticeQuestions(missedQuestions, latestAttempts);
}
