import { screen } from '@testing-library/react-native';

import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';
import {
  editRecord,
  openNewRecord,
  openRecordList,
  readStoredRecords,
  relaunchToRecordList,
  SAMPLE_HOLDING,
} from '@/test/recordActions';
import { enterText, pressButton, pressRow } from '@/test/userActions';

const ONE_RECORD = { applicationRecords: [buildApplicationRecord()] };

async function leaveNewDraft() {
  const app = await openNewRecord(ONE_RECORD);
  await enterText(app.user, 'Holding or site', 'Glebe Fa');
  await pressButton(app.user, 'Back');
  return app;
}

async function leaveEditDraft() {
  const app = await openRecordList(ONE_RECORD);
  await editRecord(app.user);
  await enterText(app.user, 'Notes', 'Good control');
  await pressButton(app.user, 'Back');
  return app;
}

describe('draft of a new record', () => {
  it('survives Back', async () => {
    const { user } = await leaveNewDraft();

    await pressButton(user, 'Continue');

    expect(screen.getByLabelText('Holding or site')).toHaveDisplayValue('Glebe Fa');
  });

  it('survives a kill, with invalid text as typed', async () => {
    const { user, services } = await openNewRecord();
    await enterText(user, 'Dose', '1,250');

    await relaunchToRecordList(services);
    await pressButton(user, 'Continue');

    expect(screen.getByLabelText('Dose')).toHaveDisplayValue('1,250');
  });

  it.each(['Add record', 'Repeat job'])('is not written for an untouched form after "%s"', async (title) => {
    const { user, services } = await openRecordList(ONE_RECORD);

    await pressRow(user, title);
    await pressButton(user, 'Back');

    expect(services.storage.writtenKeys).not.toContain('recordDraft');
  });

  it('is removed when the form is changed back', async () => {
    const { user, services } = await openNewRecord();

    await enterText(user, 'Notes', 'x');
    await enterText(user, 'Notes', '');

    expect(services.storage.entries.has('recordDraft')).toBe(false);
  });

  it.each(['Add record', 'Repeat job'])('is offered before "%s" can replace it', async (title) => {
    const { user } = await leaveNewDraft();

    await pressRow(user, title);
    await pressButton(user, 'Continue');

    expect(screen.getByLabelText('Holding or site')).toHaveDisplayValue('Glebe Fa');
  });

  it('is replaced by the requested form once it is discarded', async () => {
    const { user, services } = await leaveNewDraft();
    await editRecord(user);

    await pressButton(user, 'Discard');
    await pressButton(user, 'Discard draft');

    expect(screen.getByLabelText('Holding or site')).toHaveDisplayValue(SAMPLE_HOLDING);
    expect(services.storage.entries.has('recordDraft')).toBe(false);
  });

  it('is kept when discarding is cancelled', async () => {
    const { user } = await leaveNewDraft();

    await pressButton(user, 'Discard');
    await pressButton(user, 'Cancel');

    expect(screen.getByText('15 Jun 2027 · Glebe Fa')).toBeOnTheScreen();
  });
});

describe('draft of an edit', () => {
  it('leaves the saved record unchanged', async () => {
    const { services } = await leaveEditDraft();

    expect(screen.getByText('Unsaved changes')).toBeOnTheScreen();
    expect(readStoredRecords(services)).toEqual(ONE_RECORD.applicationRecords);
  });

  it('survives a kill and saves to the same record', async () => {
    const { user, services } = await leaveEditDraft();

    await relaunchToRecordList(services);
    await pressButton(user, 'Continue');
    await pressButton(user, 'Save record');

    expect(readStoredRecords(services)).toMatchObject([{ id: 'record-0', notes: 'Good control' }]);
    expect(services.storage.entries.has('recordDraft')).toBe(false);
  });

  it('is deleted with its record', async () => {
    const { user, services } = await leaveEditDraft();

    await pressButton(user, 'Delete record');
    await pressButton(user, 'Delete');

    expect(services.storage.entries.has('recordDraft')).toBe(false);
  });

  it('restores a missing record only on request', async () => {
    const { user, services } = await leaveEditDraft();
    services.storage.entries.delete('applicationRecords:0000');
    await relaunchToRecordList(services);
    expect(screen.getByText('Changes to a record that is no longer listed')).toBeOnTheScreen();

    await pressButton(user, 'Add it again');
    await pressButton(user, 'Save record');

    expect(readStoredRecords(services)).toMatchObject([{ notes: 'Good control' }]);
  });
});
