import { buildTopicAttempts } from '@/dev/sampleData/attempts';
import { buildFinishedMockTests, buildRunningMockTest } from '@/dev/sampleData/mockTests';
import { getLabelPanel } from '@/src/data/labelPanels';
import { getTopicQuestions } from '@/src/data/questionBank';

import { openTab, pressButton, pressRadio, type Scene, scrollDown } from '../scene';

const returningUser = {
  isPro: true,
  testDates: { pesticide: '2027-06-25' },
  attempts: [...buildTopicAttempts('pa1-01', 14, 2), ...buildTopicAttempts('pa1-02', 6, 4)],
  mockTests: buildFinishedMockTests(6),
};

export const reviseScenes: Scene[] = [
  {
    name: 'revise-new',
    user: { route: null },
    async runSteps(page, captureScreen) {
      await captureScreen('welcome');
      await pressRadio(page, /^Both/);
      await captureScreen('home');
      await pressButton(page, /^Progress/);
      await captureScreen('progress');
      await pressButton(page, /^Back$/);
      await pressButton(page, /^Knapsack parts/);
      await captureScreen('question');
      for (const question of getTopicQuestions('pa6a-01')) {
        await pressRadio(page, `A: ${question.options[0]}`);
        await pressButton(page, /^Next$/);
      }
      await captureScreen('summary');
      await page.reload();
      await page.getByRole('button', { name: '15/15 answered' }).scrollIntoViewIfNeeded();
      await captureScreen('topics');
      await openTab(page, 'Settings');
      await captureScreen('settings');
      await scrollDown(page, 2000);
      await captureScreen('about');
      await pressButton(page, /^Route/);
      await captureScreen('change-route');
    },
  },
  {
    name: 'revise-plan',
    user: returningUser,
    async runSteps(page, captureScreen) {
      await captureScreen('home');
      await pressButton(page, /^Progress/);
      await captureScreen('progress');
      await scrollDown(page, 2000);
      await captureScreen('chart');
      await pressButton(page, /^Back$/);
      await pressButton(page, /^Reading the label/);
      await captureScreen('label-question');
      await pressRadio(page, /^A: /);
      await captureScreen('feedback');
      await pressButton(page, /^Back$/);
      await pressButton(page, 'Search questions');
      await captureScreen('search-empty');
      await page.getByPlaceholder('Search by word').fill('nitrile');
      await captureScreen('search');
      await page.getByPlaceholder('Search by word').fill('zzz');
      await captureScreen('search-no-match');
      await pressButton(page, /^Back$/);
      await pressButton(page, /^Calculation practice/);
      await captureScreen('calculation-list');
      await pressButton(page, /^Product per tank/);
      await pressRadio(page, /^B: /);
      await captureScreen('calculation');
    },
  },
  {
    name: 'revise-label',
    user: { route: 'pa1' },
    async runSteps(page, captureScreen) {
      await pressButton(page, /^Label drills/);
      await captureScreen('list');
      await pressButton(page, getLabelPanel('label-01').tradeName);
      await captureScreen('drill');
      await pressButton(page, 'Open the training label');
      await captureScreen('viewer');
      await pressButton(page, 'Zoom in');
      await captureScreen('zoomed');
      await pressButton(page, 'Read as text');
      await captureScreen('text');
    },
  },
  {
    name: 'revise-mock',
    user: { isPro: true, mockTests: [buildRunningMockTest({ correctCount: 28, incorrectCount: 4 })] },
    async runSteps(page, captureScreen) {
      await captureScreen('resume');
      await pressButton(page, 'Resume');
      await pressRadio(page, /^B: /);
      await pressButton(page, /^Flag$/);
      await captureScreen('run');
      await pressButton(page, 'All questions');
      await captureScreen('grid');
      await pressButton(page, 'Finish');
      await captureScreen('submit');
      await pressButton(page, 'Submit');
      await captureScreen('result');
      await pressRadio(page, /^Wrong/);
      await scrollDown(page, 300);
      await captureScreen('review');
      await pressButton(page, 'Done');
      await pressButton(page, /^Mock test/);
      await captureScreen('setup');
    },
  },
  {
    name: 'revise-newer-format',
    user: { formatVersion: 2 },
    runSteps: (_page, captureScreen) => captureScreen('launch'),
  },
  {
    name: 'revise-unreadable',
    user: { attempts: [{}] },
    runSteps: (_page, captureScreen) => captureScreen('home'),
  },
];
