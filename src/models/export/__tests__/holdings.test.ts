import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';

import { listHoldings, searchHoldings } from '../holdings';

function buildHoldings(spellings: (string | undefined)[]) {
  return listHoldings(spellings.map((holding) => buildApplicationRecord({ holding })));
}

describe('listHoldings', () => {
  it.each([
    ['Hill Top Farm', 'HILL TOP farm'],
    ['Hill Top Farm', 'Hill  Top\u00a0Farm'],
    ['Hill Top Farm', 'Hilltop Farm'],
    ['Hill Top Farm', 'Hill-Top Farm.'],
    ['St Mary’s', 'St. Mary’s'],
    ['Unit 12', 'unit12'],
    ['Tŷ Gwyn', 'Ty Gwyn'],
    ['St Mary’s', "St Mary's"],
  ])('counts "%s" and "%s" as one holding', (...spellings) => {
    expect(buildHoldings(spellings).map(({ records }) => records.length)).toEqual([2]);
  });

  it.each([
    ['Hill Farm', 'Mill Farm'],
    ['Units 1-2', 'Units 12'],
    ['Unit 1 2 High Street', 'Unit 12 High Street'],
  ])('counts "%s" and "%s" as two holdings', (...spellings) => {
    expect(buildHoldings(spellings)).toHaveLength(2);
  });

  it('names a holding by its most frequent spelling', () => {
    expect(buildHoldings(['hill farm', 'Hill Farm', 'Hill Farm'])[0].name).toBe('Hill Farm');
  });

  it('sorts holdings without regard to case', () => {
    expect(buildHoldings(['Oak Farm', 'ash farm']).map(({ name }) => name)).toEqual(['ash farm', 'Oak Farm']);
  });

  it('omits records without a holding', () => {
    expect(buildHoldings([undefined])).toEqual([]);
  });
});

describe('searchHoldings', () => {
  it.each(['hill top', 'HILLTOP', 'farm hill '])('finds "Hill Top Farm" by "%s"', (query) => {
    const holdings = buildHoldings(['Hill Top Farm', 'Oak Farm']);

    expect(searchHoldings(holdings, query).map(({ name }) => name)).toEqual(['Hill Top Farm']);
  });
});
