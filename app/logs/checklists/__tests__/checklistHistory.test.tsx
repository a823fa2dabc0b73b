import { screen } from '@testing-library/react-native';

import { buildChecklistRun, buildChecklistRuns } from '@/dev/sampleData/fieldLogs';
import type { ChecklistRun } from '@/src/models/logs/checklistRun';
import { renderApp } from '@/test/renderApp';
import { openTool, pressRow } from '@/test/userActions';

async function openHistory(checklistRuns: ChecklistRun[]) {
  const { user } = await renderApp({ checklistRuns });
  await openTool(user, 'Pre-use checklist');
  await pressRow(user, 'History');
}

it('shows the empty state when there are no runs', async () => {
  await openHistory([]);

  expect(screen.getByText('Add your first record')).toBeOnTheScreen();
});

it('lists only the runs of this checklist, newest first', async () => {
  await openHistory(buildChecklistRuns(4));

  expect(screen.getAllByText(/Jun 2027/).map((title) => title.props.children)).toEqual([
    '15 Jun 2027, 10:00',
    '12 Jun 2027, 10:00',
  ]);
});

it('names an item that was left unticked', async () => {
  await openHistory([buildChecklistRun({ untickedItemIds: ['preuse-07'] })]);

  expect(screen.getByText('15 of 16 ticked. Not ticked:')).toBeOnTheScreen();
  expect(screen.getByText('Check the straps and their fixings.')).toBeOnTheScreen();
});

it('keeps a run complete when items were added to the checklist after it', async () => {
  await openHistory([buildChecklistRun({ tickedItemIds: ['preuse-01', 'preuse-02'] })]);

  expect(screen.getByText('All 2 ticked')).toBeOnTheScreen();
});

it('warns when a page of runs is invalid', async () => {
  await openHistory([buildChecklistRun({ completedAt: 'invalid' })]);

  expect(screen.getByText('Some saved checklists could not be read')).toBeOnTheScreen();
});
