import { screen } from '@testing-library/react-native';

import type { MemoryServicesOptions } from '@/dev/createMemoryServices';
import { buildCpdEntry, buildCpdScheme } from '@/dev/sampleData/fieldLogs';
import { queryPaywallHeader } from '@/test/billing/paywallActions';
import { relaunchApp, renderApp } from '@/test/renderApp';
import {
  enterText,
  getRow,
  openTool,
  pickDateTime,
  pressButton,
  pressRadio,
  pressRow,
} from '@/test/userActions';

async function openCpdLog(options?: MemoryServicesOptions) {
  const app = await renderApp(options);
  await openTool(app.user, 'CPD log');
  return app;
}

describe('for a subscriber', () => {
  it('adds a new entry to the year total in decimal', async () => {
    const { user } = await openCpdLog({ isPro: true, cpdEntries: [buildCpdEntry({ points: 0.1 })] });
    await pressButton(user, 'Add CPD entry');

    await enterText(user, 'Activity', 'Magazine quiz');
    await enterText(user, 'Points', '0.2');
    await pressButton(user, 'Save');

    expect(screen.getByText('0.3 points')).toBeOnTheScreen();
  });

  it('lists the entries when the scheme cannot be read', async () => {
    const { user, services } = await renderApp({ isPro: true, cpdEntries: [buildCpdEntry()] });
    services.storage.injectFailure('read', 'cpdScheme');

    await openTool(user, 'CPD log');

    expect(getRow('Annual operator training')).toBeOnTheScreen();
  });

  it('moves points to an earlier year when the date is edited', async () => {
    const { user } = await openCpdLog({
      isPro: true,
      cpdEntries: [buildCpdEntry()],
      cpdScheme: buildCpdScheme(),
    });
    await pressRow(user, 'Annual operator training');
    await pressButton(user, 'Edit');

    await pickDateTime(user, 'Date', new Date(2026, 7, 31));
    await pressButton(user, 'Save');
    await pressButton(user, 'Back');

    expect(screen.getByText('0 of 10 points')).toBeOnTheScreen();
    expect(screen.getByLabelText('2025/26, 4 points')).toBeOnTheScreen();
  });

  it('applies a saved scheme after a relaunch', async () => {
    const { user, services } = await openCpdLog({
      isPro: true,
      cpdEntries: [buildCpdEntry({ date: '2026-10-01' })],
    });
    await pressRow(user, 'Your scheme');
    await enterText(user, 'Scheme name', 'NRoSO');
    await enterText(user, 'Yearly target', '10');
    await pressRadio(user, 'Sep');
    await pressButton(user, 'Save');

    await relaunchApp(services);
    await openTool(user, 'CPD log');

    expect(getRow('Your scheme')).toHaveAccessibleName('Your scheme, NRoSO');
    expect(screen.getByText('1 Sep 2026 to 31 Aug 2027')).toBeOnTheScreen();
    expect(screen.getByText('4 of 10 points')).toBeOnTheScreen();
  });

  it('says when the target is met', async () => {
    await openCpdLog({
      isPro: true,
      cpdEntries: [buildCpdEntry({ points: 10 })],
      cpdScheme: buildCpdScheme(),
    });

    expect(screen.getByText('This year: target met')).toBeOnTheScreen();
  });
});

describe('for a free user', () => {
  it('opens the paywall when there are no entries', async () => {
    await openCpdLog();

    expect(queryPaywallHeader()).toBeOnTheScreen();
  });

  it('keeps existing entries readable', async () => {
    const { user } = await openCpdLog({ cpdEntries: [buildCpdEntry({ notes: 'Certificate 12' })] });

    await pressRow(user, 'Annual operator training');

    expect(screen.getByText('Certificate 12')).toBeOnTheScreen();
  });

  it.each(['Add CPD entry', 'Your scheme'])('opens the paywall from %s', async (title) => {
    const { user } = await openCpdLog({ cpdEntries: [buildCpdEntry()] });

    await pressRow(user, title);

    expect(queryPaywallHeader()).toBeOnTheScreen();
  });

  it.each([
    ['list', ''],
    ['read', 'cpdEntries'],
  ] as const)('offers a retry in place of the paywall after a failed %s', async (operation, keyPrefix) => {
    const { user, services } = await renderApp({ cpdEntries: [buildCpdEntry()] });
    services.storage.injectFailure(operation, keyPrefix);
    await openTool(user, 'CPD log');

    services.storage.clearFailure();
    await pressButton(user, 'Try again');

    expect(getRow('Annual operator training')).toBeOnTheScreen();
  });
});
