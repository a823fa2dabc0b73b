import { screen } from '@testing-library/react-native';

import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';
import { openRecordList, readStoredRecords, SAMPLE_HOLDING } from '@/test/recordActions';
import { renderApp } from '@/test/renderApp';
import { enterText, getRow, openTool, pressButton, pressRow } from '@/test/userActions';

function getListedHoldings() {
  return screen
    .queryAllByRole('button', { name: /^Repeat job,/ })
    .map((button) => button.props.accessibilityLabel.split(', ')[1]);
}

async function openSampleRecord() {
  const app = await openRecordList({ applicationRecords: [buildApplicationRecord({ windSpeedKmh: 0 })] });
  await pressRow(app.user, SAMPLE_HOLDING);
  return app;
}

describe('record list', () => {
  it('prompts for a first record when it is empty', async () => {
    await openRecordList();

    expect(screen.getByText('Add your first record')).toBeOnTheScreen();
  });

  it('lists the newest record first', async () => {
    await openRecordList({
      applicationRecords: [
        buildApplicationRecord({ id: 'a', holding: 'May', date: '2027-05-01' }),
        buildApplicationRecord({ id: 'b', holding: 'June', date: '2027-06-01' }),
        buildApplicationRecord({ id: 'c', holding: 'April', date: '2027-04-01' }),
      ],
    });

    expect(getListedHoldings()).toEqual(['June', 'May', 'April']);
  });

  it('renders only the first rows of a long list', async () => {
    await openRecordList({ isPro: true, applicationRecords: buildApplicationRecords(500) });

    expect(screen.getByText('500 records')).toBeOnTheScreen();
    expect(getListedHoldings().length).toBeLessThan(30);
  });

  it('shows only the records that match the search', async () => {
    const { user } = await openRecordList({ applicationRecords: buildApplicationRecords(3) });

    await enterText(user, 'Search records', 'ty gwyn');

    expect(getListedHoldings()).toEqual(['Tŷ Gwyn Farm']);
  });

  it('says so when no record matches the search', async () => {
    const { user } = await openRecordList({ applicationRecords: buildApplicationRecords(3) });

    await enterText(user, 'Search records', 'orchard');

    expect(screen.getByText('No matching records')).toBeOnTheScreen();
  });

  it('opens the export of a date range', async () => {
    const { user } = await openRecordList();

    await pressButton(user, 'Export');

    expect(screen.getByRole('header', { name: 'Export records' })).toBeOnTheScreen();
  });
});

describe.each([
  ['list', 'Could not open your records'],
  ['read', 'Some records could not be read'],
])('a failed storage %s', (failingOperation, message) => {
  async function openFailingList() {
    const app = await renderApp({ applicationRecords: [buildApplicationRecord()] });
    app.services.storage.shouldFail = (operation, key) =>
      operation === failingOperation && key !== 'recordDraft';
    await openTool(app.user, 'Application records');
    return app;
  }

  it('is reported in place of the empty state', async () => {
    await openFailingList();

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.queryByText('Add your first record')).toBeNull();
  });

  it('recovers on retry', async () => {
    const { user, services } = await openFailingList();
    services.storage.clearFailure();

    await pressButton(user, 'Try again');

    expect(getRow(SAMPLE_HOLDING)).toBeOnTheScreen();
  });
});

describe('record details', () => {
  it('shows the amounts, the total hours and a wind speed of 0', async () => {
    await openSampleRecord();

    for (const label of [
      'Area treated, 350 m²',
      'Dose, 5 L/ha',
      'Total used, 175 mL',
      'Total hours, 45 min',
      'Wind speed, 0 km/h',
    ]) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('opens the export of one record', async () => {
    const { user } = await openSampleRecord();

    await pressButton(user, 'Export this record');

    expect(screen.getByRole('header', { name: 'Export record' })).toBeOnTheScreen();
  });

  it('deletes the record after confirmation', async () => {
    const { user, services } = await openSampleRecord();

    await pressButton(user, 'Delete record');
    await pressButton(user, 'Delete');

    expect(screen.getByText('Add your first record')).toBeOnTheScreen();
    expect(readStoredRecords(services)).toEqual([]);
  });

  it('keeps the record when the deletion is cancelled', async () => {
    const { user, services } = await openSampleRecord();

    await pressButton(user, 'Delete record');
    await pressButton(user, 'Cancel');

    expect(readStoredRecords(services)).toHaveLength(1);
  });

  it('reports a failed deletion and keeps showing the record', async () => {
    const { user, services } = await openSampleRecord();
    services.storage.injectFailure('write');

    await pressButton(user, 'Delete record');
    await pressButton(user, 'Delete');

    expect(screen.getByText('Could not delete the record. Try again.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Area treated, 350 m²')).toBeOnTheScreen();
  });
});
