import type { Page } from 'playwright-core';

import { enterText, openTool, pressButton, pressRadio, type Scene, scrollDown } from '../scene';

async function submitInputs(page: Page, textsByLabel: Record<string, string>): Promise<void> {
  for (const [label, text] of Object.entries(textsByLabel)) {
    await enterText(page, label, text);
  }
  await pressButton(page, /^Calculate$/);
}

export const calculatorScenes: Scene[] = [
  {
    name: 'calculator',
    user: { isPro: true },
    async runSteps(page, captureScreen) {
      await openTool(page, 'Spray calculators');
      await captureScreen('list');
      await pressButton(page, /^Application volume/);
      await submitInputs(page, { 'Nozzle output': '1,250', 'Forward speed': '40' });
      await captureScreen('errors');
      await submitInputs(page, { 'Nozzle output': '1.2', 'Forward speed': '4', 'Swath width': '1' });
      await captureScreen('application-volume');
      await pressButton(page, 'Use in Product per tank');
      await captureScreen('product-per-tank');
      await pressRadio(page, 'As a dilution');
      await captureScreen('dilution');
      await submitInputs(page, {
        'Product on the label': '60',
        'Water on the label': '10',
        'Tank fill': '15',
      });
      await captureScreen('dilution-result');
    },
  },
  {
    name: 'calculator-tank-mix',
    user: { isPro: true },
    async runSteps(page, captureScreen) {
      await openTool(page, 'Spray calculators');
      await pressButton(page, /^Tank mix/);
      await captureScreen('empty');
      await pressRadio(page, /^g\/ha/);
      await enterText(page, 'Product 1 dose', '30');
      await pressButton(page, 'Add another product');
      await scrollDown(page, 2000);
      await captureScreen('products');
      await submitInputs(page, {
        'Tank fill': '15',
        'Application volume': '200',
        'Area (optional)': '2500',
        'Product 2 dose': '5',
      });
      await captureScreen('result');
      await scrollDown(page, 700);
      await captureScreen('working');
      await submitInputs(page, {
        'Product 1 name (optional)': 'Sample Selective Granule Extra 500 WG',
        'Product 2 dose': '150',
      });
      await captureScreen('high-dose');
    },
  },
];
