import type { ReactElement } from 'react';

import { EmptyState } from './EmptyState';
import { ActionButton } from '../controls/ActionButton';
import { ScrollScreen } from '../layout/ScrollScreen';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

/** The body of a screen that cannot show its content. */
export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactElement {
  return (
    <ScrollScreen footer={<ActionButton label="Try again" icon="refresh" onPress={onRetry} />}>
      <EmptyState icon="alert-circle-outline" title={title} message={message} />
    </ScrollScreen>
  );
}
