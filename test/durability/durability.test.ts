import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { StorageSimulation } from './StorageSimulation';

const SEQUENCE_COUNT = Number(process.env.DURABILITY_SEQUENCE_COUNT ?? 150);
const TIMEOUT_MS = SEQUENCE_COUNT * 1000;

const setupArbitrary = fc.record({
  seed: fc.integer(),
  failureRate: fc.constantFrom(0, 0.1, 0.3, 0.5),
  // Counts at and around the page size of 100.
  initialCount: fc.constantFrom(0, 1, 98, 100, 105, 199),
});

const commandArbitrary = fc.record({
  methodName: fc.constantFrom(
    'addRecord',
    'editRecord',
    'deleteRecord',
    'answerQuestion',
    'restoreBackup',
    'relaunchApp',
  ),
  // A few indexes, so that commands often act on the same item.
  index: fc.constantFrom(0, 1, 95, 99, 100, 104, 195),
});

async function findMismatches(simulation) {
  const { expectedItems } = simulation;
  const storedItems = await simulation.readStoredItems();
  return [...new Set([...expectedItems.keys(), ...storedItems.keys()])]
    .map((id) => ({ expected: expectedItems.get(id), stored: storedItems.get(id) }))
    .filter(({ expected, stored }) => !isDeepStrictEqual(expected, stored));
}

describe('storage that fails reads and writes at random', () => {
  it(
    'holds every acknowledged write and no other change',
    async () => {
      const property = fc.asyncProperty(
        setupArbitrary,
        fc.array(commandArbitrary, { maxLength: 30, size: 'max' }),
        async (setup, commands) => {
          const simulation = new StorageSimulation(setup);
          await simulation.relaunchApp();

          for (const { methodName, index } of commands) {
            await simulation[methodName](index);
          }

          expect(await findMismatches(simulation)).toEqual([]);
        },
      );

      await fc.assert(property, { seed: 20270108, numRuns: SEQUENCE_COUNT });
    },
    TIMEOUT_MS,
  );
});
