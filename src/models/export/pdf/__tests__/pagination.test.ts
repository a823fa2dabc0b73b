import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';
import { buildLimitRecord, buildRandomRecords } from '@/scripts/pdf/fixtures';

import { TABLE_BODY_HEIGHT } from '../pageLayout';
import { paginateRecords } from '../pagination';

describe('paginateRecords', () => {
  const records = buildRandomRecords(200, 1);

  it('lays out every record once, in order, with one row per product', () => {
    const rowCounts = paginateRecords(records)
      .flat()
      .map(({ rows }) => rows.length);

    expect(rowCounts).toEqual(records.map(({ products }) => products.length));
  });

  it('fills no page beyond the table height', () => {
    const pageHeights = paginateRecords(records).map((page) =>
      page.reduce((sum, { height }) => sum + height, 0),
    );

    expect(Math.max(...pageHeights)).toBeLessThanOrEqual(TABLE_BODY_HEIGHT);
  });

  it('keeps the regular text size for a record filled with the widest letter', () => {
    expect(paginateRecords([buildLimitRecord('W')])[0][0].isCompact).toBe(false);
  });

  it('uses the compact text size only for the record that is taller than a page', () => {
    const layouts = paginateRecords([buildLimitRecord('✅'), buildApplicationRecord()]).flat();

    expect(layouts.map(({ isCompact }) => isCompact)).toEqual([true, false]);
  });
});
