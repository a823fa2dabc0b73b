import {
  buildCalibrationEntries,
  buildChecklistRun,
  buildChecklistRuns,
  buildCpdEntries,
  buildCpdScheme,
} from '@/dev/sampleData/fieldLogs';

import { enterText, openTab, openTool, pressButton, type Scene } from '../scene';

export const logScenes: Scene[] = [
  {
    name: 'logs-calibration',
    user: { calibrationEntries: buildCalibrationEntries(2) },
    async runSteps(page, captureScreen) {
      await openTab(page, 'Tools');
      await captureScreen('tools');
      await pressButton(page, 'Calibration log');
      await captureScreen('list');
      await pressButton(page, '15 L knapsack');
      await captureScreen('entry');
      await pressButton(page, 'Edit');
      await captureScreen('editor');
      await enterText(page, 'Walking speed', '40');
      await pressButton(page, 'Save');
      await captureScreen('error');
      await pressButton(page, /^Back$/);
      await captureScreen('discard');
    },
  },
  {
    name: 'logs-cpd',
    user: { route: 'rodent', isPro: true, cpdEntries: buildCpdEntries(8), cpdScheme: buildCpdScheme() },
    async runSteps(page, captureScreen) {
      await openTool(page, 'CPD log');
      await captureScreen('list');
      await pressButton(page, 'Your scheme');
      await captureScreen('scheme');
      await pressButton(page, /^Back$/);
      await pressButton(page, 'Annual operator training');
      await captureScreen('entry');
      await pressButton(page, 'Edit');
      await captureScreen('editor');
    },
  },
  {
    name: 'logs-empty',
    user: { route: 'rodent', isPro: true },
    async runSteps(page, captureScreen) {
      await openTool(page, 'CPD log');
      await captureScreen('cpd');
      await pressButton(page, /^Back$/);
      await captureScreen('rodenticide-tools');
      await pressButton(page, 'Calibration log');
      await captureScreen('calibration');
    },
  },
  {
    name: 'logs-checklist',
    user: {
      checklistTicks: {
        preuse: { runId: 'open-run', tickedItemIds: ['preuse-01'], startDate: '2027-06-14' },
      },
      checklistRuns: [
        ...buildChecklistRuns(6),
        buildChecklistRun({ id: 'incomplete-run', untickedItemIds: ['preuse-04', 'preuse-16'] }),
      ],
    },
    async runSteps(page, captureScreen) {
      await openTool(page, 'Pre-use checklist');
      await page.getByRole('checkbox', { name: 'Check your COSHH' }).click();
      await captureScreen('ticks');
      await pressButton(page, /^Save$/);
      await captureScreen('partial-save');
      await pressButton(page, 'Cancel');
      await pressButton(page, 'History');
      await captureScreen('history');
    },
  },
];
