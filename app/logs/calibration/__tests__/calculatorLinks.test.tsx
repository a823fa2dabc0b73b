import { screen } from '@testing-library/react-native';

import { buildCalibrationEntry } from '@/dev/sampleData/fieldLogs';
import type { CalibrationEntry } from '@/src/models/logs/calibrationEntry';
import { renderApp } from '@/test/renderApp';
import { enterText, openTool, pressButton, pressRow } from '@/test/userActions';

async function openEntry(overrides: Partial<CalibrationEntry>) {
  const { user } = await renderApp({ isPro: true, calibrationEntries: [buildCalibrationEntry(overrides)] });
  await openTool(user, 'Calibration log');
  await pressRow(user, '15 L knapsack');
  return user;
}

it('prefills the Nozzle output calculator', async () => {
  const user = await openEntry({ collectedMl: 450, timeSec: 20 });

  await pressRow(user, 'Nozzle output');

  expect(screen.getByLabelText('Water collected')).toHaveDisplayValue('450');
  expect(screen.getByLabelText('Time')).toHaveDisplayValue('20');
});

it('prefills the Application volume calculator', async () => {
  const user = await openEntry({ collectedMl: 600, timeSec: 30, walkSpeedKmh: 4, swathM: 0.9 });

  await pressRow(user, 'Application volume');

  expect(screen.getByLabelText('Nozzle output')).toHaveDisplayValue('1.2');
  expect(screen.getByLabelText('Forward speed')).toHaveDisplayValue('4');
  expect(screen.getByLabelText('Swath width')).toHaveDisplayValue('0.9');
});

it('uses the speed and swath of the entry when its output is sent on', async () => {
  const user = await openEntry({ walkSpeedKmh: 3.6, swathM: 1.2 });
  await pressRow(user, 'Nozzle output');
  await pressButton(user, 'Calculate');

  await pressButton(user, 'Use in Application volume');

  expect(screen.getByLabelText('Forward speed')).toHaveDisplayValue('3.6');
  expect(screen.getByLabelText('Swath width')).toHaveDisplayValue('1.2');
});

it('clears a previous calculator input for which the entry has no value', async () => {
  const user = await openEntry({ walkSpeedKmh: undefined });
  await pressRow(user, 'Application volume');
  await enterText(user, 'Forward speed', '5');
  await pressButton(user, 'Back');

  await pressRow(user, 'Application volume');

  expect(screen.getByLabelText('Forward speed')).toHaveDisplayValue('');
});
