import { calculatePercent, calculateProgress, type LatestAttempts } from './progress';
import { getWeakTopics, type WeakTopic } from './weakTopics';
import type { Bank, Question } from '../content/question';
import { type MockTest, selectFinishedMockTests } from '../mockTests/mockTest';

export const REQUIRED_SEEN_PERCENT = 80;
/** One pass is weak evidence: a candidate who knows 65% of a bank passes 31% of 40-question tests. */
export const REQUIRED_PASS_COUNT = 3;

export interface Readiness {
  seenPercent: number;
  weakTopics: WeakTopic[];
  /** The number of passes among the last `REQUIRED_PASS_COUNT` mock tests. */
  recentPassCount: number;
  hasRequiredCoverage: boolean;
  hasNoWeakTopic: boolean;
  hasPassedRecentMocks: boolean;
  isReady: boolean;
}

/** `bankQuestions` is the whole bank, including locked questions. */
export function calculateReadiness(
  bank: Bank,
  bankQuestions: readonly Question[],
  latestAttempts: LatestAttempts,
  mockTests: readonly MockTest[],
): Readiness {
  const { answeredCount, questionCount } = calculateProgress(bankQuestions, latestAttempts);
  const seenPercent = calculatePercent(answeredCount, questionCount);
  const weakTopics = getWeakTopics(bank, bankQuestions, latestAttempts);
  const recentMockTests = selectFinishedMockTests(mockTests, [bank]).slice(0, REQUIRED_PASS_COUNT);
  const recentPassCount = recentMockTests.filter((mockTest) => mockTest.passed).length;

  const criteria = {
    hasRequiredCoverage: seenPercent >= REQUIRED_SEEN_PERCENT,
    hasNoWeakTopic: weakTopics.length === 0,
    hasPassedRecentMocks: recentPassCount === REQUIRED_PASS_COUNT,
  };
  return {
    seenPercent,
    weakTopics,
    recentPassCount,
    ...criteria,
    isReady: Object.values(criteria).every(Boolean),
  };
}
