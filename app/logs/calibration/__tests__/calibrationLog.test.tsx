import { screen } from '@testing-library/react-native';

import type { MemoryServicesOptions } from '@/dev/createMemoryServices';
import { buildCalibrationEntries, buildCalibrationEntry } from '@/dev/sampleData/fieldLogs';
import { queryPaywallHeader } from '@/test/billing/paywallActions';
import { relaunchApp, renderApp } from '@/test/renderApp';
import { enterText, openTool, pressButton, pressRow } from '@/test/userActions';

async function openCalibrationLog(options?: MemoryServicesOptions) {
  const app = await renderApp(options);
  await openTool(app.user, 'Calibration log');
  return app;
}

function getEntryRows() {
  return screen.getAllByRole('button', { name: /L\/min at/ });
}

it('shows the empty state when the log is empty', async () => {
  await openCalibrationLog();

  expect(screen.getByText('Add your first record')).toBeOnTheScreen();
});

it('shows the derived output while the user types', async () => {
  const { user } = await openCalibrationLog();
  await pressButton(user, 'Add calibration');

  await enterText(user, 'Water collected', '600');
  await enterText(user, 'Collection time', '30');

  expect(screen.getByText('1.20 L/min')).toBeOnTheScreen();
});

it('lists a saved entry with its derived output after a relaunch', async () => {
  const { user, services } = await openCalibrationLog();
  await pressButton(user, 'Add calibration');
  await enterText(user, 'Sprayer', 'Knapsack 2');
  await enterText(user, 'Nozzle', 'Red fan');
  await enterText(user, 'Pressure', '1,5');
  await enterText(user, 'Water collected', '500');
  await enterText(user, 'Collection time', '35');
  await pressButton(user, 'Save');

  await relaunchApp(services);
  await openTool(user, 'Calibration log');

  expect(getEntryRows()[0]).toHaveAccessibleName('Knapsack 2, Red fan, 15 Jun 2027 · 0.86 L/min at 1.5 bar');
});

it('derives the output again after an edit', async () => {
  const { user } = await openCalibrationLog({ calibrationEntries: [buildCalibrationEntry()] });
  await pressRow(user, '15 L knapsack');
  await pressButton(user, 'Edit');

  await enterText(user, 'Collection time', '60');
  await pressButton(user, 'Save');

  expect(screen.getByRole('header', { name: 'Calibration' })).toBeOnTheScreen();
  expect(screen.getByText('0.60 L/min')).toBeOnTheScreen();
});

it('lists entries by date, newest first', async () => {
  const calibrationEntries = ['2027-05-02', '2027-06-03', '2027-04-01'].map((date) =>
    buildCalibrationEntry({ id: date, date }),
  );

  await openCalibrationLog({ calibrationEntries });

  expect(getEntryRows().map((row) => row.props.accessibilityLabel)).toEqual(
    ['3 Jun', '2 May', '1 Apr'].map((date) => expect.stringContaining(date)),
  );
});

describe('for a free user', () => {
  it('shows how many of the three entries are used', async () => {
    await openCalibrationLog({ calibrationEntries: buildCalibrationEntries(2) });

    expect(screen.getByText(/^2 of 3/)).toBeOnTheScreen();
  });

  it('opens the paywall in place of a fourth entry', async () => {
    const { user } = await openCalibrationLog({ calibrationEntries: buildCalibrationEntries(3) });

    await pressButton(user, 'Add calibration');

    expect(queryPaywallHeader()).toBeOnTheScreen();
  });

  it('keeps entries over the limit editable', async () => {
    const { user } = await openCalibrationLog({ calibrationEntries: buildCalibrationEntries(5) });
    await pressRow(user, '5 L compression sprayer');
    await pressButton(user, 'Edit');

    await enterText(user, 'Nozzle', 'Green cone');
    await pressButton(user, 'Save');

    expect(screen.getByLabelText('Nozzle, Green cone')).toBeOnTheScreen();
  });

  it.each(['Nozzle output', 'Application volume'])('opens the paywall in place of %s', async (title) => {
    const { user } = await openCalibrationLog({ calibrationEntries: [buildCalibrationEntry()] });
    await pressRow(user, '15 L knapsack');

    await pressRow(user, title);

    expect(queryPaywallHeader()).toBeOnTheScreen();
  });
});

describe('for a subscriber', () => {
  it('opens the editor for a fourth entry', async () => {
    const { user } = await openCalibrationLog({
      isPro: true,
      calibrationEntries: buildCalibrationEntries(3),
    });

    await pressButton(user, 'Add calibration');

    expect(screen.getByRole('header', { name: 'New calibration' })).toBeOnTheScreen();
  });
});
