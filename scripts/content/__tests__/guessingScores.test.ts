import { calculateGuessingScores } from '../guessingScores';

describe('calculateGuessingScores', () => {
  it.each([
    ['longest', ['dddd', 'ccc', 'bb', 'a'], 100],
    ['shortest', ['dddd', 'ccc', 'bb', 'a'], 0],
    ['third longest', ['bb', 'dddd', 'ccc', 'a'], 100],
    ['longest', ['dddd', 'cccc', 'bb', 'a'], 50],
    ['second longest', ['dddd', 'cccc', 'bb', 'a'], 50],
    ['no absolute words', ['In wind', 'In rain', 'Only at night', 'Never'], 50],
    ['no absolute words', ['Always', 'Any time', 'Only at night', 'Never'], 25],
  ])('scores "%s" on %j, where the first option is correct, as %d', (strategy, options, expected) => {
    expect(calculateGuessingScores([{ options, correctIndex: 0 }])[strategy]).toBe(expected);
  });
});
