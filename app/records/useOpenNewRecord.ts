import { useStores } from '@/src/contexts/StoresContext';
import type { EditorSource } from '@/src/models/records/editorSource';

import { useRootNavigation } from '../navigation/rootStack';
import { useEntryGate } from '../navigation/useEntryGate';

/** Returns a function that opens the editor to add a record, or the Paywall at the free limit. */
export function useOpenNewRecord(): (source: EditorSource) => Promise<void> {
  const navigation = useRootNavigation();
  const openEditorIfAllowed = useEntryGate('applicationRecords', useStores().applicationRecords);
  return (source) => openEditorIfAllowed(() => navigation.navigate('RecordEditor', source));
}
