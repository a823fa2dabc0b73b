import { screen } from '@testing-library/react-native';

import {
  fillRequiredFields,
  openNewRecord,
  openRecordList,
  readStoredRecords,
  relaunchToRecordList,
} from '@/test/recordActions';
import { enterText, getRow, pressButton } from '@/test/userActions';

async function typeWhileDraftWritesFail() {
  const app = await openNewRecord();
  app.services.storage.injectFailure('write', 'recordDraft');
  await fillRequiredFields(app.user);
  return app;
}

describe('a failed draft write', () => {
  it('is reported', async () => {
    await typeWhileDraftWritesFail();

    expect(screen.getByText(/^Could not keep a draft/)).toBeOnTheScreen();
  });

  it('makes Back ask, and keeps the form if the user stays', async () => {
    const { user } = await typeWhileDraftWritesFail();

    await pressButton(user, 'Back');
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Operator')).toHaveDisplayValue('Second Operator');
  });

  it('lets the user leave after confirming', async () => {
    const { user } = await typeWhileDraftWritesFail();

    await pressButton(user, 'Back');
    await pressButton(user, 'Discard');

    expect(screen.getByText('Add your first record')).toBeOnTheScreen();
  });

  it('does not block Back once a later write succeeds', async () => {
    const { user, services } = await typeWhileDraftWritesFail();
    services.storage.clearFailure();
    await enterText(user, 'Notes', 'Signs up');

    await pressButton(user, 'Back');

    expect(screen.getByText('15 Jun 2027 · Sample Path Clear')).toBeOnTheScreen();
  });

  it('does not prevent saving the record', async () => {
    const { user } = await typeWhileDraftWritesFail();

    await pressButton(user, 'Save record');

    expect(getRow('No site')).toBeOnTheScreen();
  });
});

describe('a stored draft', () => {
  it('is ignored after a kill between saving its record and clearing it', async () => {
    const { user, services } = await openNewRecord();
    await fillRequiredFields(user);
    services.storage.injectFailure('write', 'recordDraft');
    await pressButton(user, 'Save record');
    services.storage.clearFailure();

    await relaunchToRecordList(services);
    expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull();
    await pressButton(user, 'Add record');

    expect(screen.getByLabelText('Product')).toHaveDisplayValue('');
    expect(readStoredRecords(services)).toHaveLength(1);
  });

  it('is not replaced while it cannot be read', async () => {
    const { user, services } = await openNewRecord();
    await enterText(user, 'Notes', 'Signs up');
    services.storage.injectFailure('read', 'recordDraft');
    await relaunchToRecordList(services);
    await pressButton(user, 'Add record');

    services.storage.clearFailure();
    await pressButton(user, 'Try again');
    await pressButton(user, 'Continue');

    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Signs up');
  });

  it('is reported if it is corrupt', async () => {
    await openRecordList({ recordDraft: { values: 'corrupt' } });

    expect(screen.getByText('An unfinished record could not be recovered')).toBeOnTheScreen();
  });
});
