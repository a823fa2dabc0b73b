import { buildSubscriberData } from '@/dev/sampleData/subscription';

import { openTab, pressButton, pressRadio, type Scene, scrollDown } from '../scene';

export const subscriptionScenes: Scene[] = [
  {
    name: 'subscription',
    user: {},
    async runSteps(page, captureScreen) {
      await openTab(page, 'Settings');
      await pressButton(page, 'See the full version');
      await captureScreen('paywall');
      await pressButton(page, 'Terms of use');
      await captureScreen('terms');
      await pressButton(page, /^Back$/);
      await pressButton(page, 'Privacy policy');
      await captureScreen('privacy');
      await pressButton(page, /^Back$/);
      await pressButton(page, 'Restore purchases');
      await captureScreen('no-purchases');
      await pressRadio(page, /^Yearly/);
      await scrollDown(page, 1000);
      await captureScreen('plans');
      await pressButton(page, /^Buy for/);
      await captureScreen('active');
    },
  },
  {
    name: 'subscription-lapsed',
    user: buildSubscriberData(new Date('2026-05-01T09:00:00.000Z')),
    async runSteps(page, captureScreen) {
      await openTab(page, 'Settings');
      await captureScreen('settings');
    },
  },
];
