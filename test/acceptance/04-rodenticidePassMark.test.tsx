import { screen } from '@testing-library/react-native';

import { answerQuestions } from '../questionActions';
import { renderApp } from '../renderApp';
import { pressButton, pressRow } from '../userActions';

describe('acceptance check 4: rodenticide pass mark', () => {
  it.each([
    [24, 'Pass'],
    [23, 'Fail'],
  ])('shows %d/30 as %s', async (correctCount, expectedVerdict) => {
    const { user } = await renderApp({ route: 'rodent' });
    await pressRow(user, 'Mock test');
    await pressButton(user, 'Start');

    await answerQuestions(user, correctCount, true);
    await answerQuestions(user, 30 - correctCount, false);
    await pressButton(user, 'Submit');

    expect(screen.getByText(`${correctCount}/30`)).toBeOnTheScreen();
    expect(screen.getByText(expectedVerdict)).toBeOnTheScreen();
  });
});
