import { createSearchMatcher, normaliseSearchText } from '../textSearch';

describe('createSearchMatcher', () => {
  it.each([
    ['m2', '350 m²'],
    ['runoff', 'Run-off'],
    ['run off', 'Run-off'],
    ['run-off', 'Water can run off'],
    ['lerap.', 'A LERAP record'],
    ['St. Mary', 'St Mary’s'],
    ['ty gwyn', 'Tŷ Gwyn'],
  ])('matches the query "%s" to "%s"', (query, text) => {
    expect(createSearchMatcher(query)(normaliseSearchText(text))).toBe(true);
  });

  it('treats a decimal number as one word', () => {
    expect(createSearchMatcher('0.5')(normaliseSearchText('50 mL'))).toBe(false);
  });
});
