import { findQuestion, getBankQuestions } from '@/src/data/questionBank';
import type { Bank } from '@/src/models/content/question';
import { drawQuestions } from '@/src/models/mockTests/drawQuestions';
import { MOCK_FORMATS } from '@/src/models/mockTests/mockFormat';
import { createMockTest, type FinishedMockTest, type RunningMockTest } from '@/src/models/mockTests/mockTest';
import { scoreMockTest } from '@/src/models/mockTests/scoring';
import { addMinutes } from 'date-fns/addMinutes';
import { subDays } from 'date-fns/subDays';

import { getOptionIndex } from './attempts';
import { createSeededRandom } from './createSeededRandom';
import { SAMPLE_NOW } from './user';

const SAMPLE_SCORES = [22, 26, 29, 27, 31, 33];

interface MockTestOptions {
  bank?: Bank;
  startedAt?: string;
  correctCount?: number;
  incorrectCount?: number;
}

/** Returns a test from the whole bank: the correct answers first, then the incorrect, then the unanswered. */
export function buildRunningMockTest({
  bank = 'pa1',
  startedAt = SAMPLE_NOW,
  correctCount = 0,
  incorrectCount = 0,
}: MockTestOptions = {}): RunningMockTest {
  const { questionCount, durationSec } = MOCK_FORMATS[bank];
  const questions = drawQuestions(getBankQuestions(bank), questionCount, createSeededRandom(correctCount));
  const questionIds = questions.map(({ id }) => id);
  return {
    ...createMockTest(
      { id: `mock-${bank}-${startedAt}`, bank, questionIds, durationSec },
      new Date(startedAt),
    ),
    answers: questions.map((question, index) =>
      index < correctCount + incorrectCount ? getOptionIndex(question, index < correctCount) : null,
    ),
  };
}

export function buildFinishedMockTest(options: MockTestOptions = {}): FinishedMockTest {
  const mockTest = buildRunningMockTest(options);
  return scoreMockTest(mockTest, findQuestion, addMinutes(mockTest.startedAt, 30)).finishedMockTest;
}

/** Returns `count` PA1 tests, one a day, ending the day before `SAMPLE_NOW`. */
export function buildFinishedMockTests(count: number): FinishedMockTest[] {
  return Array.from({ length: count }, (_, index) =>
    buildFinishedMockTest({
      startedAt: subDays(SAMPLE_NOW, count - index).toISOString(),
      correctCount: SAMPLE_SCORES[index % SAMPLE_SCORES.length],
      incorrectCount: 6,
    }),
  );
}
