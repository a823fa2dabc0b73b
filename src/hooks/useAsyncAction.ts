import { useRef, useState } from 'react';

import { useShowMessage } from './useShowMessage';

export const SAVE_FAILED_MESSAGE = 'Could not save. Check that your phone has free space, then try again.';

interface AsyncAction<Args extends unknown[]> {
  /** Never rejects. A call made while another is pending does nothing, so a double tap acts once. */
  runAction: (...args: Args) => Promise<void>;
  isPending: boolean;
}

/** Wraps `action` for a button. If `action` rejects, `failureMessage` is shown in the snackbar. */
export function useAsyncAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<void>,
  failureMessage = SAVE_FAILED_MESSAGE,
): AsyncAction<Args> {
  const showMessage = useShowMessage();
  const [isPending, setIsPending] = useState(false);
  // Two taps can arrive before the next render, so the guard cannot read `isPending`.
  const isPendingRef = useRef(false);

  async function runAction(...args: Args): Promise<void> {
    if (isPendingRef.current) {
      return;
    }
    isPendingRef.current = true;
    setIsPending(true);
    try {
      await action(...args);
    } catch {
      showMessage(failureMessage);
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { runAction, isPending };
}
