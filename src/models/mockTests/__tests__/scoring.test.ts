import { addMinutes } from 'date-fns/addMinutes';

import { buildRunningMockTest } from '@/dev/sampleData/mockTests';
import { findQuestion } from '@/src/data/questionBank';

import { calculateTopicScores, scoreMockTest } from '../scoring';

function scoreAfterMinutes(mockTest, minutes) {
  return scoreMockTest(mockTest, findQuestion, addMinutes(mockTest.startedAt, minutes));
}

describe('scoreMockTest', () => {
  it.each([
    ['pa1', 27, false],
    ['pa1', 28, true],
    ['pa6a', 27, false],
    ['pa6a', 28, true],
    ['rodent', 23, false],
    ['rodent', 24, true],
  ])('scores %s with %d correct as passed: %s', (bank, correctCount, passed) => {
    const { finishedMockTest } = scoreAfterMinutes(buildRunningMockTest({ bank, correctCount }), 30);

    expect(finishedMockTest).toMatchObject({ state: 'submitted', score: correctCount, passed });
  });

  it('lets an expired test pass', () => {
    const { finishedMockTest } = scoreAfterMinutes(buildRunningMockTest({ correctCount: 28 }), 60);

    expect(finishedMockTest).toMatchObject({ state: 'expired', passed: true });
  });

  it('creates attempts for the answered questions only', () => {
    const mockTest = buildRunningMockTest({ correctCount: 1, incorrectCount: 1 });

    expect(scoreAfterMinutes(mockTest, 30).attempts).toMatchObject([
      { id: `${mockTest.id}:${mockTest.questionIds[0]}`, mode: 'mock', correct: true },
      { id: `${mockTest.id}:${mockTest.questionIds[1]}`, mode: 'mock', correct: false },
    ]);
  });

  it('dates the attempts of an expired test at its deadline', () => {
    const mockTest = buildRunningMockTest({ correctCount: 1, startedAt: '2027-06-15T09:00:00.000Z' });

    expect(scoreAfterMinutes(mockTest, 5000).attempts[0].answeredAt).toBe('2027-06-15T10:00:00.000Z');
  });
});

describe('calculateTopicScores', () => {
  it('lists the weakest topic first', () => {
    const scoredAnswers = [
      { question: { topicId: 'pa1-01' }, isCorrect: true },
      { question: { topicId: 'pa1-02' }, isCorrect: true },
      { question: { topicId: 'pa1-02' }, isCorrect: false },
    ];

    expect(calculateTopicScores(scoredAnswers)).toEqual([
      { topicId: 'pa1-02', correctCount: 1, questionCount: 2, correctPercent: 50 },
      { topicId: 'pa1-01', correctCount: 1, questionCount: 1, correctPercent: 100 },
    ]);
  });

  it('omits withdrawn questions', () => {
    expect(calculateTopicScores([{ question: undefined, isCorrect: false }])).toEqual([]);
  });
});
