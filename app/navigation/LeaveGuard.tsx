import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ConfirmDialog } from '@/src/components/dialogs/ConfirmDialog';

import { useRootNavigation } from './rootStack';

/** While `isActive`, asks before Back or the back swipe closes the screen. */
export function LeaveGuard({ isActive }: { isActive: boolean }): ReactElement | null {
  const navigation = useRootNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isActive, ({ data }) => setBlockedAction(data.action));
  return (
    blockedAction && (
      <ConfirmDialog
        title="Discard your changes?"
        message="They have not been saved."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={() => navigation.dispatch(blockedAction)}
        onCancel={() => setBlockedAction(null)}
      />
    )
  );
}
