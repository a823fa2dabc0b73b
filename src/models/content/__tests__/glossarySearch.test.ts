import { searchGlossary } from '../glossarySearch';

const entries = [
  { term: 'Calibration', definition: 'Measuring output so that the dose is right.' },
  { term: 'Deflector', definition: 'A wide nozzle.' },
  { term: 'EC', definition: 'Emulsifiable concentrate.' },
  { term: 'Maximum dose', definition: 'The most product allowed.' },
  { term: 'Run-off', definition: 'Liquid moving across the ground.' },
  { term: 'Weil’s disease', definition: 'Leptospirosis.' },
];

function searchTerms(query: string) {
  return searchGlossary(entries, query).map(({ term }) => term);
}

describe('searchGlossary', () => {
  it.each(['', '  '])('returns every entry in order for the blank query "%s"', (query) => {
    expect(searchGlossary(entries, query)).toEqual(entries);
  });

  it('ranks a term that starts with the query above one that contains it', () => {
    expect(searchTerms('ec')).toEqual(['EC', 'Deflector']);
  });

  it('ranks a match in the term above a match in the definition', () => {
    expect(searchTerms('dose')).toEqual(['Maximum dose', 'Calibration']);
  });

  it.each([
    ['runoff', 'Run-off'],
    ['run off', 'Run-off'],
    [' RUN-OFF ', 'Run-off'],
    ['weils', 'Weil’s disease'],
    ["weil's", 'Weil’s disease'],
    ['dose max', 'Maximum dose'],
    ['deflector nozzle', 'Deflector'],
  ])('matches "%s" to "%s"', (query, expectedTerm) => {
    expect(searchTerms(query)).toEqual([expectedTerm]);
  });

  it.each(['tractor', '.*'])('returns no entry for "%s"', (query) => {
    expect(searchTerms(query)).toEqual([]);
  });
});
