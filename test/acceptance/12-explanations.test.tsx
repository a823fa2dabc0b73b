import { screen } from '@testing-library/react-native';

import { answerQuestion } from '../questionActions';
import { renderApp } from '../renderApp';
import { pressRow } from '../userActions';

describe('acceptance check 12: explanations', () => {
  it.each([
    ['Correct', true],
    ['Incorrect', false],
  ])('shows %s with the explanation and a source line', async (expectedMark, isCorrect) => {
    const { user } = await renderApp({ route: 'pa6a' });
    await pressRow(user, 'Knapsack parts');

    const question = await answerQuestion(user, isCorrect);

    expect(screen.getByText(expectedMark)).toBeOnTheScreen();
    expect(screen.getByText(question.explanation)).toBeOnTheScreen();
    expect(screen.getByText(/^Source: \S+/)).toBeOnTheScreen();
  });
});
