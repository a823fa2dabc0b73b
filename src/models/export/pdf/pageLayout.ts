/** The dimensions that the style sheet and the pagination share. Lengths are in points (1/72 inch). */

/** A4 landscape. */
export const PDF_PAGE_SIZE = { width: 842, height: 595 };

export const TOP_MARGIN = 24;
export const TITLE_HEIGHT = 30;
export const COLUMN_HEADER_HEIGHT = 40;
export const FOOTER_HEIGHT = 14;

/** WebKit can print about 7% larger than Chromium, so the last 10% of each page stays empty. */
const USABLE_PAGE_HEIGHT = PDF_PAGE_SIZE.height * 0.9;

/** The height that the records of one page can fill. */
export const TABLE_BODY_HEIGHT =
  USABLE_PAGE_HEIGHT - TOP_MARGIN - TITLE_HEIGHT - COLUMN_HEADER_HEIGHT - FOOTER_HEIGHT;

// Multiples of a CSS pixel (0.75 pt), so that table layout does not round them.
export const CELL_PADDING_X = 1.5;
export const CELL_PADDING_Y = 2.25;
export const BORDER_WIDTH = 0.75;

export interface TextSize {
  fontSize: number;
  lineHeight: number;
}

export const REGULAR_TEXT: TextSize = { fontSize: 8, lineHeight: 9.75 };

/** For a record that is taller than a page in `REGULAR_TEXT`. Android's WebView renders nothing smaller. */
export const COMPACT_TEXT: TextSize = { fontSize: 6, lineHeight: 6.75 };
