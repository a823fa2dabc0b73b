import { screen } from '@testing-library/react-native';

import { getOptionIndex } from '@/dev/sampleData/attempts';
import { buildFinishedMockTest } from '@/dev/sampleData/mockTests';
import { findQuestion } from '@/src/data/questionBank';
import { renderApp } from '@/test/renderApp';
import { pressButton, pressRadio, pressRow } from '@/test/userActions';

const freeQuestion = findQuestion('pa1-01-001');
const paidQuestion = findQuestion('pa1-04-001');

const mockTest = {
  ...buildFinishedMockTest(),
  questionIds: [freeQuestion.id, paidQuestion.id, 'pa1-01-002', 'pa1-01-999'],
  answers: [getOptionIndex(freeQuestion, true), getOptionIndex(paidQuestion, false), null, 0],
  flagged: [true, false, false, false],
  score: 2,
  durationSec: 4500,
};

async function openResult({ isPro }) {
  const { user } = await renderApp({ route: 'pa1', isPro, mockTests: [mockTest] });
  await pressRow(user, 'Mock test');
  await pressButton(user, /^PA1: /);
  return user;
}

describe('mock result', () => {
  it.each([
    ['All 4', ['1. Correct · Flagged', '2. Incorrect', '3. Not answered']],
    ['Wrong 2', ['2. Incorrect', '3. Not answered']],
    ['Flagged 1', ['1. Correct · Flagged']],
  ])('lists the answers of filter "%s"', async (filter, expectedHeadings) => {
    const user = await openResult({ isPro: true });

    await pressRadio(user, filter);

    expect(
      screen.getAllByText(/^\d\. (Correct|Incorrect|Not answered)/).map((heading) => heading.props.children),
    ).toEqual(expectedHeadings);
  });

  it('explains each answer', async () => {
    await openResult({ isPro: true });

    expect(screen.getByText(paidQuestion.explanation)).toBeOnTheScreen();
  });

  it('keeps the stored score when a question is withdrawn', async () => {
    await openResult({ isPro: true });

    expect(screen.getByText('4. Question withdrawn')).toBeOnTheScreen();
    expect(screen.getByText('2/4')).toBeOnTheScreen();
  });

  it('marks a test taken with extra time', async () => {
    await openResult({ isPro: true });

    expect(screen.getByText('Taken with 25% extra time.')).toBeOnTheScreen();
  });

  it('locks a paid review row after a lapse', async () => {
    await openResult({ isPro: false });

    expect(screen.queryByText(paidQuestion.stem)).not.toBeOnTheScreen();
    expect(screen.getByLabelText(/^2\. Incorrect.*locked$/)).toBeOnTheScreen();
  });

  it('keeps the bar of a paid topic after a lapse', async () => {
    await openResult({ isPro: false });

    expect(screen.getByLabelText('Duties, enforcement and the Code: 0 of 1 correct')).toBeOnTheScreen();
  });
});
