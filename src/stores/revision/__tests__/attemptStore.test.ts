import { createMemoryServices } from '@/dev/createMemoryServices';
import { launchStores } from '@/dev/launchStores';
import { buildAttempts } from '@/dev/sampleData/attempts';
import { SAMPLE_NOW } from '@/dev/sampleData/user';
import { getTopicQuestions } from '@/src/data/questionBank';

const [question] = getTopicQuestions('rodent-01');

describe('attempt store', () => {
  it('stores a practice answer as an attempt', async () => {
    const services = createMemoryServices();
    const { attempts } = await launchStores(services);

    await attempts.getState().savePracticeAnswer('session', question, question.correctIndex);

    expect((await launchStores(services)).attempts.getState().items).toEqual([
      {
        id: `session:${question.id}`,
        questionId: question.id,
        chosenIndex: question.correctIndex,
        correct: true,
        mode: 'practice',
        answeredAt: SAMPLE_NOW,
        progressGroup: 'rodent',
      },
    ]);
  });

  it('reads back 30,000 attempts from storage with a 2 MB row limit', async () => {
    const services = createMemoryServices();
    const expectedAttempts = buildAttempts(30_000);

    await (await launchStores(services)).attempts.getState().upsertItems(expectedAttempts);

    expect((await launchStores(services)).attempts.getState().items).toEqual(expectedAttempts);
  });
});
