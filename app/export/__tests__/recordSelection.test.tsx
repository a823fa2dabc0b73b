import { screen } from '@testing-library/react-native';

import { buildApplicationRecord, buildApplicationRecords } from '@/dev/sampleData/applicationRecords';
import type { TestServices } from '@/test/createTestServices';
import { exportFile, getExportButton, openRangeExport, openSingleRecordExport } from '@/test/exportActions';
import { enterText, getRow, pickDateTime, pressRadio, pressRow, type User } from '@/test/userActions';

const REVERSED_RANGE_MESSAGE = 'The start date cannot be after the end date';

const applicationRecords = [
  { date: '2024-06-14', holding: 'Oak Farm' },
  { date: '2024-06-15', holding: 'Oak Farm' },
  { date: '2027-01-01', holding: 'oak  FARM' },
  { date: '2027-06-15' },
].map((overrides, index) =>
  buildApplicationRecord({ ...overrides, id: `record-${index}`, jobReference: `J-${index}` }),
);

const SUBSCRIBER = { applicationRecords, isPro: true };

async function exportJobReferences({ user, services }: { user: User; services: TestServices }) {
  await exportFile(user, 'CSV');
  return services.fileSystem.sharedTextFiles[0].text.match(/J-\d/g);
}

async function chooseHolding(user: User, name: string) {
  await pressRow(user, 'Holding');
  await pressRow(user, name);
}

describe('the export period', () => {
  it('starts at the last three years', async () => {
    expect(await exportJobReferences(await openRangeExport(SUBSCRIBER))).toEqual(['J-1', 'J-2', 'J-3']);
  });

  it('follows the chosen preset', async () => {
    const app = await openRangeExport(SUBSCRIBER);

    await pressRadio(app.user, 'This year');

    expect(getRow('Start date')).toHaveAccessibleName('Start date, 1 Jan 2027');
    expect(await exportJobReferences(app)).toEqual(['J-2', 'J-3']);
  });

  it('follows a picked date, which deselects the preset', async () => {
    const app = await openRangeExport(SUBSCRIBER);

    await pickDateTime(app.user, 'End date', new Date('2024-06-15T00:00'));

    expect(screen.queryByRole('radio', { checked: true })).not.toBeOnTheScreen();
    expect(await exportJobReferences(app)).toEqual(['J-1']);
  });

  it('includes the local date at 00:30 BST', async () => {
    const { user, services } = await openRangeExport({ ...SUBSCRIBER, now: '2027-06-14T23:30:00.000Z' });

    await exportFile(user, 'CSV');

    expect(services.fileSystem.sharedTextFiles[0].text).toContain('J-3,2027-06-15,');
  });

  it.each([
    ['Start date', '2027-02-02T00:00'],
    ['End date', '2024-06-14T00:00'],
  ])('shows an error when the %s reverses the range', async (label, date) => {
    const { user } = await openRangeExport(SUBSCRIBER);
    await pickDateTime(user, 'End date', new Date('2027-02-01T00:00'));

    await pickDateTime(user, label, new Date(date));

    expect(screen.getByRole('alert')).toHaveTextContent(REVERSED_RANGE_MESSAGE);
    expect(getExportButton('PDF')).toBeDisabled();
  });

  it('clears the error when the end date is corrected', async () => {
    const { user } = await openRangeExport(SUBSCRIBER);
    await pickDateTime(user, 'End date', new Date('2024-06-14T00:00'));

    await pickDateTime(user, 'End date', new Date('2027-01-01T00:00'));

    expect(screen.queryByText(REVERSED_RANGE_MESSAGE)).not.toBeOnTheScreen();
    expect(screen.getByText('2 records to export')).toBeOnTheScreen();
  });
});

describe('the holding filter', () => {
  it('exports every spelling of the holding within the period already chosen', async () => {
    const app = await openRangeExport(SUBSCRIBER);
    await pressRadio(app.user, 'This year');

    await chooseHolding(app.user, 'Oak Farm');

    expect(await exportJobReferences(app)).toEqual(['J-2']);
  });

  it('is removed by "All holdings"', async () => {
    const { user } = await openRangeExport(SUBSCRIBER);
    await chooseHolding(user, 'Oak Farm');

    await chooseHolding(user, 'All holdings');

    expect(screen.getByText('3 records to export')).toBeOnTheScreen();
  });

  it('finds one of 400 holdings by search', async () => {
    const { user } = await openRangeExport({
      applicationRecords: buildApplicationRecords(400).map((record, index) => ({
        ...record,
        holding: `Estate ${index}`,
      })),
    });
    await pressRow(user, 'Holding');

    await enterText(user, 'Search holdings', 'estate 399');
    await pressRow(user, 'Estate 399');

    expect(screen.getByText('1 record to export')).toBeOnTheScreen();
  });

  it('says when a search finds no holding', async () => {
    const { user } = await openRangeExport(SUBSCRIBER);
    await pressRow(user, 'Holding');

    await enterText(user, 'Search holdings', 'Ash');

    expect(screen.getByText('No holdings found')).toBeOnTheScreen();
  });
});

describe('the export of one record', () => {
  it('contains only that record', async () => {
    expect(await exportJobReferences(await openSingleRecordExport(SUBSCRIBER))).toEqual(['J-3']);
  });
});
