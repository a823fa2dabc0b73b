import { screen } from '@testing-library/react-native';

import { buildFinishedMockTests, buildRunningMockTest } from '@/dev/sampleData/mockTests';
import { getDisplayedQuestion } from '@/test/questionActions';
import { renderApp } from '@/test/renderApp';
import { pressButton, pressRadio, pressRow } from '@/test/userActions';

async function openSetup(options) {
  const { user } = await renderApp(options);
  await pressRow(user, 'Mock test');
  return user;
}

describe('mock test setup', () => {
  it.each([
    ['pa1', '40 questions in 60 minutes'],
    ['pa1', /pass mark is 28 correct \(70%\)/],
    ['pa1', /app’s own practice format/],
    ['pa1', /three topics only/],
    ['pa6a', /real PA6A assessment is practical/],
    ['rodent', '30 questions in 60 minutes'],
    ['rodent', /closed-book, unlike the real test/],
  ])('on route %s says %s', async (route, expectedText) => {
    await openSetup({ route });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('draws from the bank chosen on the Both route', async () => {
    const user = await openSetup({ route: 'both' });

    await pressRadio(user, 'PA6A');
    await pressButton(user, 'Start');

    expect(getDisplayedQuestion().topicId).toMatch(/^pa6a-/);
  });

  it('gives 75 minutes with extra time', async () => {
    const user = await openSetup({ route: 'pa1' });

    await user.press(screen.getByRole('switch', { name: '25% extra time', checked: false }));
    await pressButton(user, 'Start');

    expect(screen.getByText('75:00 left')).toBeOnTheScreen();
  });

  it('offers Resume in place of Start while a test is running', async () => {
    await openSetup({ mockTests: [buildRunningMockTest()] });

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Start' })).not.toBeOnTheScreen();
  });

  it('lists earlier tests newest first', async () => {
    await openSetup({ mockTests: buildFinishedMockTests(3) });

    expect(screen.getAllByLabelText(/^PA1: /).map((row) => row.props.accessibilityLabel)).toEqual([
      'PA1: 29/40 · Pass, 14 Jun 2027, 10:00',
      'PA1: 26/40 · Fail, 13 Jun 2027, 10:00',
      'PA1: 22/40 · Fail, 12 Jun 2027, 10:00',
    ]);
  });
});
