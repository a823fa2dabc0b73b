import { screen } from '@testing-library/react-native';

import { buildTopicAttempts } from '@/dev/sampleData/attempts';
import { getDisplayedQuestion } from '@/test/questionActions';
import { renderApp } from '@/test/renderApp';
import { changeAppState, pickDateTime, pressButton } from '@/test/userActions';

describe('Today', () => {
  it('starts a set of ten at the first mistake', async () => {
    const { user } = await renderApp({ route: 'pa1', attempts: buildTopicAttempts('pa1-03', 2, 1) });

    await pressButton(user, 'Start 10 questions');

    expect(screen.getByText('Question 1 of 10')).toBeOnTheScreen();
    expect(getDisplayedQuestion().id).toBe('pa1-03-003');
  });

  it('adds the due questions when the app returns to the foreground on the next day', async () => {
    const { services } = await renderApp({ route: 'pa1', attempts: buildTopicAttempts('pa1-03', 2, 1) });

    services.clock.advanceTime({ days: 1 });
    await changeAppState('active');

    expect(screen.getByText('Next up: 1 you got wrong, 2 due again, 7 you have not seen.')).toBeOnTheScreen();
  });

  it('shows the days left and the daily target once a test date is chosen', async () => {
    const { user } = await renderApp({ route: 'pa1', isPro: true });

    await pickDateTime(user, 'Add your test date', new Date('2027-06-25T10:00'));

    expect(screen.getByText('Today · 10 days to your test')).toBeOnTheScreen();
    expect(screen.getByText('Done today: 0 of 40 new questions')).toBeOnTheScreen();
  });

  it('removes the target when the test date is cleared', async () => {
    const { user } = await renderApp({ testDates: { pesticide: '2027-06-25' } });

    await pressButton(user, 'Clear test date');

    expect(screen.queryByText(/^Done today/)).not.toBeOnTheScreen();
  });

  it('does not apply the pesticide test date to the rodenticide route', async () => {
    await renderApp({ route: 'rodent', testDates: { pesticide: '2027-06-25' } });

    expect(screen.getByText('Add your test date')).toBeOnTheScreen();
  });
});
