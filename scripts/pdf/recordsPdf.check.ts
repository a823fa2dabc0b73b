/** Prints the app's HTML in Chromium and checks the PDF files, which it leaves in screenshots/pdf/. */
import assert from 'node:assert/strict';
import { after, before, describe, it } from 'node:test';

import type { Browser, Page } from 'playwright-core';

import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';
import { FOLLOW_LABEL_NOTICE, INDEPENDENCE_NOTICE } from '@/src/models/content/notices';
import { PDF_COLUMNS } from '@/src/models/export/pdf/columns';
import { paginateRecords } from '@/src/models/export/pdf/pagination';
import { buildRecordsHtml } from '@/src/models/export/pdf/recordsHtml';
import { selectRecordsInRange } from '@/src/models/export/recordSelection';
import type { ApplicationRecord } from '@/src/models/records/applicationRecord';

import { buildLimitRecord, buildRandomRecords } from './fixtures';
import { measureHeights, type PrintedPage, printPdf } from './printPdf';
import { launchChromium } from '../launchChromium';

const A4_LANDSCAPE = { width: 842, height: 595 };
const MIN_PRINTER_MARGIN = 18;
const YEAR_RANGE = { startDate: '2027-01-01', endDate: '2027-12-31' };

const DOCUMENTS = [
  { name: '1-record', records: buildApplicationRecords(1), pageCount: 1 },
  { name: '60-records', records: buildApplicationRecords(60), pageCount: 9 },
  { name: 'limit-widest-letters', records: Array(3).fill(buildLimitRecord('W')), pageCount: 3 },
  { name: 'limit-widest-words', records: Array(3).fill(buildLimitRecord('WWWWWWWWWWW ')), pageCount: 3 },
  { name: 'limit-widest-symbols', records: Array(3).fill(buildLimitRecord('@')), pageCount: 3 },
  { name: 'limit-prose', records: Array(3).fill(buildLimitRecord('Told the beekeeper. ')), pageCount: 3 },
];

function buildHtml(records: ApplicationRecord[], hasWatermark = false): string {
  return buildRecordsHtml(selectRecordsInRange(records, YEAR_RANGE), { hasWatermark });
}

function assertIncludes(text: string, expectedText: string): void {
  assert.ok(text.includes(expectedText), `Expected "${expectedText}" in "${text}".`);
}

function countOccurrences(text: string, substring: string): number {
  return text.split(substring).length - 1;
}

describe('application records PDF', () => {
  let browser: Browser;
  let browserPage: Page;
  before(async () => {
    browser = await launchChromium();
    browserPage = await browser.newPage();
  });
  after(() => browser.close());

  for (const { name, records, pageCount } of DOCUMENTS) {
    describe(name, () => {
      let pages: PrintedPage[];
      let freePages: PrintedPage[];
      before(async () => {
        pages = await printPdf(browserPage, buildHtml(records), name);
        freePages = await printPdf(browserPage, buildHtml(records, true), `${name}-free`);
      });

      it(`has ${pageCount} A4 landscape page(s), with or without the watermark`, () => {
        for (const versionPages of [pages, freePages]) {
          assert.deepEqual(
            versionPages.map(({ size }) => size),
            Array(pageCount).fill(A4_LANDSCAPE),
          );
        }
      });

      it('has the column headers on every page', () => {
        const headerText = PDF_COLUMNS.map(({ header }) => header).join(' ');
        pages.forEach(({ text }) => assertIncludes(text, headerText));
      });

      it('has the disclaimer and the page number on every page', () => {
        pages.forEach(({ text }, pageIndex) =>
          assertIncludes(
            text,
            `${INDEPENDENCE_NOTICE} ${FOLLOW_LABEL_NOTICE} Page ${pageIndex + 1} of ${pageCount}`,
          ),
        );
      });

      it('has a diagonal watermark on every page of the free version', () => {
        for (const { text, horizontalText } of freePages) {
          assertIncludes(text.replaceAll(' ', ''), 'freeversion');
          assert.doesNotMatch(horizontalText.replaceAll(' ', ''), /freeversion/);
        }
      });

      it('has no watermark in the full version', () => {
        pages.forEach(({ text }) => assert.doesNotMatch(text.replaceAll(' ', ''), /freeversion/));
      });

      it('leaves the right margin and the last 10% of every page empty', () => {
        for (const { right, bottom } of pages.map(({ textExtent }) => textExtent)) {
          assert.ok(right <= A4_LANDSCAPE.width - MIN_PRINTER_MARGIN, `Text reaches x = ${right} pt.`);
          assert.ok(bottom <= A4_LANDSCAPE.height * 0.9, `Text reaches y = ${bottom} pt.`);
        }
      });
    });
  }

  it('prints every character of a record with every field at its limit', async () => {
    const record = buildLimitRecord('Ŵ');
    const [{ text }] = await printPdf(browserPage, buildHtml([record]), 'limit-accented-letters');

    assert.equal(countOccurrences(text, 'Ŵ'), countOccurrences(JSON.stringify(record), 'Ŵ'));
  });

  it('does not wrap the longest numbers', async () => {
    const [{ text }] = await printPdf(browserPage, buildHtml([buildLimitRecord('x')]), 'limit-numbers');

    assertIncludes(text, '4999.999 kg/ha 49999.99 L/ha 4999999 kg 833.3333 m² 00:00 23:59 23 h 59 min');
  });

  it('prints accents, markup and formulas as text', async () => {
    const record = buildApplicationRecord({ notes: 'Tŷ Gwyn, "14°C"\n<b>dry</b> &amp; =1+1' });
    const [{ text }] = await printPdf(browserPage, buildHtml([record]), 'special-characters');

    assertIncludes(text, 'Tŷ Gwyn, "14°C" <b>dry</b> &amp; =1+1');
  });

  /** Returns each record's estimated height divided by its rendered height. */
  async function measureEstimateRatios(records: ApplicationRecord[]): Promise<number[]> {
    const heights = await measureHeights(browserPage, buildHtml(records), 'tbody');
    return paginateRecords(records)
      .flat()
      .map((layout, index) => layout.height / heights[index]);
  }

  it('never underestimates the height of a random record', async () => {
    const minRatio = Math.min(...(await measureEstimateRatios(buildRandomRecords(500, 1))));

    assert.ok(minRatio >= 1, `The smallest ratio of estimated to rendered height is ${minRatio}.`);
  });

  it('overestimates the height of an ordinary record by at most a quarter', async () => {
    const maxRatio = Math.max(...(await measureEstimateRatios(buildApplicationRecords(60))));

    assert.ok(maxRatio <= 1.25, `The largest ratio of estimated to rendered height is ${maxRatio}.`);
  });
});
