import { screen } from '@testing-library/react-native';

import { buildApplicationRecords } from '@/dev/sampleData/applicationRecords';
import { buildTopicAttempts } from '@/dev/sampleData/attempts';
import { createTestServices } from '@/test/createTestServices';
import { launchApp, renderApp } from '@/test/renderApp';
import { getRow, pressButton, pressRadio } from '@/test/userActions';

function launchWithReadFailure(keyPrefix) {
  const services = createTestServices({ route: 'pa6a', attempts: buildTopicAttempts('pa6a-01', 3) });
  services.storage.injectFailure('read', keyPrefix);
  return launchApp(services);
}

describe('launch', () => {
  it('shows the disclaimer to a new user', async () => {
    await renderApp({ route: null });

    expect(screen.getByText(/independent of all awarding bodies/)).toBeOnTheScreen();
    expect(screen.getByText('Always follow the real label and the codes.')).toBeOnTheScreen();
  });

  it('reports a route that could not be saved', async () => {
    const { user, services } = await renderApp({ route: null });
    services.storage.injectFailure('write');

    await pressRadio(user, /^PA1,/);

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('reads no record page', async () => {
    const { services } = await renderApp({ applicationRecords: buildApplicationRecords(250) });

    expect(services.storage.readKeys.filter((key) => key.startsWith('applicationRecords'))).toEqual([]);
  });

  it.each([
    ['profile', 'Could not open your saved data'],
    ['attempts', 'Some saved answers could not be read'],
  ])('reports a failed read of %s', async (keyPrefix, expectedText) => {
    await launchWithReadFailure(keyPrefix);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it.each(['profile', 'attempts'])('recovers on a retry after a failed read of %s', async (keyPrefix) => {
    const { user, services } = await launchWithReadFailure(keyPrefix);
    services.storage.clearFailure();

    await pressButton(user, 'Try again');

    expect(getRow('Knapsack parts')).toHaveTextContent(/3\/15 answered/);
  });

  it('asks for the route again when the stored profile is invalid', async () => {
    await renderApp({ profile: { route: 'unknown' } });

    expect(screen.getByText('Your saved route could not be read')).toBeOnTheScreen();
  });

  it('asks for an update, without writing, when the storage format is newer', async () => {
    const { services } = await renderApp({ formatVersion: 2, profile: { route: 'added-later' } });

    expect(screen.getByText('Update Field Ticket')).toBeOnTheScreen();
    expect(services.storage.writtenKeys).toEqual([]);
  });
});

describe('a render error', () => {
  async function triggerRenderError() {
    // React logs every error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
    function ThrowingPicker() {
      throw new Error('Injected render error.');
    }
    const { user } = await launchApp({ ...createTestServices(), DateTimePicker: ThrowingPicker });
    await pressButton(user, 'Add your test date');
    consoleError.mockRestore();
    return user;
  }

  it('shows the recovery screen', async () => {
    await triggerRenderError();

    expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  });

  it('returns to Revise on Try again', async () => {
    const user = await triggerRenderError();

    await pressButton(user, 'Try again');

    expect(screen.getByRole('header', { name: 'Revise' })).toBeOnTheScreen();
  });
});
