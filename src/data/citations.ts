import { type Citation, formatSourceLine, type Source } from '@/src/models/content/question';

import sourcesJson from './sources.json';

const sourcesById = new Map<string, Source>(sourcesJson.map((source) => [source.id, source]));

export function getSourceLine(citation: Citation): string {
  const source = sourcesById.get(citation.sourceId);
  if (!source) {
    throw new Error(`Unknown sourceId "${citation.sourceId}".`);
  }
  return formatSourceLine(source, citation);
}
