import { getBankTopics } from '@/src/data/questionBank';

import { getTopicRowLabels } from '../questionActions';
import { renderApp } from '../renderApp';
import { pressRadio } from '../userActions';

async function choosePa6aOnFreshInstall() {
  const { user } = await renderApp({ route: null });
  await pressRadio(user, /^PA6A,/);
}

describe('acceptance check 1: route filter', () => {
  it('lists only the PA6A topics', async () => {
    await choosePa6aOnFreshInstall();

    expect(getTopicRowLabels()).toEqual(
      getBankTopics('pa6a').map(({ title }) => expect.stringContaining(title)),
    );
  });

  it('locks every topic except the first three', async () => {
    await choosePa6aOnFreshInstall();

    const lockStates = getTopicRowLabels().map((label) => label.endsWith('locked'));
    expect(lockStates).toEqual([false, false, false, ...Array(9).fill(true)]);
  });
});
