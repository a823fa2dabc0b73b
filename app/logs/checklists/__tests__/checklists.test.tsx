import { fireEvent, screen } from '@testing-library/react-native';

import type { MemoryServicesOptions } from '@/dev/createMemoryServices';
import { buildChecklistRun } from '@/dev/sampleData/fieldLogs';
import { getChecklist } from '@/src/data/checklists';
import { CHECKLIST_KINDS, getCurrentItems } from '@/src/models/logs/checklist';
import type { TestServices } from '@/test/createTestServices';
import { advanceTimers, relaunchApp, renderApp } from '@/test/renderApp';
import { getRow, openTool, pressButton, type User } from '@/test/userActions';

const ITEMS = getCurrentItems(getChecklist('preuse'));
const STORED_TICKS = { preuse: { runId: 'run-1', tickedItemIds: [ITEMS[0].id] } };

async function openChecklist(options?: MemoryServicesOptions) {
  const app = await renderApp(options);
  await openTool(app.user, 'Pre-use checklist');
  return app;
}

async function relaunchIntoChecklist(services: TestServices) {
  const { user } = await relaunchApp(services);
  await openTool(user, 'Pre-use checklist');
}

function getCheckbox(itemIndex: number) {
  return screen.getByRole('checkbox', { name: ITEMS[itemIndex].text });
}

async function pressCheckbox(user: User, itemIndex: number) {
  await user.press(getCheckbox(itemIndex));
  await advanceTimers();
}

async function savePartialRun(user: User) {
  await pressButton(user, 'Save');
  await pressButton(user, 'Save anyway');
}

function getStoredRuns({ storage }: TestServices) {
  return JSON.parse(storage.entries.get('checklistRuns:0000') ?? '[]');
}

it.each(CHECKLIST_KINDS)('shows a free user one checkbox for each item of the %s checklist', async (kind) => {
  const { user } = await renderApp();

  await openTool(user, getChecklist(kind).title);

  expect(screen.getAllByRole('checkbox').map((checkbox) => checkbox.props.accessibilityLabel)).toEqual(
    getCurrentItems(getChecklist(kind)).map((item) => item.text),
  );
});

describe('ticking', () => {
  it('shows a tick before it is written', async () => {
    const { services } = await openChecklist();

    fireEvent.press(getCheckbox(0));

    expect(getCheckbox(0)).toBeChecked();
    expect(services.storage.writtenKeys).not.toContain('checklistTicks');
    await advanceTimers();
  });

  it('keeps every one of a rapid series of changes after a relaunch', async () => {
    const { services } = await openChecklist();

    [0, 1, 2, 1].forEach((itemIndex) => fireEvent.press(getCheckbox(itemIndex)));
    await advanceTimers();
    await relaunchIntoChecklist(services);

    expect(
      screen.getAllByRole('checkbox', { checked: true }).map((checkbox) => checkbox.props.accessibilityLabel),
    ).toEqual([ITEMS[0].text, ITEMS[2].text]);
  });

  it('reverts and reports a tick whose write fails', async () => {
    const { user, services } = await openChecklist();
    services.storage.injectFailure('write');

    await pressCheckbox(user, 0);

    expect(getCheckbox(0)).not.toBeChecked();
    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
  });

  it('dates ticks that are left from an earlier day', async () => {
    const { user, services } = await openChecklist();
    await pressCheckbox(user, 0);
    services.clock.advanceTime({ days: 9 });

    await relaunchIntoChecklist(services);

    expect(screen.getByText('Ticks left from 15 Jun 2027')).toBeOnTheScreen();
  });

  it('clears the ticks but not the history on Reset', async () => {
    const { user, services } = await openChecklist({
      checklistTicks: STORED_TICKS,
      checklistRuns: [buildChecklistRun()],
    });

    await pressButton(user, 'Reset');
    await pressButton(user, 'Clear ticks');
    await relaunchIntoChecklist(services);

    expect(screen.getByText('0 of 16 ticked')).toBeOnTheScreen();
    expect(getRow('History')).toHaveAccessibleName('History, Last saved 15 Jun 2027, 10:00');
  });
});

describe('saving', () => {
  it('stores the ids of ticked and unticked items, then clears the ticks', async () => {
    const { user, services } = await openChecklist({ checklistTicks: STORED_TICKS });

    await savePartialRun(user);

    expect(getStoredRuns(services)).toEqual([
      buildChecklistRun({ id: 'run-1', untickedItemIds: ITEMS.slice(1).map((item) => item.id) }),
    ]);
    expect(screen.getByText('0 of 16 ticked')).toBeOnTheScreen();
  });

  it('stores a fully ticked run without a confirmation dialog', async () => {
    const tickedItemIds = ITEMS.map((item) => item.id);
    const { user, services } = await openChecklist({
      checklistTicks: { preuse: { runId: 'run-1', tickedItemIds } },
    });

    await pressButton(user, 'Save');

    expect(getStoredRuns(services)).toEqual([buildChecklistRun({ id: 'run-1' })]);
  });

  it('includes a tick whose write is still pending', async () => {
    const { services } = await openChecklist();

    fireEvent.press(getCheckbox(3));
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.press(screen.getByRole('button', { name: 'Save anyway' }));
    await advanceTimers();

    expect(getStoredRuns(services)).toMatchObject([{ tickedItemIds: [ITEMS[3].id] }]);
  });

  it('disables Save after a run is stored', async () => {
    const { user } = await openChecklist({ checklistTicks: STORED_TICKS });

    await savePartialRun(user);

    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('reports a failed write and keeps the ticks', async () => {
    const { user, services } = await openChecklist({ checklistTicks: STORED_TICKS });
    services.storage.injectFailure('write', 'checklistRuns');

    await savePartialRun(user);

    expect(screen.getByText(/^Could not save/)).toBeOnTheScreen();
    expect(getCheckbox(0)).toBeChecked();
  });

  it('starts a separate run after a kill between storing a run and clearing its ticks', async () => {
    const { user, services } = await openChecklist({ checklistTicks: STORED_TICKS });
    services.storage.injectFailure('write', 'checklistTicks');
    await savePartialRun(user);
    services.storage.clearFailure();
    await relaunchIntoChecklist(services);

    await pressCheckbox(user, 1);
    await savePartialRun(user);

    expect(getStoredRuns(services)).toMatchObject([
      { tickedItemIds: [ITEMS[0].id] },
      { tickedItemIds: [ITEMS[1].id] },
    ]);
  });
});
