import { act, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/app/App';
import type { MemoryServicesOptions } from '@/dev/createMemoryServices';

import { createTestServices, type TestServices } from './createTestServices';

/** Runs pending promises, and the timers due within `durationMs`. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the whole app on `services` and waits for the launch state to load. */
export async function launchApp(services: TestServices) {
  render(<App services={services} />);
  await advanceTimers();
  return { user: userEvent.setup({ advanceTimers }), services };
}

/** Discards all in-memory state, as killing the app does, and launches it again on the same `services`. */
export async function relaunchApp(services: TestServices) {
  screen.unmount();
  return launchApp(services);
}

/** Launches the app for a free user on the Both route, unless `options` says otherwise. */
export function renderApp(options: MemoryServicesOptions = {}) {
  return launchApp(createTestServices(options));
}
