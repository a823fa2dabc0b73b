import { screen } from '@testing-library/react-native';

import { buildTopicAttempts } from '@/dev/sampleData/attempts';
import { buildFinishedMockTests } from '@/dev/sampleData/mockTests';
import { renderApp } from '@/test/renderApp';
import { pressButton, pressRow } from '@/test/userActions';

async function openProgress(route) {
  const attempts = [...buildTopicAttempts('pa1-03', 2, 3), ...buildTopicAttempts('pa1-01', 9, 1)];
  const { user } = await renderApp({ route, attempts, mockTests: buildFinishedMockTests(3) });
  await pressRow(user, 'Progress');
  return user;
}

describe('Progress', () => {
  it('opens practice on the missed questions of a weak topic', async () => {
    const user = await openProgress('pa1');

    await pressRow(user, 'Personal safety basics');

    expect(screen.getByText('Question 1 of 3')).toBeOnTheScreen();
  });

  it('opens practice on the mistakes of every topic', async () => {
    const user = await openProgress('pa1');

    await pressButton(user, /^Practise my mistakes/);

    expect(screen.getByText('Question 1 of 4')).toBeOnTheScreen();
  });

  it('charts the mock scores', async () => {
    await openProgress('pa1');

    expect(
      screen.getByLabelText('Mock scores, oldest first: 55% fail, 65% fail, 72% pass'),
    ).toBeOnTheScreen();
  });

  it('tells a free user that seeing 80% of the bank needs the full version', async () => {
    await openProgress('pa1');

    expect(screen.getByText('3% seen. This needs the full version.')).toBeOnTheScreen();
  });

  it('shows no pesticide progress on the rodenticide route', async () => {
    await openProgress('rodent');

    expect(screen.getByText(/^0% seen/)).toBeOnTheScreen();
    expect(screen.getByText('0 of 3 passed.')).toBeOnTheScreen();
  });
});
