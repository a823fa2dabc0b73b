import { openTab, pressButton, pressRadio, type Scene } from '../scene';

export const reviseScenes: Scene[] = [
  {
    name: 'start',
    user: { route: null },
    async runSteps(page, captureScreen) {
      await captureScreen('welcome');
      await pressRadio(page, /^Both/);
      await captureScreen('revise');
      await openTab(page, 'Settings');
      await captureScreen('settings');
      await pressButton(page, /^Route/);
      await captureScreen('change-route');
    },
  },
];
