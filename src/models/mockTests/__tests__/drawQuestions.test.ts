import fc from 'fast-check';

import { createSeededRandom } from '@/dev/sampleData/createSeededRandom';

import { drawQuestions } from '../drawQuestions';

function buildPool(topicSizes) {
  return topicSizes.flatMap((size, topicId) =>
    Array.from({ length: size }, (_, index) => ({ id: `${topicId}-${index}`, topicId })),
  );
}

const drawArbitrary = fc
  .record({
    topicSizes: fc.array(fc.integer({ min: 1, max: 40 }), { minLength: 1, maxLength: 15 }),
    maxDrawCount: fc.integer({ min: 1, max: 40 }),
    seed: fc.integer(),
  })
  .map(({ topicSizes, maxDrawCount, seed }) => {
    const pool = buildPool(topicSizes);
    const drawCount = Math.min(maxDrawCount, pool.length);
    const questions = drawQuestions(pool, drawCount, createSeededRandom(seed));
    const shares = topicSizes.map((size, topicId) => ({
      quota: (size * drawCount) / pool.length,
      remainder: (size * drawCount) % pool.length,
      count: questions.filter((question) => question.topicId === topicId).length,
    }));
    return { drawCount, questions, shares };
  });

function assertForEveryDraw(assertDraw) {
  fc.assert(fc.property(drawArbitrary, assertDraw), { seed: 1, numRuns: 500 });
}

describe('drawQuestions', () => {
  it('draws drawCount distinct questions', () => {
    assertForEveryDraw(({ drawCount, questions }) => {
      expect([questions.length, new Set(questions).size]).toEqual([drawCount, drawCount]);
    });
  });

  it('gives each topic its quota rounded up or down', () => {
    assertForEveryDraw(({ shares }) => {
      expect(shares.filter(({ quota, count }) => Math.abs(count - quota) >= 1)).toEqual([]);
    });
  });

  it('rounds up the topics with the largest remainders', () => {
    assertForEveryDraw(({ shares }) => {
      const roundedUp = shares.filter(({ quota, count }) => count > quota).map(({ remainder }) => remainder);
      const roundedDown = shares
        .filter(({ quota, count }) => count <= quota)
        .map(({ remainder }) => remainder);
      expect(Math.min(...roundedUp)).toBeGreaterThanOrEqual(Math.max(...roundedDown));
    });
  });

  it('reaches every question over repeated draws', () => {
    const pool = buildPool([16, 28, 40]);
    const getRandom = createSeededRandom(1);

    const drawnQuestions = Array.from({ length: 30 }, () => drawQuestions(pool, 40, getRandom)).flat();

    expect(new Set(drawnQuestions).size).toBe(pool.length);
  });

  it('throws when the pool is too small', () => {
    expect(() => drawQuestions(buildPool([3]), 4, Math.random)).toThrow(
      'drawCount 4 exceeds the pool size 3',
    );
  });
});
