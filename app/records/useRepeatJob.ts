import { useStores } from '@/src/contexts/StoresContext';

import { useRootNavigation } from '../navigation/rootStack';
import { useEntryGate } from '../navigation/useEntryGate';

/** Returns a function that opens the editor on a copy of a record, or the Paywall at the free limit. */
export function useRepeatJob(recordId: string): () => void {
  const navigation = useRootNavigation();
  const openEditorIfAllowed = useEntryGate('applicationRecords', useStores().applicationRecords);
  return () =>
    void openEditorIfAllowed(() => navigation.navigate('RecordEditor', { kind: 'repeat', recordId }));
}
