import { readFile } from 'node:fs/promises';

import type { Page } from 'playwright-core';

import { buildPopulatedUser } from '@/dev/sampleData/populatedUser';

import { openTab, openTool, pressButton, type Scene } from '../scene';

async function chooseFile(page: Page, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose/);
  await (await fileChooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

export const backupScenes: Scene[] = [
  {
    name: 'backup',
    user: buildPopulatedUser(),
    async runSteps(page, captureScreen) {
      await openTab(page, 'Settings');
      await pressButton(page, /^Back up/);
      await captureScreen('contents');
      const download = page.waitForEvent('download');
      await pressButton(page, 'Save backup file');
      const backupBytes = await readFile(await (await download).path());
      await captureScreen('confirm');

      await page.evaluate('localStorage.clear()');
      await page.reload();
      await pressButton(page, 'Restore from a backup');
      await captureScreen('restore');
      await chooseFile(page, backupBytes.subarray(0, 100));
      await captureScreen('restore-error');
      await chooseFile(page, backupBytes);
      await captureScreen('restore-preview');
      await pressButton(page, /^Restore$/);
      await openTool(page, 'Application records');
      await captureScreen('restored-records');
    },
  },
];
