import { estimateLineCount } from '../lineCount';

const LINE_WIDTH_EM = 5;

describe('estimateLineCount', () => {
  it.each([
    ['words that share a line', 'on a bank', 1],
    ['words that wrap whole', 'WWW WWW WWW', 3],
    ['narrow letters', 'i'.repeat(15), 1],
    ['as many wide letters', 'W'.repeat(15), 3],
    ['a long word after a short one', `a ${'W'.repeat(10)}`, 3],
    ['emoji', '🐝'.repeat(6), 2],
  ])('counts the lines of %s', (_, text, expectedCount) => {
    expect(estimateLineCount(text, LINE_WIDTH_EM)).toBe(expectedCount);
  });

  it('allows for a break after each hyphen of a long word', () => {
    expect(estimateLineCount('WWW-WWW-WWW-WWW', LINE_WIDTH_EM)).toBeGreaterThanOrEqual(4);
  });
});
