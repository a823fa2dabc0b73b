import { screen } from '@testing-library/react-native';

import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';
import { SAVE_FAILED_MESSAGE } from '@/src/hooks/useAsyncAction';
import {
  editRecord,
  fillRequiredFields,
  openNewRecord,
  openRecordList,
  readStoredRecords,
} from '@/test/recordActions';
import { advanceTimers } from '@/test/renderApp';
import {
  batchPresses,
  changeAppState,
  enterText,
  getRow,
  pressButton,
  pressRadio,
  pressRow,
} from '@/test/userActions';

describe('record editor', () => {
  it('saves a record with only the required fields, and marks it incomplete', async () => {
    const { user } = await openNewRecord();
    await fillRequiredFields(user);

    await pressButton(user, 'Save record');

    expect(getRow('No site')).toHaveAccessibleName(
      'No site, 15 Jun 2027, Sample Path Clear, 350 m², Second Operator, incomplete',
    );
  });

  it('names each missing field under the field and in the summary', async () => {
    const { user } = await openNewRecord();

    await pressButton(user, 'Save record');

    expect(screen.getAllByRole('alert')).toHaveLength(4);
    expect(screen.getByText('Check: Area treated, Product, Dose, Operator')).toBeOnTheScreen();
  });

  it('stores the local date at 00:30 BST', async () => {
    const { user, services } = await openNewRecord({ now: '2027-06-14T23:30:00.000Z' });
    await fillRequiredFields(user);
    await pressButton(user, 'Start time: now');

    await pressButton(user, 'Save record');

    expect(readStoredRecords(services)).toMatchObject([{ date: '2027-06-15', startTime: '00:30' }]);
  });

  it('repeats a job in four taps with no typing', async () => {
    const record = buildApplicationRecord({ date: '2027-05-01' });
    const { user, services } = await openRecordList({ applicationRecords: [record] });

    await pressRow(user, 'Repeat job');
    await pressButton(user, 'Start time: now');
    services.clock.advanceTime({ minutes: 90 });
    await pressButton(user, 'End time: now');
    await pressButton(user, 'Save record');

    expect(readStoredRecords(services)).toMatchObject([
      record,
      {
        date: '2027-06-15',
        startTime: '10:00',
        endTime: '11:30',
        holding: record.holding,
        products: record.products,
      },
    ]);
  });

  it('queries an area in m² that is probably in hectares', async () => {
    const { user } = await openNewRecord();

    await enterText(user, 'Area treated', '1,2');

    expect(screen.getByText('Did you mean 1,2 ha?')).toBeOnTheScreen();
  });

  it('shows the total hours', async () => {
    const { user } = await openRecordList({ applicationRecords: [buildApplicationRecord()] });

    await editRecord(user);

    expect(screen.getByText('Total hours: 45 min')).toBeOnTheScreen();
  });

  it('removes the Now buttons once the date is not today', async () => {
    const { services } = await openNewRecord();

    services.clock.advanceTime({ days: 1 });
    await changeAppState('active');

    expect(screen.queryAllByRole('button', { name: /: now$/ })).toEqual([]);
  });

  it('changes only the edited fields of an existing record', async () => {
    const record = buildApplicationRecord();
    const { user, services } = await openRecordList({ applicationRecords: [record] });
    await editRecord(user);

    await enterText(user, 'Wind speed', '0');
    await pressRadio(user, 'NE');
    await pressButton(user, 'Save record');

    expect(readStoredRecords(services)).toMatchObject([
      { ...record, windSpeedKmh: 0, windDirection: 'NE', updatedAt: expect.any(String) },
    ]);
  });

  it('writes one page once on a double tap of Save', async () => {
    const { user, services } = await openNewRecord();
    await fillRequiredFields(user);
    const saveButton = screen.getByRole('button', { name: 'Save record' });

    batchPresses([saveButton, saveButton]);
    await advanceTimers();

    expect(services.storage.writtenKeys.filter((key) => key.startsWith('applicationRecords'))).toHaveLength(
      1,
    );
  });

  it('reports a failed save and saves the same values on retry', async () => {
    const { user, services } = await openNewRecord();
    await fillRequiredFields(user);
    services.storage.injectFailure('write');
    await pressButton(user, 'Save record');
    expect(screen.getByText(SAVE_FAILED_MESSAGE)).toBeOnTheScreen();

    services.storage.clearFailure();
    await pressButton(user, 'Save record');

    expect(readStoredRecords(services)).toMatchObject([{ operator: 'Second Operator' }]);
  });

  it.each([
    ['before a submit', []],
    ['after a failed submit', ['Save record']],
  ])('does not render other fields on a keystroke %s', async (_, buttonNames) => {
    const { user } = await openNewRecord();
    for (const buttonName of buttonNames) {
      await pressButton(user, buttonName);
    }
    await advanceTimers(1000);
    const previousStyle = screen.getByLabelText('Notes').props.style;

    await enterText(user, 'Area treated', '3');

    // Paper builds a new style array on each render of an input.
    expect(screen.getByLabelText('Notes').props.style).toBe(previousStyle);
  });
});
