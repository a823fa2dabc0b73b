import { createSearchMatcher, normaliseSearchText } from '@/src/utils/textSearch';

import type { GlossaryEntry } from './referenceCard';

/** Returns the matching entries: terms that start with `query`, then other terms, then definitions. */
export function searchGlossary(entries: readonly GlossaryEntry[], query: string): GlossaryEntry[] {
  const prefix = normaliseSearchText(query).trim();
  const matchesQuery = createSearchMatcher(query);
  const rankedEntries = [
    ...entries.filter(({ term }) => normaliseSearchText(term).startsWith(prefix)),
    ...entries.filter(({ term }) => matchesQuery(normaliseSearchText(term))),
    ...entries.filter(({ term, definition }) => matchesQuery(normaliseSearchText(`${term} ${definition}`))),
  ];
  return [...new Set(rankedEntries)];
}
