import { useStores } from '@/src/contexts/StoresContext';
import type { RecordPrefill } from '@/src/models/records/applicationRecord';

import { useRootNavigation } from '../navigation/rootStack';
import { useEntryGate } from '../navigation/useEntryGate';

/** Returns a function that opens the editor for a new record, or the Paywall at the free limit. */
export function useAddRecord(): (prefill?: RecordPrefill) => void {
  const navigation = useRootNavigation();
  const openEditorIfAllowed = useEntryGate('applicationRecords', useStores().applicationRecords);
  return (prefill) =>
    void openEditorIfAllowed(() => navigation.navigate('RecordEditor', { kind: 'new', prefill }));
}
