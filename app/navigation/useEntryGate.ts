import { useStores } from '@/src/contexts/StoresContext';
import { useShowMessage } from '@/src/hooks/useShowMessage';
import { canAddEntry, type LimitedLog } from '@/src/models/access';
import type { LogEntry } from '@/src/models/logEntry';
import type { LogStore } from '@/src/stores/logs/logStore';

import { useRootNavigation } from './rootStack';

type EntryGate = (openEditor: () => void) => Promise<void>;

/**
 * Every control that adds a log entry goes through this gate. It loads the log, then calls `openEditor`, or
 * opens the Paywall at the free limit.
 */
export function useEntryGate<Entry extends LogEntry>(log: LimitedLog, store: LogStore<Entry>): EntryGate {
  const navigation = useRootNavigation();
  const { entitlement } = useStores();
  const showMessage = useShowMessage();

  return async (openEditor) => {
    await store.getState().loadState();
    // The user may have left during the load, or the first tap of a double tap has already navigated.
    if (!navigation.isFocused()) {
      return;
    }
    const { status, items } = store.getState();
    if (status === 'failed') {
      showMessage('Could not open your log. Try again.');
    } else if (canAddEntry(log, items.length, entitlement.getState().getIsPro())) {
      openEditor();
    } else {
      navigation.navigate('Paywall');
    }
  };
}
