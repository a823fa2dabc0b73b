import { screen } from '@testing-library/react-native';

import { answerQuestions, getTopicRowLabels } from '../questionActions';
import { renderApp } from '../renderApp';
import { pressButton } from '../userActions';

async function answerEveryUnlockedTopic(route) {
  const { user } = await renderApp({ route });
  const questions = [];
  for (const rowLabel of getTopicRowLabels().filter((label) => !label.endsWith('locked'))) {
    await pressButton(user, rowLabel);
    while (!screen.queryByText('Finished')) {
      questions.push(...(await answerQuestions(user, 1, true)));
    }
    await pressButton(user, 'Done');
  }
  screen.unmount();
  return questions;
}

describe('acceptance check 2: free question total', () => {
  it('lets a free user reach 138 questions through the topics', async () => {
    const questions = [
      ...(await answerEveryUnlockedTopic('both')),
      ...(await answerEveryUnlockedTopic('rodent')),
    ];

    expect(new Set(questions).size).toBe(138);
  });
});
