import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { labelPanelSchema } from '@/scripts/content/labelPanelSchema';
import { launchChromium } from '@/scripts/launchChromium';
import { labelPanels } from '@/src/data/labelPanels';

import { captureLabel } from './captureLabel';
import { encodeLabelImage } from './encodeLabelImage';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../src/assets/labels');
const MAX_IMAGE_BYTES = 300_000;

async function renderLabels(): Promise<void> {
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const browser = await launchChromium();
  try {
    for (const panel of labelPanels) {
      const { screenshot, fontSizePx } = await captureLabel(browser, labelPanelSchema.parse(panel));
      const image = await encodeLabelImage(screenshot);
      if (image.length > MAX_IMAGE_BYTES) {
        throw new Error(`${panel.id} encodes to ${image.length} bytes; the limit is ${MAX_IMAGE_BYTES}.`);
      }
      await writeFile(path.join(OUTPUT_DIRECTORY, `${panel.id}.webp`), image);
      console.log(`${panel.id}.webp: ${image.length} bytes, font size ${fontSizePx} px`);
    }
  } finally {
    await browser.close();
  }
}

renderLabels().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
