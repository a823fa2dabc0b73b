import { createSearchMatcher, normaliseSearchText } from '@/src/utils/textSearch';

import { type ApplicationRecord, compareRecords } from './applicationRecord';

interface IndexedRecord {
  record: ApplicationRecord;
  searchText: string;
}

// Records are immutable, so after a save only the saved record is normalised again.
const indexedRecordCache = new WeakMap<ApplicationRecord, IndexedRecord>();

function indexRecord(record: ApplicationRecord): IndexedRecord {
  let indexedRecord = indexedRecordCache.get(record);
  if (!indexedRecord) {
    const { holding, field, crop, operator, products } = record;
    const texts = [holding, field, crop, operator, ...products.map(({ product }) => product)];
    indexedRecord = { record, searchText: normaliseSearchText(texts.join(' ')) };
    indexedRecordCache.set(record, indexedRecord);
  }
  return indexedRecord;
}

/** Sorts `records` newest first and prepares them for `searchRecords`. */
export function buildRecordIndex(records: readonly ApplicationRecord[]): IndexedRecord[] {
  return [...records].sort(compareRecords).reverse().map(indexRecord);
}

/** Returns the records whose site, crop, products and operator together contain every word of `query`. */
export function searchRecords(recordIndex: readonly IndexedRecord[], query: string): ApplicationRecord[] {
  const isMatch = createSearchMatcher(query);
  return recordIndex.filter(({ searchText }) => isMatch(searchText)).map(({ record }) => record);
}
