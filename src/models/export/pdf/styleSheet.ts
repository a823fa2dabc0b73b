import { lightColors } from '@/src/themes/colors';

import { PDF_COLUMNS } from './columns';
import {
  BORDER_WIDTH,
  CELL_PADDING_X,
  CELL_PADDING_Y,
  COLUMN_HEADER_HEIGHT,
  COMPACT_TEXT,
  FOOTER_HEIGHT,
  PDF_PAGE_SIZE,
  REGULAR_TEXT,
  TABLE_BODY_HEIGHT,
  TITLE_HEIGHT,
  TOP_MARGIN,
} from './pageLayout';

const TABLE_WIDTH = PDF_COLUMNS.reduce((width, column) => width + column.width, BORDER_WIDTH);
const SIDE_MARGIN = Math.floor((PDF_PAGE_SIZE.width - TABLE_WIDTH) / 2);

/**
 * WebKit ignores `@page` margins, so the margins are the padding of each section. Widths are absolute, so text
 * wraps at the same words at any print scale. Nothing has a maximum height, so nothing can be clipped.
 */
export const STYLE_SHEET = `
@page { size: ${PDF_PAGE_SIZE.width}pt ${PDF_PAGE_SIZE.height}pt; margin: 0; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; }
body {
  margin: 0;
  color: ${lightColors.onSurface};
  font: ${REGULAR_TEXT.fontSize}pt/${REGULAR_TEXT.lineHeight}pt Arial, sans-serif;
}
h1, p { margin: 0; }
section { position: relative; width: ${TABLE_WIDTH}pt; padding: ${TOP_MARGIN}pt ${SIDE_MARGIN}pt 0; }
section + section { break-before: page; }
header { min-height: ${TITLE_HEIGHT}pt; }
h1 { color: ${lightColors.primary}; font-size: 12pt; line-height: 15pt; }
.records { min-height: ${COLUMN_HEADER_HEIGHT + TABLE_BODY_HEIGHT}pt; }
table { width: ${TABLE_WIDTH}pt; table-layout: fixed; border-collapse: collapse; }
th, td {
  padding: ${CELL_PADDING_Y}pt ${CELL_PADDING_X}pt;
  border: ${BORDER_WIDTH}pt solid ${lightColors.outline};
  text-align: left;
  vertical-align: top;
  overflow-wrap: break-word;
}
th { background: ${lightColors.tint}; font-size: 7pt; line-height: 8.25pt; }
.compact { font-size: ${COMPACT_TEXT.fontSize}pt; line-height: ${COMPACT_TEXT.lineHeight}pt; }
footer { display: flex; justify-content: space-between; align-items: flex-end; min-height: ${FOOTER_HEIGHT}pt; }
.watermark {
  position: absolute;
  top: 45%;
  left: 15%;
  right: 15%;
  transform: rotate(-25deg);
  opacity: 0.14;
  font-size: 90pt;
  font-weight: bold;
  line-height: 1;
  text-align: center;
}`;
