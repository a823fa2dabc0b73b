import { screen } from '@testing-library/react-native';

import { buildCalibrationEntry } from '@/dev/sampleData/fieldLogs';
import { renderApp } from '@/test/renderApp';
import { getRow, openTool, pressButton, pressRow } from '@/test/userActions';

async function openDeleteDialog() {
  const app = await renderApp({ calibrationEntries: [buildCalibrationEntry()] });
  await openTool(app.user, 'Calibration log');
  await pressRow(app.user, '15 L knapsack');
  await pressButton(app.user, 'Delete');
  return app;
}

it('deletes the entry on confirmation and returns to the list', async () => {
  const { user } = await openDeleteDialog();

  await pressButton(user, 'Delete entry');

  expect(screen.getByText('Add your first record')).toBeOnTheScreen();
});

it('keeps the entry on Cancel', async () => {
  const { user } = await openDeleteDialog();

  await pressButton(user, 'Cancel');
  await pressButton(user, 'Back');

  expect(getRow('15 L knapsack')).toBeOnTheScreen();
});

it('reports a failed delete and keeps the entry', async () => {
  const { user, services } = await openDeleteDialog();
  services.storage.injectFailure('write');

  await pressButton(user, 'Delete entry');

  expect(screen.getByText('Could not delete the entry. Try again.')).toBeOnTheScreen();
  expect(screen.getByText('1.20 L/min')).toBeOnTheScreen();
});
