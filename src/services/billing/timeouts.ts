import type { AppStateStatus } from 'react-native';

export const QUERY_TIMEOUT_MS = 15_000;
export const FOREGROUND_TIMEOUT_MS = 5_000;

/** The part of React Native's `AppState` that billing uses. */
export interface AppStateEmitter {
  addEventListener(type: 'change', listener: (status: AppStateStatus) => void): { remove(): void };
}

/** Settles as `query` does, or rejects after `QUERY_TIMEOUT_MS`. */
export function applyQueryTimeout<Result>(query: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`Store query timed out after ${QUERY_TIMEOUT_MS} ms.`)),
      QUERY_TIMEOUT_MS,
    );
    query.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

/** Settles as `task` does, or resolves to `'timeout'` once the app is back in the foreground for `FOREGROUND_TIMEOUT_MS`. */
export function applyForegroundTimeout<Result>(
  task: Promise<Result>,
  appState: AppStateEmitter,
): Promise<Result | 'timeout'> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let subscription: { remove(): void } | undefined;
  const timeout = new Promise<'timeout'>((resolve) => {
    subscription = appState.addEventListener('change', (status) => {
      clearTimeout(timer);
      if (status === 'active') {
        timer = setTimeout(() => resolve('timeout'), FOREGROUND_TIMEOUT_MS);
      }
    });
  });
  return Promise.race([task, timeout]).finally(() => {
    clearTimeout(timer);
    subscription?.remove();
  });
}
