import { screen } from '@testing-library/react-native';

import { findQuestion } from '@/src/data/questionBank';
import { renderApp } from '@/test/renderApp';
import { enterText, pressButton } from '@/test/userActions';

const question = findQuestion('pa1-04-001');

async function searchQuestions(options, query) {
  const { user } = await renderApp(options);
  await pressButton(user, 'Search questions');
  await enterText(user, 'Search by word', query);
}

describe('question search', () => {
  it('finds a question by its words in any order and case', async () => {
    await searchQuestions(
      { route: 'pa1', isPro: true },
      question.stem.toUpperCase().split(' ').reverse().join(' '),
    );

    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
  });

  it.each([
    ['a paid question for a free user', { route: 'pa1', isPro: false }],
    ['a question of another route', { route: 'rodent', isPro: true }],
  ])('does not find %s', async (_, options) => {
    await searchQuestions(options, question.stem);

    expect(screen.getByText('No questions match')).toBeOnTheScreen();
  });
});
