import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';

import { openTool, pressButton, pressRadio, type Scene } from '../scene';

export const exportScenes: Scene[] = [
  {
    name: 'export-full',
    user: { isPro: true, applicationRecords: buildApplicationRecords(120) },
    async runSteps(page, captureScreen) {
      await openTool(page, 'Application records');
      await pressButton(page, /^Export$/);
      await captureScreen('period');
      await pressButton(page, /^Holding/);
      await captureScreen('holdings');
      await pressButton(page, /^Tŷ Gwyn Farm/);
      await pressRadio(page, 'This month');
      await captureScreen('one-holding');
      await pressButton(page, /^End date/);
      await page.locator('input[type=date]').fill('2027-05-01');
      await pressButton(page, 'Done');
      await captureScreen('reversed-range');
    },
  },
  {
    name: 'export-free',
    user: { applicationRecords: [buildApplicationRecord({ date: '2027-05-20' })] },
    async runSteps(page, captureScreen) {
      await openTool(page, 'Application records');
      await pressButton(page, /^Export$/);
      await pressRadio(page, 'This month');
      await captureScreen('empty-period');
      await pressButton(page, 'Back');
      await pressButton(page, /^Mill Lane/);
      await pressButton(page, 'Export this record');
      await captureScreen('one-record');
    },
  },
];
