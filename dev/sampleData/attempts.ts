import { getTopic, getTopicQuestions } from '@/src/data/questionBank';
import { allQuestions } from '@/src/data/questions';
import type { Question } from '@/src/models/content/question';
import { type Attempt, createAttempt } from '@/src/models/revision/attempt';
import { getRandomItem } from '@/src/utils/random';
import { subMinutes } from 'date-fns/subMinutes';

import { createSeededRandom } from './createSeededRandom';
import { SAMPLE_NOW } from './user';

const MINUTES_BETWEEN_ATTEMPTS = 20;
const CORRECT_PROBABILITY = 0.75;

export function getOptionIndex(question: Question, isCorrect: boolean): number {
  return isCorrect ? question.correctIndex : (question.correctIndex + 1) % question.options.length;
}

export function buildAttempt(question: Question, isCorrect: boolean, answeredAt = SAMPLE_NOW): Attempt {
  return createAttempt({
    // As long as a UUID, so that sample pages have the size of real ones.
    sessionId: `sample-time-${answeredAt}`,
    question,
    bank: getTopic(question.topicId).bank,
    chosenIndex: getOptionIndex(question, isCorrect),
    mode: 'practice',
    answeredAt,
  });
}

/** Returns `count` attempts at random `questions`, in chronological order and ending before `SAMPLE_NOW`. */
export function buildAttempts(count: number, questions = allQuestions): Attempt[] {
  const getRandom = createSeededRandom(count);
  return Array.from({ length: count }, (_, index) =>
    buildAttempt(
      getRandomItem(questions, getRandom),
      getRandom() < CORRECT_PROBABILITY,
      subMinutes(SAMPLE_NOW, (count - index) * MINUTES_BETWEEN_ATTEMPTS).toISOString(),
    ),
  );
}

/** Answers the first questions of a topic: `correctCount` correctly, then `incorrectCount` incorrectly. */
export function buildTopicAttempts(topicId: string, correctCount: number, incorrectCount = 0): Attempt[] {
  return getTopicQuestions(topicId)
    .slice(0, correctCount + incorrectCount)
    .map((question, index) => buildAttempt(question, index < correctCount));
}
