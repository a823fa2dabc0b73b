import { groupItems } from '@/src/utils/groupItems';

import type { Attempt } from './attempt';
import { getDaysLeft, type StudyState } from './dailyTarget';
import { getDueDate } from './dueDate';
import { calculateProgress, indexLatestAttempts, type LatestAttempts } from './progress';
import { selectMissedQuestions } from './questionOrder';
import { BANKS, type Question } from '../content/question';
import { getPassPercent } from '../mockTests/mockFormat';

const DAILY_SET_SIZE = 10;
/** The highest pass mark, so that a topic with no answers ranks after every weak topic. */
const UNSTARTED_TOPIC_PERCENT = Math.max(...BANKS.map(getPassPercent));

/** `'extra'` questions are not due yet, and only fill a set that would be short. */
export type DailyReason = 'mistake' | 'due' | 'unseen' | 'extra';

export interface DailyQuestion {
  question: Question;
  reason: DailyReason;
}

const DEFAULT_PRIORITY: DailyReason[] = ['mistake', 'due', 'unseen', 'extra'];
const PRIORITY_BEFORE_TEST: DailyReason[] = ['mistake', 'unseen', 'due', 'extra'];

function getTopicPercent(topicQuestions: readonly Question[], latestAttempts: LatestAttempts): number {
  const { answeredCount, correctPercent } = calculateProgress(topicQuestions, latestAttempts);
  return answeredCount === 0 ? UNSTARTED_TOPIC_PERCENT : correctPercent;
}

/** Returns the unanswered questions, from the topic with the lowest percentage correct to the highest. */
function selectUnseenQuestions(questions: readonly Question[], latestAttempts: LatestAttempts): Question[] {
  return [...groupItems(questions, (question) => question.topicId).values()]
    .map((topicQuestions) => ({ topicQuestions, percent: getTopicPercent(topicQuestions, latestAttempts) }))
    .sort((first, second) => first.percent - second.percent)
    .flatMap(({ topicQuestions }) => topicQuestions.filter(({ id }) => !latestAttempts.has(id)));
}

/** Splits the correctly answered questions by whether they are due at `now`, earliest due date first. */
function partitionQuestionsByDueDate(
  questions: readonly Question[],
  attempts: readonly Attempt[],
  now: Date,
): Record<'due' | 'extra', Question[]> {
  const attemptsByQuestionId = groupItems(attempts, (attempt) => attempt.questionId);
  const schedule = questions
    .flatMap((question) => {
      const dueDate = getDueDate(attemptsByQuestionId.get(question.id) ?? []);
      return dueDate ? [{ question, dueInMs: dueDate.getTime() - now.getTime() }] : [];
    })
    .sort((first, second) => first.dueInMs - second.dueInMs);
  return {
    due: schedule.filter(({ dueInMs }) => dueInMs <= 0).map(({ question }) => question),
    extra: schedule.filter(({ dueInMs }) => dueInMs > 0).map(({ question }) => question),
  };
}

/** Returns the next set: mistakes, then due, then unseen questions. Before a test, unseen precede due. */
export function selectDailyQuestions({ questions, attempts, testDate, now }: StudyState): DailyQuestion[] {
  const latestAttempts = indexLatestAttempts(attempts);
  const candidates: Record<DailyReason, Question[]> = {
    mistake: selectMissedQuestions(questions, latestAttempts),
    unseen: selectUnseenQuestions(questions, latestAttempts),
    ...partitionQuestionsByDueDate(questions, attempts, now),
  };
  const priority = getDaysLeft(testDate, now) === null ? DEFAULT_PRIORITY : PRIORITY_BEFORE_TEST;
  return priority
    .flatMap((reason) => candidates[reason].map((question) => ({ question, reason })))
    .slice(0, DAILY_SET_SIZE);
}
