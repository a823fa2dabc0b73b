import { execFileSync } from 'node:child_process';

import type { Page } from 'playwright-core';

const OUTPUT_DIRECTORY = 'screenshots/pdf';
const POINTS_PER_CSS_PIXEL = 0.75;
const MAX_POPPLER_OUTPUT_BYTES = 64 * 1024 * 1024;

export interface PrintedPage {
  /** In whole points. */
  size: { width: number; height: number };
  /** All the text in drawing order, with single spaces. */
  text: string;
  /** `text` without any diagonal text. */
  horizontalText: string;
  /** The largest coordinates that any word reaches, in points from the top left. */
  textExtent: { right: number; bottom: number };
}

function runPoppler(command: 'pdfinfo' | 'pdftotext', args: string[]): string {
  return execFileSync(command, args, { encoding: 'utf8', maxBuffer: MAX_POPPLER_OUTPUT_BYTES });
}

function readPageTexts(path: string, options: string[] = []): string[] {
  return runPoppler('pdftotext', ['-raw', ...options, path, '-'])
    .split('\f')
    .map((text) => text.replace(/\s+/g, ' '));
}

function getMaxAttribute(markup: string, attributeName: string): number {
  const matches = markup.matchAll(new RegExp(`${attributeName}="([\\d.]+)"`, 'g'));
  return Math.max(...[...matches].map(([, value]) => Number(value)));
}

function readPages(path: string): PrintedPage[] {
  const sizes = runPoppler('pdfinfo', ['-l', '-1', path]).matchAll(/size: +([\d.]+) x ([\d.]+) pts/g);
  const texts = readPageTexts(path);
  const horizontalTexts = readPageTexts(path, ['-nodiag']);
  const wordBoxes = runPoppler('pdftotext', ['-bbox', path, '-']).split('</page>');
  return [...sizes].map(([, width, height], pageIndex) => ({
    size: { width: Math.round(Number(width)), height: Math.round(Number(height)) },
    text: texts[pageIndex],
    horizontalText: horizontalTexts[pageIndex],
    textExtent: {
      right: getMaxAttribute(wordBoxes[pageIndex], 'xMax'),
      bottom: getMaxAttribute(wordBoxes[pageIndex], 'yMax'),
    },
  }));
}

/** Prints `html` to `<OUTPUT_DIRECTORY>/<baseName>.pdf` and reads the file back with Poppler. */
export async function printPdf(page: Page, html: string, baseName: string): Promise<PrintedPage[]> {
  const path = `${OUTPUT_DIRECTORY}/${baseName}.pdf`;
  await page.setContent(html);
  await page.pdf({ path, preferCSSPageSize: true });
  return readPages(path);
}

/** Returns the rendered height, in points, of each element of `html` that matches `selector`. */
export async function measureHeights(page: Page, html: string, selector: string): Promise<number[]> {
  await page.setContent(html);
  const pixelHeights = await page
    .locator(selector)
    .evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().height));
  return pixelHeights.map((height) => height * POINTS_PER_CSS_PIXEL);
}
