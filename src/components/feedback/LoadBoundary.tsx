import type { ReactNode } from 'react';

import type { LoadableState } from '@/src/stores/storage/loadableState';

import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface LoadBoundaryProps {
  states: readonly LoadableState[];
  /** What is being loaded, in the user's words: "records". */
  subject: string;
  children: ReactNode;
}

/** Renders `children` once all `states` have loaded, and the loading or error state until then. */
export function LoadBoundary({ states, subject, children }: LoadBoundaryProps): ReactNode {
  if (states.some(({ status }) => status === 'failed')) {
    return (
      <ErrorState
        title={`Could not open your ${subject}`}
        message="Nothing has been changed or deleted."
        onRetry={() => states.forEach((state) => void state.loadState())}
      />
    );
  }
  return states.some(({ status }) => status === 'pending') ? <LoadingState /> : children;
}
