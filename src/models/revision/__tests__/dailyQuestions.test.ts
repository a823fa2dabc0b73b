import { buildAttempt } from '@/dev/sampleData/attempts';
import { SAMPLE_NOW } from '@/dev/sampleData/user';
import { getTopicQuestions } from '@/src/data/questionBank';

import { selectDailyQuestions } from '../dailyQuestions';

const now = new Date(SAMPLE_NOW);
const YESTERDAY = '2027-06-14T09:00:00.000Z';
const topicQuestions = getTopicQuestions('pa1-01');

describe('selectDailyQuestions', () => {
  const [extra, unseen, due, mistake] = topicQuestions;
  const studyState = {
    questions: [extra, unseen, due, mistake],
    attempts: [buildAttempt(extra, true), buildAttempt(due, true, YESTERDAY), buildAttempt(mistake, false)],
    now,
  };

  it.each([
    ['no test date', undefined, [mistake, due, unseen, extra]],
    ['a future test date', '2027-06-25', [mistake, unseen, due, extra]],
    ['a past test date', '2027-06-14', [mistake, due, unseen, extra]],
  ])('orders the set for %s', (_, testDate, expected) => {
    expect(selectDailyQuestions({ ...studyState, testDate }).map(({ question }) => question)).toEqual(
      expected,
    );
  });

  it('gives the reason for each question', () => {
    expect(selectDailyQuestions(studyState).map(({ reason }) => reason)).toEqual([
      'mistake',
      'due',
      'unseen',
      'extra',
    ]);
  });

  it('selects ten questions', () => {
    expect(selectDailyQuestions({ questions: topicQuestions, attempts: [], now })).toHaveLength(10);
  });

  it('takes unseen questions from the weakest topic first', () => {
    const weakQuestions = getTopicQuestions('pa1-02');
    const attempts = [
      buildAttempt(topicQuestions[0], true),
      buildAttempt(weakQuestions[0], true),
      buildAttempt(weakQuestions[1], false),
    ];

    const dailyQuestions = selectDailyQuestions({
      questions: [...topicQuestions, ...weakQuestions],
      attempts,
      now,
    });

    expect(dailyQuestions.map(({ question }) => question)).toEqual(weakQuestions.slice(1, 11));
  });

  it('takes unseen questions from a weak topic before an unstarted one', () => {
    const weakQuestions = getTopicQuestions('pa1-02');
    const attempts = [buildAttempt(weakQuestions[0], true), buildAttempt(weakQuestions[1], false)];

    const dailyQuestions = selectDailyQuestions({
      questions: [...topicQuestions, ...weakQuestions],
      attempts,
      now,
    });

    expect(dailyQuestions.map(({ question }) => question)).toEqual(weakQuestions.slice(1, 11));
  });
});
