import { createSearchMatcher, normaliseSearchText } from '@/src/utils/textSearch';

import type { GlossaryEntry } from './referenceCard';

/** Also removes hyphens, so that "runoff", "run off" and "run-off" all match "Run-off". */
function normaliseGlossaryText(text: string): string {
  return normaliseSearchText(text).replace(/-/g, '');
}

/** Returns the matching entries: terms that start with `query`, then other terms, then definitions. */
export function searchGlossary(entries: readonly GlossaryEntry[], query: string): GlossaryEntry[] {
  const prefix = normaliseGlossaryText(query).trim();
  const matchesQuery = createSearchMatcher(query.replace(/-/g, ' '));
  const rankedEntries = [
    ...entries.filter(({ term }) => normaliseGlossaryText(term).startsWith(prefix)),
    ...entries.filter(({ term }) => matchesQuery(normaliseGlossaryText(term))),
    ...entries.filter(({ term, definition }) => matchesQuery(normaliseGlossaryText(`${term} ${definition}`))),
  ];
  return [...new Set(rankedEntries)];
}
