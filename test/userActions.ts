import { mockAndroidDialogDateChange } from '@react-native-community/datetimepicker/jest';
import { act, fireEvent, screen, type userEvent } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Platform } from 'react-native';

import { advanceTimers } from './renderApp';

export type User = ReturnType<typeof userEvent.setup>;

/** Matches the accessibility label of a `ListRow`, which is "title" or "title, description". */
export function matchRowTitle(title: string) {
  return new RegExp(`^${title.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(,|$)`);
}

export function getRow(title: string) {
  return screen.getByRole('button', { name: matchRowTitle(title) });
}

export async function pressButton(user: User, name: string | RegExp) {
  await user.press(screen.getByRole('button', { name }));
  await advanceTimers();
}

/** Presses each of `elements` with no render in between, as a fast double tap does. */
export function batchPresses(elements: ReturnType<typeof screen.getByRole>[]) {
  const pressElements = () => elements.forEach((element) => fireEvent.press(element));
  act(pressElements);
}

export async function pressRow(user: User, title: string) {
  await pressButton(user, matchRowTitle(title));
}

export async function pressRadio(user: User, name: string | RegExp) {
  await user.press(screen.getByRole('radio', { name }));
  await advanceTimers();
}

export async function openTab(user: User, name: 'Revise' | 'Tools' | 'Settings') {
  const role = Platform.OS === 'ios' ? 'button' : 'tab';
  await user.press(screen.getByRole(role, { name: matchRowTitle(name) }));
  await advanceTimers(100);
}

export async function openTool(user: User, title: string) {
  await openTab(user, 'Tools');
  await pressRow(user, title);
}

/** Replaces the text of the input labelled `label`. */
export async function enterText(user: User, label: string, text: string) {
  await user.paste(screen.getByLabelText(label), text);
  await advanceTimers();
}

/** Chooses `value` in the native picker of the date or time field labelled `label`. */
export async function pickDateTime(user: User, label: string, value: Date) {
  if (Platform.OS === 'android') {
    mockAndroidDialogDateChange(value);
    await pressRow(user, label);
    return;
  }
  await pressRow(user, label);
  fireEvent(screen.getByTestId('date-time-picker'), 'change', {
    nativeEvent: { timestamp: value.getTime(), utcOffset: 0 },
  });
  await pressButton(user, 'Done');
}

/** Calls every `AppState` listener that is still subscribed. */
export async function changeAppState(appState: AppStateStatus) {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter((_, index) => results[index].value.remove.mock.calls.length === 0)
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(appState)));
  await advanceTimers();
}
