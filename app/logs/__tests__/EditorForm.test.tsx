import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { queryPaywallHeader } from '@/test/billing/paywallActions';
import { advanceTimers, renderApp } from '@/test/renderApp';
import { batchPresses, enterText, getRow, openTool, pressButton } from '@/test/userActions';

async function openEditor() {
  const app = await renderApp({ isPro: true });
  await openTool(app.user, 'CPD log');
  await pressButton(app.user, 'Add CPD entry');
  return app;
}

async function openFilledEditor() {
  const app = await openEditor();
  await enterText(app.user, 'Activity', 'Drift course');
  await enterText(app.user, 'Points', '2');
  return app;
}

describe('saving', () => {
  it('shows errors inline and in the summary, and writes nothing', async () => {
    const { user, services } = await openEditor();

    await pressButton(user, 'Save');

    expect(screen.getByText('Enter the course, event or reading')).toBeOnTheScreen();
    expect(screen.getByText('Check: Activity, Points')).toBeOnTheScreen();
    expect(services.storage.writtenKeys).not.toContain('cpdEntries:0000');
  });

  it('writes once on a double tap', async () => {
    const { services } = await openFilledEditor();
    const saveButton = screen.getByRole('button', { name: 'Save' });

    batchPresses([saveButton, saveButton]);
    await advanceTimers();

    expect(services.storage.writtenKeys.filter((key) => key === 'cpdEntries:0000')).toHaveLength(1);
  });

  it('reports a failed write and keeps the typed text', async () => {
    const { user, services } = await openFilledEditor();
    services.storage.injectFailure('write', 'cpdEntries');

    await pressButton(user, 'Save');

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Activity')).toHaveDisplayValue('Drift course');
  });

  it('opens the paywall over the typed text if the subscription lapsed while editing', async () => {
    const { user, services } = await openFilledEditor();
    services.clock.advanceTime({ years: 2 });

    await pressButton(user, 'Save');
    expect(queryPaywallHeader()).toBeOnTheScreen();

    await pressButton(user, 'Close');
    expect(screen.getByLabelText('Activity')).toHaveDisplayValue('Drift course');
  });
});

describe('leaving', () => {
  it('closes without a confirmation dialog when nothing has changed', async () => {
    const { user } = await openEditor();

    await pressButton(user, 'Back');

    expect(getRow('Your scheme')).toBeOnTheScreen();
  });

  it('keeps the typed text on Keep editing', async () => {
    const { user } = await openFilledEditor();

    await pressButton(user, 'Back');
    await pressButton(user, 'Keep editing');

    expect(screen.getByLabelText('Activity')).toHaveDisplayValue('Drift course');
  });

  it('closes without saving on Discard', async () => {
    const { user } = await openFilledEditor();

    await pressButton(user, 'Back');
    await pressButton(user, 'Discard');

    expect(screen.getByText('Add your first record')).toBeOnTheScreen();
  });

  it('asks before the hardware Back button discards changes', async () => {
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await openFilledEditor();

    act(() =>
      addListenerSpy.mock.calls.forEach(([, listener]) =>
        listener({ type: 'hardwareBackPress', timeStamp: 0 }),
      ),
    );
    addListenerSpy.mockRestore();
    await advanceTimers();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('asks before the back swipe discards changes', async () => {
    await openFilledEditor();

    fireEvent(screen.getByText('Activity'), 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } });
    await advanceTimers();

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});
