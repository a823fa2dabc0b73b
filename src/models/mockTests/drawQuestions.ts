import { groupItems } from '@/src/utils/groupItems';
import { type GetRandom, shuffleItems } from '@/src/utils/random';

import type { Question } from '../content/question';

/**
 * Draws `drawCount` distinct questions from `pool` in random order. Each topic's share is proportional to
 * its size, by the largest remainder method, with ties broken at random.
 */
export function drawQuestions(
  pool: readonly Question[],
  drawCount: number,
  getRandom: GetRandom,
): Question[] {
  if (pool.length < drawCount) {
    throw new RangeError(`drawCount ${drawCount} exceeds the pool size ${pool.length}.`);
  }
  const questionsByTopicId = groupItems(pool, (question) => question.topicId);
  const shares = shuffleItems([...questionsByTopicId.values()], getRandom)
    .map((questions) => ({
      questions,
      quotient: Math.floor((questions.length * drawCount) / pool.length),
      remainder: (questions.length * drawCount) % pool.length,
    }))
    .sort((first, second) => second.remainder - first.remainder);
  const unallocatedCount = drawCount - shares.reduce((sum, share) => sum + share.quotient, 0);

  const drawnQuestions = shares.flatMap(({ questions, quotient }, rank) =>
    shuffleItems(questions, getRandom).slice(0, rank < unallocatedCount ? quotient + 1 : quotient),
  );
  return shuffleItems(drawnQuestions, getRandom);
}
