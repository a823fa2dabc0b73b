import { buildAttempt } from '@/dev/sampleData/attempts';
import { getTopicQuestions } from '@/src/data/questionBank';

import { calculateProgress, indexLatestAttempts } from '../progress';

const questions = getTopicQuestions('pa1-01');

function getProgress(attempts) {
  return calculateProgress(questions, indexLatestAttempts(attempts));
}

describe('calculateProgress', () => {
  it('is 0% with no attempts', () => {
    expect(getProgress([])).toEqual({
      questionCount: 16,
      answeredCount: 0,
      correctCount: 0,
      correctPercent: 0,
    });
  });

  it('counts a question once, by the attempt with the latest answeredAt', () => {
    const attempts = [
      buildAttempt(questions[0], true, '2027-06-02T09:00:00.000Z'),
      buildAttempt(questions[0], false, '2027-06-01T09:00:00.000Z'),
    ];

    expect(getProgress(attempts)).toMatchObject({ answeredCount: 1, correctPercent: 100 });
  });

  it('rounds the percentage down', () => {
    const attempts = [true, true, false].map((isCorrect, index) => buildAttempt(questions[index], isCorrect));

    expect(getProgress(attempts).correctPercent).toBe(66);
  });

  it('ignores an attempt at an unknown question', () => {
    expect(
      getProgress([{ ...buildAttempt(questions[0], true), questionId: 'pa1-01-999' }]).answeredCount,
    ).toBe(0);
  });
});
