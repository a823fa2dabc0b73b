import type { Browser, Page } from 'playwright-core';

import type { LabelPanel } from '@/src/models/content/labelPanel';

import { buildLabelHtml } from './labelHtml';

const DEVICE_SCALE_FACTOR = 2;
const MAX_FONT_SIZE_PX = 18;
const MIN_FONT_SIZE_PX = 12;
const FONT_SIZE_STEP_PX = 0.125;

interface LabelCapture {
  screenshot: Buffer;
  fontSizePx: number;
}

/** Applies and returns the largest root font size, in CSS pixels, at which the label fits the viewport. */
async function fitFontSize(page: Page, panelId: string): Promise<number> {
  for (let fontSizePx = MAX_FONT_SIZE_PX; fontSizePx >= MIN_FONT_SIZE_PX; fontSizePx -= FONT_SIZE_STEP_PX) {
    const hasOverflow = await page.evaluate((sizePx) => {
      const root = document.documentElement;
      root.style.fontSize = `${sizePx}px`;
      return root.scrollHeight > window.innerHeight || root.scrollWidth > window.innerWidth;
    }, fontSizePx);
    if (!hasOverflow) {
      return fontSizePx;
    }
  }
  throw new Error(`${panelId} overflows at font size ${MIN_FONT_SIZE_PX} px; increase its height.`);
}

/** Returns a PNG screenshot of `panel` that measures `panel.width` × `panel.height` pixels. */
export async function captureLabel(browser: Browser, panel: LabelPanel): Promise<LabelCapture> {
  const page = await browser.newPage({
    viewport: { width: panel.width / DEVICE_SCALE_FACTOR, height: panel.height / DEVICE_SCALE_FACTOR },
    deviceScaleFactor: DEVICE_SCALE_FACTOR,
  });
  try {
    await page.setContent(buildLabelHtml(panel));
    await page.evaluate(() => document.fonts.ready);
    const fontSizePx = await fitFontSize(page, panel.id);
    return { screenshot: await page.screenshot(), fontSizePx };
  } finally {
    await page.close();
  }
}
