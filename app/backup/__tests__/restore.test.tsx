import { screen } from '@testing-library/react-native';

import { buildApplicationRecord } from '@/dev/sampleData/applicationRecords';
import { buildBackupText } from '@/dev/sampleData/backup';
import { buildPopulatedUser } from '@/dev/sampleData/populatedUser';
import { toRecordValues } from '@/src/forms/records/recordValues';
import { advanceTimers, renderApp } from '@/test/renderApp';
import { openTab, pressButton } from '@/test/userActions';

async function openRestoreFromWelcome() {
  const app = await renderApp({ route: null });
  await pressButton(app.user, 'Restore from a backup');
  return app;
}

async function openRestoreFromSettings(options) {
  const app = await renderApp(options);
  await openTab(app.user, 'Settings');
  await pressButton(app.user, 'Restore from a backup');
  return app;
}

async function chooseValidBackup({ user, services }) {
  services.fileSystem.setTextToPick(await buildBackupText(buildPopulatedUser()));
  await pressButton(user, 'Choose backup file');
}

async function confirmRestore({ user }) {
  await pressButton(user, 'Restore');
  await advanceTimers(100);
}

describe('restore', () => {
  it('shows what it will add before it writes anything', async () => {
    const app = await openRestoreFromWelcome();

    await chooseValidBackup(app);

    expect(screen.getByText('Add 7 application records')).toBeOnTheScreen();
    expect(app.services.storage.writtenKeys).toEqual(['formatVersion']);
  });

  it('opens Revise on the restored route at first launch', async () => {
    const app = await openRestoreFromWelcome();
    await chooseValidBackup(app);

    await confirmRestore(app);

    expect(screen.getByRole('header', { name: 'PA6A topics' })).toBeOnTheScreen();
  });

  it('returns to Settings with a confirmation', async () => {
    const app = await openRestoreFromSettings();
    await chooseValidBackup(app);

    await confirmRestore(app);

    expect(screen.getByRole('header', { name: 'Settings' })).toBeOnTheScreen();
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('says when the phone already has everything', async () => {
    await chooseValidBackup(await openRestoreFromSettings(buildPopulatedUser()));

    expect(screen.getByText('Everything in it is already on this phone.')).toBeOnTheScreen();
  });

  it('updates the preview once unreadable records have loaded', async () => {
    const app = await renderApp(buildPopulatedUser());
    app.services.storage.injectFailure('read', 'applicationRecords');
    await openTab(app.user, 'Settings');
    await pressButton(app.user, 'Restore from a backup');
    await chooseValidBackup(app);
    app.services.storage.clearFailure();

    await pressButton(app.user, 'Try again');

    expect(screen.getByText('Everything in it is already on this phone.')).toBeOnTheScreen();
  });

  it('lists a draft that a later edit in the backup would replace', async () => {
    const record = buildApplicationRecord({ updatedAt: '2027-01-01T09:00:00.000Z' });
    const recordDraft = {
      recordId: record.id,
      baseUpdatedAt: record.updatedAt,
      values: toRecordValues(record),
    };

    await chooseValidBackup(await openRestoreFromSettings({ applicationRecords: [record], recordDraft }));

    expect(screen.getByText('Replace your unsaved changes to 1 record')).toBeOnTheScreen();
  });

  it('offers Restore again after a failed write', async () => {
    const app = await openRestoreFromWelcome();
    await chooseValidBackup(app);
    app.services.storage.injectFailure('write', 'attempts');

    await confirmRestore(app);

    expect(screen.getByText(/^The restore did not finish/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Restore' })).toBeEnabled();
  });

  it('names the cause when the file is not a backup', async () => {
    const { user, services } = await openRestoreFromWelcome();
    services.fileSystem.setTextToPick('{"name":"other-app"}');

    await pressButton(user, 'Choose backup file');

    expect(screen.getByText(/not a Field Ticket backup/)).toBeOnTheScreen();
  });

  it('rejects a file over 128 MB without reading it', async () => {
    const { user, services } = await openRestoreFromWelcome();
    const readText = jest.fn();
    services.fileSystem.fileToPick = { sizeBytes: 128 * 1024 * 1024 + 1, readText };

    await pressButton(user, 'Choose backup file');

    expect(screen.getByText(/over 128 MB/)).toBeOnTheScreen();
    expect(readText).not.toHaveBeenCalled();
  });
});
