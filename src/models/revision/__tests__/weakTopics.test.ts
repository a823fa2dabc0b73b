import { buildTopicAttempts } from '@/dev/sampleData/attempts';
import { getBankQuestions } from '@/src/data/questionBank';

import { indexLatestAttempts } from '../progress';
import { getWeakTopics } from '../weakTopics';

function getWeakTopicIds(bank, attempts) {
  return getWeakTopics(bank, getBankQuestions(bank), indexLatestAttempts(attempts)).map(
    ({ topicId }) => topicId,
  );
}

describe('getWeakTopics', () => {
  it.each([
    ['pa1', 0, 4, false],
    ['pa1', 3, 2, true],
    ['pa1', 7, 3, false],
    ['rodent', 7, 3, true],
    ['rodent', 8, 2, false],
  ])(
    'in %s, a topic with %d correct and %d incorrect is weak: %s',
    (bank, correctCount, incorrectCount, expected) => {
      const attempts = buildTopicAttempts(`${bank}-01`, correctCount, incorrectCount);

      expect(getWeakTopicIds(bank, attempts).includes(`${bank}-01`)).toBe(expected);
    },
  );

  it('lists the weakest topic first', () => {
    const attempts = [...buildTopicAttempts('pa1-01', 3, 2), ...buildTopicAttempts('pa1-02', 1, 4)];

    expect(getWeakTopicIds('pa1', attempts)).toEqual(['pa1-02', 'pa1-01']);
  });
});
