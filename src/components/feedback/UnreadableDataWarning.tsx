import type { ReactElement } from 'react';

import type { LoadableState } from '@/src/stores/storage/loadableState';

import { StatusCard } from './StatusCard';
import { ActionButton } from '../controls/ActionButton';

interface UnreadableDataWarningProps {
  collection: LoadableState & { unreadablePageCount?: number };
  /** What the collection holds, in the user's words: "records". */
  subject: string;
  message?: string;
}

/** Renders a warning with a retry button if any part of `collection` failed to load. */
export function UnreadableDataWarning({
  collection,
  subject,
  message = 'They have not been changed or deleted. You can carry on with the rest.',
}: UnreadableDataWarningProps): ReactElement | null {
  if (collection.status !== 'failed' && !collection.unreadablePageCount) {
    return null;
  }
  return (
    <StatusCard tone="warning" title={`Some ${subject} could not be read`} message={message}>
      <ActionButton label="Try again" icon="refresh" variant="secondary" onPress={collection.loadState} />
    </StatusCard>
  );
}
