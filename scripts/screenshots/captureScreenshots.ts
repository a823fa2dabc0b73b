/** Usage: npm run screenshots -- [scene name prefix] [--small] */
import { parseArgs } from 'node:util';

import type { Browser, ViewportSize } from 'playwright-core';

import { buildStorageEntries } from '@/dev/sampleData/buildStorageEntries';
import { buildUserData, SAMPLE_NOW } from '@/dev/sampleData/user';

import { launchChromium } from '../launchChromium';
import { startDevServer } from './devServer';
import type { Scene } from './scene';
import { allScenes } from './scenes';

const STANDARD_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };
/** The first page load waits for Metro to build the bundle. */
const PAGE_LOAD_TIMEOUT_MS = 540_000;
const ANIMATION_DURATION_MS = 400;

async function captureScene(
  browser: Browser,
  url: string,
  viewport: ViewportSize,
  scene: Scene,
): Promise<void> {
  // In the browser, AsyncStorage is localStorage.
  const localStorage = buildStorageEntries(buildUserData(scene.user, SAMPLE_NOW)).map(([name, value]) => ({
    name,
    value,
  }));
  const page = await browser.newPage({
    viewport,
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    storageState: { cookies: [], origins: [{ origin: url, localStorage }] },
  });
  page.on('pageerror', (error) => {
    console.error(`Scene "${scene.name}" threw: ${error.message}`);
    process.exitCode = 1;
  });
  await page.clock.setSystemTime(SAMPLE_NOW);
  await page.goto(url, { timeout: PAGE_LOAD_TIMEOUT_MS });
  await page.getByRole('heading').first().waitFor();

  await scene.runSteps(page, async (name) => {
    // Removes the hover highlight from the last control pressed.
    await page.mouse.move(0, 0);
    for (const colorScheme of ['dark', 'light'] as const) {
      const path = `screenshots/${viewport.width}x${viewport.height}/${colorScheme}/${scene.name}-${name}.png`;
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(ANIMATION_DURATION_MS);
      await page.screenshot({ path, animations: 'disabled' });
      console.log(path);
    }
  });
  await page.close();
}

async function captureScreenshots(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { small: { type: 'boolean' } },
    allowPositionals: true,
  });
  const scenes = allScenes.filter((scene) => scene.name.startsWith(positionals[0] ?? ''));
  const browser = await launchChromium();
  const { url, serverProcess } = await startDevServer();
  try {
    for (const scene of scenes) {
      await captureScene(browser, url, values.small ? SMALL_VIEWPORT : STANDARD_VIEWPORT, scene);
    }
  } finally {
    serverProcess.kill();
    await browser.close();
  }
}

void captureScreenshots();
