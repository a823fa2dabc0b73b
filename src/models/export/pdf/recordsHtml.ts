import { formatCount } from '@/src/utils/formatCount';

import { PDF_COLUMNS } from './columns';
import { paginateRecords, type RecordLayout, type TableCell } from './pagination';
import { STYLE_SHEET } from './styleSheet';
import { FOLLOW_LABEL_NOTICE, INDEPENDENCE_NOTICE } from '../../content/notices';
import { compareRecords } from '../../records/applicationRecord';
import type { RecordSelection } from '../recordSelection';

/** The WebView that prints the PDF holds the whole document in memory. */
export const MAX_PDF_RECORD_COUNT = 5000;

export function canPrintRecordCount(recordCount: number): boolean {
  return recordCount > 0 && recordCount <= MAX_PDF_RECORD_COUNT;
}

const WATERMARK_HTML = '<p class="watermark">free version</p>';

const TABLE_HEAD_HTML = `
<colgroup>${PDF_COLUMNS.map(({ width }) => `<col style="width: ${width}pt">`).join('')}</colgroup>
<thead><tr>${PDF_COLUMNS.map(({ header }) => `<th>${header}</th>`).join('')}</tr></thead>`;

/** Escapes `text` for element content. User text never goes into an attribute. */
function escapeHtml(text: string): string {
  return text.replace(/[&<>]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function renderCell({ paragraphs, rowSpan }: TableCell): string {
  return `<td${rowSpan > 1 ? ` rowspan="${rowSpan}"` : ''}>${paragraphs.map(escapeHtml).join('<br>')}</td>`;
}

function renderRecord({ rows, isCompact }: RecordLayout): string {
  const rowsHtml = rows.map((cells) => `<tr>${cells.map(renderCell).join('')}</tr>`).join('');
  return `<tbody${isCompact ? ' class="compact"' : ''}>${rowsHtml}</tbody>`;
}

/** Returns the Annex F table with one section per page, because iOS repeats no header or fixed element. */
export function buildRecordsHtml(
  { records, title, subtitle }: RecordSelection,
  { hasWatermark }: { hasWatermark: boolean },
): string {
  const pages = paginateRecords([...records].sort(compareRecords));
  const summary = [subtitle, formatCount(records.length, 'record')].filter(Boolean).join(' · ');
  const sections = pages.map(
    (page, pageIndex) => `
<section>
  <header><h1>${escapeHtml(title)}</h1><p>${escapeHtml(summary)}</p></header>
  <div class="records"><table>${TABLE_HEAD_HTML}${page.map(renderRecord).join('')}</table></div>
  <footer>
    <p>${INDEPENDENCE_NOTICE} ${FOLLOW_LABEL_NOTICE}</p>
    <p>Page ${pageIndex + 1} of ${pages.length}</p>
  </footer>
  ${hasWatermark ? WATERMARK_HTML : ''}
</section>`,
  );
  return `<!DOCTYPE html>
<html lang="en-GB">
<head><meta charset="utf-8"><title>${escapeHtml(title)}</title><style>${STYLE_SHEET}</style></head>
<body>${sections.join('')}</body>
</html>`;
}
