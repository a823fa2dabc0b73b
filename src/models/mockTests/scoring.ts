import { min } from 'date-fns/min';

import { groupItems } from '@/src/utils/groupItems';

import { MOCK_FORMATS } from './mockFormat';
import {
  type FinishedMockTest,
  getDeadline,
  isPastDeadline,
  type MockTest,
  type RunningMockTest,
} from './mockTest';
import type { Question } from '../content/question';
import { type Attempt, createAttempt } from '../revision/attempt';
import { calculatePercent } from '../revision/progress';

type FindQuestion = (questionId: string) => Question | undefined;

export interface ScoredAnswer {
  questionNumber: number;
  /** `undefined` if the question has been withdrawn. */
  question: Question | undefined;
  chosenIndex: number | null;
  isCorrect: boolean;
  isFlagged: boolean;
}

export interface TopicScore {
  topicId: string;
  correctCount: number;
  questionCount: number;
  correctPercent: number;
}

export function scoreAnswers(mockTest: MockTest, findQuestion: FindQuestion): ScoredAnswer[] {
  return mockTest.questionIds.map((questionId, index) => {
    const question = findQuestion(questionId);
    const chosenIndex = mockTest.answers[index];
    const isCorrect = chosenIndex === question?.correctIndex;
    return {
      questionNumber: index + 1,
      question,
      chosenIndex,
      isCorrect,
      isFlagged: mockTest.flagged[index],
    };
  });
}

/** Finishes `mockTest` at `now`. An unanswered question scores as incorrect and produces no attempt. */
export function scoreMockTest(
  mockTest: RunningMockTest,
  findQuestion: FindQuestion,
  now: Date,
): { finishedMockTest: FinishedMockTest; attempts: Attempt[] } {
  const { id: sessionId, bank } = mockTest;
  const answeredAt = min([now, getDeadline(mockTest)]).toISOString();
  const attempts = scoreAnswers(mockTest, findQuestion).flatMap(({ question, chosenIndex }) =>
    question && chosenIndex !== null
      ? [createAttempt({ sessionId, question, bank, chosenIndex, mode: 'mock', answeredAt })]
      : [],
  );
  const score = attempts.filter((attempt) => attempt.correct).length;
  const finishedMockTest: FinishedMockTest = {
    ...mockTest,
    state: isPastDeadline(mockTest, now) ? 'expired' : 'submitted',
    score,
    passed: score >= MOCK_FORMATS[bank].passScore,
    updatedAt: now.toISOString(),
  };
  return { finishedMockTest, attempts };
}

/** Returns the score in each topic, weakest first. Withdrawn questions are omitted. */
export function calculateTopicScores(scoredAnswers: readonly ScoredAnswer[]): TopicScore[] {
  const marks = scoredAnswers.flatMap(({ question, isCorrect }) =>
    question ? [{ topicId: question.topicId, isCorrect }] : [],
  );
  return [...groupItems(marks, (mark) => mark.topicId)]
    .map(([topicId, topicMarks]) => {
      const correctCount = topicMarks.filter((mark) => mark.isCorrect).length;
      const questionCount = topicMarks.length;
      return {
        topicId,
        correctCount,
        questionCount,
        correctPercent: calculatePercent(correctCount, questionCount),
      };
    })
    .sort((first, second) => first.correctPercent - second.correctPercent);
}
