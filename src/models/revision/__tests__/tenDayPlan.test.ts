import { addDays } from 'date-fns/addDays';
import { addSeconds } from 'date-fns/addSeconds';

import { buildAttempt } from '@/dev/sampleData/attempts';
import { createSeededRandom } from '@/dev/sampleData/createSeededRandom';
import { SAMPLE_NOW } from '@/dev/sampleData/user';
import { getBankQuestions } from '@/src/data/questionBank';

import { selectDailyQuestions } from '../dailyQuestions';
import { calculateDailyTarget } from '../dailyTarget';

function isTargetMet(studyState) {
  const { completedCount, targetCount } = calculateDailyTarget(studyState);
  return completedCount >= targetCount;
}

/** Returns the attempts of a user who answers 70% correctly and stops each day at the target. */
function simulateTenDays(seed) {
  const getRandom = createSeededRandom(seed);
  const studyState = { questions: getBankQuestions('pa1'), attempts: [], testDate: '2027-06-25' };
  for (let dayIndex = 0; dayIndex < 10; dayIndex += 1) {
    studyState.now = addDays(SAMPLE_NOW, dayIndex);
    while (!isTargetMet(studyState)) {
      for (const { question } of selectDailyQuestions(studyState)) {
        studyState.now = addSeconds(studyState.now, 30);
        studyState.attempts.push(buildAttempt(question, getRandom() < 0.7, studyState.now.toISOString()));
      }
    }
  }
  return studyState.attempts;
}

describe.each([1, 2, 3, 4, 5])('following Today for ten days with seed %d', (seed) => {
  const attempts = simulateTenDays(seed);

  it('covers all 400 PA1 questions', () => {
    expect(new Set(attempts.map(({ questionId }) => questionId)).size).toBe(400);
  });

  it('repeats every mistake made before the last set', () => {
    const questionIds = attempts.map(({ questionId }) => questionId);

    const unrepeatedMistakes = attempts
      .slice(0, -10)
      .filter(({ correct, questionId }, index) => !correct && questionIds.lastIndexOf(questionId) === index);

    expect(unrepeatedMistakes).toEqual([]);
  });
});
