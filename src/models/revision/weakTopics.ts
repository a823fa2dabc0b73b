import { groupItems } from '@/src/utils/groupItems';

import { calculateProgress, type LatestAttempts, type Progress } from './progress';
import type { Bank, Question } from '../content/question';
import { getPassPercent } from '../mockTests/mockFormat';

/** A topic with fewer answered questions is never reported as weak. */
export const MIN_ANSWERED_COUNT = 5;

export interface WeakTopic extends Progress {
  topicId: string;
}

/** Returns the topics of `bankQuestions` that are below the pass mark of `bank`, weakest first. */
export function getWeakTopics(
  bank: Bank,
  bankQuestions: readonly Question[],
  latestAttempts: LatestAttempts,
): WeakTopic[] {
  return [...groupItems(bankQuestions, (question) => question.topicId)]
    .map(([topicId, questions]) => ({ topicId, ...calculateProgress(questions, latestAttempts) }))
    .filter(
      (topic) => topic.answeredCount >= MIN_ANSWERED_COUNT && topic.correctPercent < getPassPercent(bank),
    )
    .sort((first, second) => first.correctPercent - second.correctPercent);
}
