import { screen } from '@testing-library/react-native';

import { toSpokenText } from '@/src/models/revision/spokenText';
import { answerQuestion, getDisplayedQuestion } from '@/test/questionActions';
import { renderApp } from '@/test/renderApp';
import { pressButton, pressRow } from '@/test/userActions';

async function openPractice() {
  const { user, services } = await renderApp({ route: 'rodent' });
  await pressRow(user, 'Rodent biology and behaviour');
  return { user, speech: services.speech };
}

async function openMockTest() {
  const { user, services } = await renderApp({ route: 'rodent' });
  await pressRow(user, 'Mock test');
  await pressButton(user, 'Start');
  return { user, speech: services.speech };
}

describe.each([
  ['practice', openPractice],
  ['a mock test', openMockTest],
])('read aloud in %s', (_, openQuestion) => {
  it('reads the stem and every option', async () => {
    const { user, speech } = await openQuestion();
    const { stem, options } = getDisplayedQuestion();

    await pressButton(user, 'Read aloud');

    expect([stem, ...options].filter((text) => !speech.currentText.includes(toSpokenText(text)))).toEqual([]);
  });

  it.each(['Next', 'Back', 'Stop reading'])('stops on %s', async (buttonName) => {
    const { user, speech } = await openQuestion();
    await answerQuestion(user, true);
    await pressButton(user, 'Read aloud');

    await pressButton(user, buttonName);

    expect(speech.currentText).toBeNull();
  });
});

describe('read aloud', () => {
  it.each([
    ['practice', true, openPractice],
    ['a mock test', false, openMockTest],
  ])('after an answer in %s includes the explanation: %s', async (_, expected, openQuestion) => {
    const { user, speech } = await openQuestion();
    const { explanation } = await answerQuestion(user, true);

    await pressButton(user, 'Read aloud');

    expect(speech.currentText.includes(toSpokenText(explanation))).toBe(expected);
  });

  it('reports an error of the speech engine', async () => {
    const { user, speech } = await openPractice();
    speech.speakText = () => Promise.reject(new Error('Injected speech failure.'));

    await pressButton(user, 'Read aloud');

    expect(screen.getByText(/^Could not read aloud/)).toBeOnTheScreen();
  });
});
