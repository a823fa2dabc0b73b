import { type Paragraphs, PDF_COLUMNS } from './columns';
import { estimateLineCount } from './lineCount';
import {
  BORDER_WIDTH,
  CELL_PADDING_X,
  CELL_PADDING_Y,
  COMPACT_TEXT,
  REGULAR_TEXT,
  TABLE_BODY_HEIGHT,
  type TextSize,
} from './pageLayout';
import type { ApplicationRecord } from '../../records/applicationRecord';

export interface TableCell {
  paragraphs: string[];
  width: number;
  rowSpan: number;
}

export interface RecordLayout {
  /** One row per product. The first row also holds the cells that span all the rows. */
  rows: TableCell[][];
  /** Whether the record is printed in `COMPACT_TEXT`. */
  isCompact: boolean;
  /** An upper estimate, in points. */
  height: number;
}

function buildCell(paragraphs: Paragraphs, width: number, rowSpan: number): TableCell {
  const singleSpacedParagraphs = paragraphs.map((text = '') => text.replace(/\s+/g, ' '));
  return { paragraphs: singleSpacedParagraphs.filter(Boolean), width, rowSpan };
}

function buildRows(record: ApplicationRecord): TableCell[][] {
  return record.products.map((product, productIndex) =>
    PDF_COLUMNS.flatMap((column) => {
      if ('getProductText' in column) {
        return buildCell(column.getProductText(product), column.width, 1);
      }
      return productIndex === 0
        ? buildCell(column.getRecordText(record), column.width, record.products.length)
        : [];
    }),
  );
}

function estimateCellHeight({ paragraphs, width }: TableCell, { fontSize, lineHeight }: TextSize): number {
  const lineWidth = (width - 2 * CELL_PADDING_X - BORDER_WIDTH) / fontSize;
  const lineCount = paragraphs.reduce((count, text) => count + estimateLineCount(text, lineWidth), 0);
  return lineCount * lineHeight + 2 * CELL_PADDING_Y + BORDER_WIDTH;
}

function estimateRecordHeight(rows: TableCell[][], textSize: TextSize): number {
  const getMaxHeight = (cells: TableCell[]): number =>
    Math.max(0, ...cells.map((cell) => estimateCellHeight(cell, textSize)));
  const stackedHeight = rows.reduce(
    (height, cells) => height + getMaxHeight(cells.filter((cell) => cell.rowSpan === 1)),
    0,
  );
  return Math.max(stackedHeight, getMaxHeight(rows[0].filter((cell) => cell.rowSpan > 1)));
}

function layOutRecord(record: ApplicationRecord): RecordLayout {
  const rows = buildRows(record);
  const regularHeight = estimateRecordHeight(rows, REGULAR_TEXT);
  return regularHeight <= TABLE_BODY_HEIGHT
    ? { rows, isCompact: false, height: regularHeight }
    : { rows, isCompact: true, height: estimateRecordHeight(rows, COMPACT_TEXT) };
}

/** Divides `records` into pages, in order, without splitting a record. */
export function paginateRecords(records: readonly ApplicationRecord[]): RecordLayout[][] {
  const pages: RecordLayout[][] = [];
  let remainingHeight = 0;
  for (const record of records) {
    const layout = layOutRecord(record);
    if (layout.height > remainingHeight) {
      pages.push([]);
      remainingHeight = TABLE_BODY_HEIGHT;
    }
    pages[pages.length - 1].push(layout);
    remainingHeight -= layout.height;
  }
  return pages;
}
