import { screen } from '@testing-library/react-native';

import { answerQuestions } from '../questionActions';
import { relaunchApp, renderApp } from '../renderApp';
import { pressButton, pressRow } from '../userActions';

describe('acceptance check 5: timer after kill', () => {
  it('shows the test as expired and scored on a relaunch after 61 minutes', async () => {
    const { user, services } = await renderApp({ route: 'pa1' });
    await pressRow(user, 'Mock test');
    await pressButton(user, 'Start');
    await answerQuestions(user, 2, true);

    services.clock.advanceTime({ minutes: 61 });
    await relaunchApp(services);

    expect(await screen.findByText(/^Time expired/)).toBeOnTheScreen();
    expect(screen.getByText('2/40')).toBeOnTheScreen();
  });
});
