import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';

import { enterText, openTool, pressButton, type Scene, scrollDown } from '../scene';

const SCROLL_STEP_PX = 640;

export const recordScenes: Scene[] = [
  {
    name: 'records-new',
    user: {},
    async runSteps(page, captureScreen) {
      await openTool(page, 'Application records');
      await captureScreen('empty');
      await pressButton(page, 'Add record');
      await pressButton(page, 'Save record');
      await captureScreen('errors');
      await enterText(page, 'Area treated', '1,2');
      await captureScreen('small-area');
      await enterText(page, 'Area treated', '350');
      await enterText(page, 'Product', 'Sample Total 360');
      await enterText(page, 'Dose', '5');
      await enterText(page, 'Total used', '2000');
      await scrollDown(page, SCROLL_STEP_PX / 2);
      await captureScreen('typed-total');
      await pressButton(page, /^Back$/);
      await captureScreen('draft');
      await pressButton(page, 'Add record');
      await captureScreen('draft-conflict');
      await pressButton(page, 'Continue');
      await enterText(page, 'Operator', 'Sample Operator');
      await pressButton(page, 'Save record');
      await captureScreen('incomplete');
    },
  },
  {
    name: 'records',
    user: { applicationRecords: buildApplicationRecords(3) },
    async runSteps(page, captureScreen) {
      await openTool(page, 'Application records');
      await captureScreen('list');
      await pressButton(page, /^Tŷ Gwyn Farm/);
      await captureScreen('details');
      await pressButton(page, 'Delete record');
      await captureScreen('delete');
      await pressButton(page, 'Cancel');
      await pressButton(page, /^Repeat job$/);
      await pressButton(page, 'Start time: now');
      await pressButton(page, 'End time: now');
      for (let pageNumber = 1; pageNumber <= 6; pageNumber += 1) {
        await captureScreen(`editor-${pageNumber}`);
        await scrollDown(page, SCROLL_STEP_PX);
      }
      await pressButton(page, 'Save record');
      await captureScreen('time-error');
    },
  },
  {
    name: 'records-past',
    user: { applicationRecords: [buildApplicationRecord({ date: '2027-06-01' })] },
    async runSteps(page, captureScreen) {
      await openTool(page, 'Application records');
      await pressButton(page, /^Mill Lane/);
      await pressButton(page, 'Edit');
      await captureScreen('editor');
    },
  },
];
