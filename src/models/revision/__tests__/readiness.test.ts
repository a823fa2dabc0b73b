import { buildAttempt, buildTopicAttempts } from '@/dev/sampleData/attempts';
import { buildFinishedMockTest } from '@/dev/sampleData/mockTests';
import { getBankQuestions } from '@/src/data/questionBank';

import { indexLatestAttempts } from '../progress';
import { calculateReadiness } from '../readiness';

const questions = getBankQuestions('pa1');

/** With no options, every criterion is met exactly. `mockScores` is oldest first. */
function getReadiness({
  seenCount = 320,
  laterAttempts = [],
  mockScores = [28, 28, 28],
  mockBank = 'pa1',
} = {}) {
  const attempts = [
    ...questions.slice(0, seenCount).map((question) => buildAttempt(question, true)),
    ...laterAttempts,
  ];
  const mockTests = mockScores.map((correctCount, index) =>
    buildFinishedMockTest({ bank: mockBank, correctCount, startedAt: `2027-06-0${index + 1}T09:00:00.000Z` }),
  );
  return calculateReadiness('pa1', questions, indexLatestAttempts(attempts), mockTests);
}

describe('calculateReadiness', () => {
  it('is ready when all three criteria are met', () => {
    expect(getReadiness().isReady).toBe(true);
  });

  it('ignores a failed test before the last three', () => {
    expect(getReadiness({ mockScores: [10, 28, 28, 28] }).isReady).toBe(true);
  });

  it.each([
    ['under 80% seen', { seenCount: 319 }, 'hasRequiredCoverage'],
    ['a weak topic', { laterAttempts: buildTopicAttempts('pa1-01', 0, 8) }, 'hasNoWeakTopic'],
    ['only two passes', { mockScores: [40, 40] }, 'hasPassedRecentMocks'],
    ['a failed test among the last three', { mockScores: [40, 27, 40, 40] }, 'hasPassedRecentMocks'],
    ['passes in another bank', { mockBank: 'pa6a' }, 'hasPassedRecentMocks'],
  ])('is not ready with %s', (_, options, unmetCriterion) => {
    expect(getReadiness(options)).toMatchObject({ isReady: false, [unmetCriterion]: false });
  });
});
