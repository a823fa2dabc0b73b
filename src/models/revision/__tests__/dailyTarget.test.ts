import { buildAttempt } from '@/dev/sampleData/attempts';
import { SAMPLE_NOW } from '@/dev/sampleData/user';
import { getTopicQuestions } from '@/src/data/questionBank';

import { calculateDailyTarget } from '../dailyTarget';

const questions = getTopicQuestions('pa1-01');
const studyState = { questions, attempts: [], testDate: '2027-06-18', now: new Date(SAMPLE_NOW) };

function answerFourQuestions(answeredAt) {
  return questions.slice(0, 4).map((question) => buildAttempt(question, true, answeredAt));
}

describe('calculateDailyTarget', () => {
  it('rounds 16 unseen questions in 3 days up to 6', () => {
    expect(calculateDailyTarget(studyState)).toEqual({ targetCount: 6, completedCount: 0 });
  });

  it('keeps the target fixed as questions are answered after local midnight', () => {
    const attempts = answerFourQuestions('2027-06-14T23:30:00.000Z');

    expect(calculateDailyTarget({ ...studyState, attempts })).toEqual({ targetCount: 6, completedCount: 4 });
  });

  it('excludes questions first seen before today', () => {
    const attempts = [...answerFourQuestions('2027-06-14T09:00:00.000Z'), ...answerFourQuestions(SAMPLE_NOW)];

    expect(calculateDailyTarget({ ...studyState, attempts })).toEqual({ targetCount: 4, completedCount: 0 });
  });

  it.each([undefined, '2027-06-15', '2027-06-14'])('is null on 15 June for testDate %s', (testDate) => {
    expect(calculateDailyTarget({ ...studyState, testDate })).toBeNull();
  });
});
