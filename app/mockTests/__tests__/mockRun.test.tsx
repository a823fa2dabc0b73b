import { screen } from '@testing-library/react-native';

import { buildRunningMockTest } from '@/dev/sampleData/mockTests';
import { answerQuestion, changeRoute, getOption } from '@/test/questionActions';
import { advanceTimers, relaunchApp, renderApp } from '@/test/renderApp';
import { changeAppState, pressButton } from '@/test/userActions';

async function resumeMockTest(mockTest = buildRunningMockTest({ correctCount: 28 })) {
  const app = await renderApp({ route: 'pa1', mockTests: [mockTest] });
  await pressButton(app.user, 'Resume');
  return app;
}

describe('a running mock test', () => {
  it('resumes at the first unanswered question', async () => {
    await resumeMockTest();

    expect(screen.getByText('Question 29 of 40')).toBeOnTheScreen();
  });

  it('re-renders only the countdown on a tick', async () => {
    const { services } = await resumeMockTest();
    // Paper builds a new style array on each render of a text.
    const previousStyle = screen.getByText('Question 29 of 40').props.style;

    services.clock.advanceTime({ seconds: 1 });
    await advanceTimers(1000);

    expect(screen.getByText('59:59 left')).toBeOnTheScreen();
    expect(screen.getByText('Question 29 of 40').props.style).toBe(previousStyle);
  });

  it('hides the question from screen readers while a dialog is open', async () => {
    const { user } = await resumeMockTest();

    await pressButton(user, 'All questions');

    expect(screen.queryAllByRole('radio')).toEqual([]);
  });

  it('gives no feedback on an answer', async () => {
    const { user } = await resumeMockTest();

    await answerQuestion(user, false);

    expect(screen.queryByText(/^(Incorrect|Right answer|Source: .*)$/)).not.toBeOnTheScreen();
  });

  it('keeps an answer and a flag after a relaunch', async () => {
    const { user, services } = await resumeMockTest();
    await answerQuestion(user, true);
    await pressButton(user, 'Flag');

    await relaunchApp(services);
    await pressButton(user, 'Resume');
    await pressButton(user, 'All questions');

    expect(screen.getByLabelText('Question 29, answered, flagged')).toBeOnTheScreen();
  });

  it('shows an answer before its write completes', async () => {
    const { user, services } = await resumeMockTest();
    services.storage.setItem = () => new Promise((resolve) => setTimeout(resolve, 5000));

    const { correctIndex } = await answerQuestion(user, true);

    expect(getOption(correctIndex)).toBeChecked();
    await advanceTimers(5000);
  });

  it('reverts an answer whose write fails, with a message', async () => {
    const { user, services } = await resumeMockTest();
    services.storage.injectFailure('write');

    const { correctIndex } = await answerQuestion(user, true);

    expect(getOption(correctIndex)).not.toBeChecked();
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('jumps to a question from the grid', async () => {
    const { user } = await resumeMockTest();
    await pressButton(user, 'All questions');

    await pressButton(user, 'Question 35, unanswered');

    expect(screen.getByText('Question 35 of 40')).toBeOnTheScreen();
  });

  it('states the unanswered count before submitting', async () => {
    const { user } = await resumeMockTest();
    await pressButton(user, 'All questions');

    await pressButton(user, 'Finish');

    expect(screen.getByText(/^You have 12 unanswered questions/)).toBeOnTheScreen();
  });

  it('can be resumed after a route change', async () => {
    const { user } = await renderApp({ route: 'pa1', mockTests: [buildRunningMockTest()] });
    await changeRoute(user, 'Rodenticide');

    await pressButton(user, 'Resume');

    expect(screen.getByRole('header', { name: 'PA1 mock test' })).toBeOnTheScreen();
  });

  it('still shows a paid question after a lapse', async () => {
    const mockTest = buildRunningMockTest();
    mockTest.questionIds[0] = 'pa1-04-001';
    const { user } = await resumeMockTest(mockTest);

    expect((await answerQuestion(user, true)).id).toBe('pa1-04-001');
  });
});

describe('the countdown', () => {
  it('follows the clock', async () => {
    const { services } = await resumeMockTest();

    services.clock.advanceTime({ seconds: 115 });
    await advanceTimers(1000);

    expect(screen.getByText('58:05 left')).toBeOnTheScreen();
  });

  it('shows the result at zero', async () => {
    const { services } = await resumeMockTest();

    services.clock.advanceTime({ minutes: 60 });
    await advanceTimers(1000);

    expect(screen.getByText(/^Time expired/)).toBeOnTheScreen();
  });

  it('shows the result when the app returns to the foreground after the deadline', async () => {
    const { services } = await renderApp({ mockTests: [buildRunningMockTest({ correctCount: 28 })] });

    services.clock.advanceTime({ hours: 3 });
    await changeAppState('active');

    expect(screen.getByText('28/40')).toBeOnTheScreen();
  });
});
