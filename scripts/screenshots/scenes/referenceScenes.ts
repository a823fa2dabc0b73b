import { referenceCards } from '@/src/data/referenceCards';

import { openTool, pressButton, pressRadio, type Scene } from '../scene';

export const referenceScenes: Scene[] = [
  {
    name: 'reference',
    user: { isPro: true },
    async runSteps(page, captureScreen) {
      await openTool(page, 'Reference cards');
      await captureScreen('list');
      for (const card of referenceCards) {
        await pressButton(page, `${card.title}, ${card.summary}`);
        await captureScreen(card.id);
        await pressButton(page, /^Back$/);
      }
      await pressButton(page, 'Spills and first aid');
      await pressRadio(page, 'Spill');
      await captureScreen('spill');
      await pressButton(page, /^Back$/);
      await pressButton(page, 'Glossary');
      await page.getByPlaceholder('Search terms').fill('dose');
      await captureScreen('glossary-search');
      await page.getByPlaceholder('Search terms').fill('helicopter');
      await captureScreen('glossary-empty');
    },
  },
];
