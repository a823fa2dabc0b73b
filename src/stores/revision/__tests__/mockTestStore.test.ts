import { createMemoryServices } from '@/dev/createMemoryServices';
import { launchStores } from '@/dev/launchStores';
import { buildRunningMockTest } from '@/dev/sampleData/mockTests';
import { canOpenQuestion, findQuestion } from '@/src/data/questionBank';

async function launchWithRunningMockTest() {
  const mockTest = buildRunningMockTest({ correctCount: 28, incorrectCount: 2 });
  const services = createMemoryServices({ mockTests: [mockTest] });
  return { id: mockTest.id, services, ...(await launchStores(services)) };
}

describe('startMockTest', () => {
  it.each([
    ['pa1', 40],
    ['pa6a', 40],
    ['rodent', 30],
  ])('fills a %s test with %d free questions for a free user', async (bank, expectedCount) => {
    const { mockTests } = await launchStores(createMemoryServices());

    await mockTests.getState().startMockTest({ id: 'mock', bank, isExtraTimeEnabled: false });

    const freeIds = mockTests
      .getState()
      .items[0].questionIds.filter((id) => canOpenQuestion(findQuestion(id), false));
    expect(new Set(freeIds).size).toBe(expectedCount);
  });

  it('rejects while another test is running', async () => {
    const { mockTests } = await launchWithRunningMockTest();

    await expect(
      mockTests.getState().startMockTest({ id: 'second', bank: 'rodent', isExtraTimeEnabled: false }),
    ).rejects.toThrow('is running');
  });
});

describe('saveChange', () => {
  it('stores an answer made in the last second', async () => {
    const { id, services, mockTests } = await launchWithRunningMockTest();
    services.clock.advanceTime({ seconds: 3599 });

    await mockTests.getState().saveChange(id, { questionIndex: 39, chosenIndex: 2 });

    expect((await launchStores(services)).mockTests.getState().items[0].answers[39]).toBe(2);
  });

  it('ignores an answer made at the deadline', async () => {
    const { id, services, mockTests } = await launchWithRunningMockTest();
    services.clock.advanceTime({ seconds: 3600 });

    await mockTests.getState().saveChange(id, { questionIndex: 39, chosenIndex: 2 });

    expect(mockTests.getState().items[0].answers[39]).toBeNull();
  });

  it('writes no attempt', async () => {
    const { id, mockTests, attempts } = await launchWithRunningMockTest();

    await mockTests.getState().saveChange(id, { questionIndex: 39, chosenIndex: 2 });

    expect(attempts.getState().items).toEqual([]);
  });
});

describe('finishMockTest', () => {
  it('includes an answer whose write is still pending', async () => {
    const { id, mockTests, attempts } = await launchWithRunningMockTest();
    const { saveChange, finishMockTest } = mockTests.getState();

    await Promise.all([saveChange(id, { questionIndex: 39, chosenIndex: 2 }), finishMockTest(id)]);

    expect(attempts.getState().items).toHaveLength(31);
  });

  it('scores once when Submit coincides with expiry', async () => {
    const { id, services, mockTests } = await launchWithRunningMockTest();
    const { finishMockTest } = mockTests.getState();
    services.clock.advanceTime({ minutes: 60 });

    await Promise.all([finishMockTest(id), finishMockTest(id)]);

    expect(services.storage.writtenKeys).toEqual(['formatVersion', 'attempts:0000', 'mockTests:0000']);
  });

  it.each(['attempts', 'mockTests'])(
    'stores each attempt once after a crash at the %s write',
    async (keyPrefix) => {
      const { id, services, mockTests } = await launchWithRunningMockTest();
      services.storage.injectFailure('write', keyPrefix);
      await Promise.allSettled([mockTests.getState().finishMockTest(id)]);
      services.storage.clearFailure();
      const relaunchedStores = await launchStores(services);

      await relaunchedStores.mockTests.getState().finishMockTest(id);

      expect(JSON.parse(services.storage.entries.get('attempts:0000'))).toHaveLength(30);
    },
  );
});
