import type { GetRandom } from '@/src/utils/random';

const MULTIPLIER = 48_271;
const MODULUS = 2_147_483_647;

/** Returns a Park–Miller generator for repeatable sample data. `seed` is any integer. */
export function createSeededRandom(seed: number): GetRandom {
  let state = (Math.abs(seed * MULTIPLIER) % (MODULUS - 1)) + 1;
  return () => {
    state = (state * MULTIPLIER) % MODULUS;
    return state / MODULUS;
  };
}
