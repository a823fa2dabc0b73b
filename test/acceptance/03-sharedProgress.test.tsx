import { answerQuestion, changeRoute, getTopicRowLabels } from '../questionActions';
import { renderApp } from '../renderApp';
import { getRow, pressButton, pressRow } from '../userActions';

const PA1_TOPIC = 'Pesticide law and certificates';

async function answerPa1QuestionOnBothRoute() {
  const { user } = await renderApp({ route: 'both' });
  await pressRow(user, PA1_TOPIC);
  await answerQuestion(user, true);
  await pressButton(user, 'Back');
  return user;
}

describe('acceptance check 3: shared progress', () => {
  it('still counts the answer on the PA1 route', async () => {
    const user = await answerPa1QuestionOnBothRoute();

    await changeRoute(user, 'PA1');

    expect(getRow(PA1_TOPIC)).toHaveTextContent(/1\/16 answered · 100% correct/);
  });

  it('shows 0% in every topic on the rodenticide route', async () => {
    const user = await answerPa1QuestionOnBothRoute();

    await changeRoute(user, 'Rodenticide');

    expect(getTopicRowLabels()).toEqual(
      Array(7).fill(expect.stringMatching(/ 0\/\d+ answered · 0% correct/)),
    );
  });
});
