import { compareStrings } from '@/src/utils/compareStrings';
import { groupItems } from '@/src/utils/groupItems';
import { createSearchMatcher, normaliseText } from '@/src/utils/textSearch';

import type { ApplicationRecord } from '../records/applicationRecord';

export interface Holding {
  /** The same for every spelling of the holding. */
  key: string;
  /** The most frequent spelling. */
  name: string;
  records: ApplicationRecord[];
}

/** Ignores case, accents, punctuation and spacing, except that "Unit 1 2" and "Unit 12" stay distinct. */
function getHoldingKey(spelling: string): string {
  return normaliseText(spelling)
    .replace(/[.,–-]/g, ' ')
    .replace(/(\d)\s+(?=\d)/g, '$1|')
    .replace(/\s/g, '');
}

/** Groups the `records` that have a holding, in alphabetical order of holding. */
export function listHoldings(records: readonly ApplicationRecord[]): Holding[] {
  const spellings = [...groupItems(records, (record) => record.holding)].flatMap(([name, spellingRecords]) =>
    name === undefined ? [] : [{ name, records: spellingRecords }],
  );
  spellings.sort((first, second) => second.records.length - first.records.length);

  return [...groupItems(spellings, ({ name }) => getHoldingKey(name))]
    .map(([key, group]) => ({
      key,
      name: group[0].name,
      records: group.flatMap((spelling) => spelling.records),
    }))
    .sort((first, second) => compareStrings(first.key, second.key));
}

export function searchHoldings(holdings: readonly Holding[], query: string): Holding[] {
  const matchesQuery = createSearchMatcher(query);
  return holdings.filter(({ key }) => matchesQuery(key));
}
