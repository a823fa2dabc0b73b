import { useState } from 'react';

import { useStores } from '@/src/contexts/StoresContext';
import type { RecordFields } from '@/src/forms/records/recordFormSchema';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useShowMessage } from '@/src/hooks/useShowMessage';
import { EntryLimitError } from '@/src/stores/logs/logStore';

import { useRootNavigation } from '../navigation/rootStack';

interface SaveRecordAction {
  saveRecord: (fields: RecordFields) => Promise<void>;
  isSaving: boolean;
  isSaved: boolean;
}

/** Saves the record with `recordId` and clears the draft. At the free limit it opens the Paywall instead. */
export function useSaveRecord(recordId: string): SaveRecordAction {
  const navigation = useRootNavigation();
  const { applicationRecords, recordDraft } = useStores();
  const showMessage = useShowMessage();
  const [isSaved, setIsSaved] = useState(false);

  const { runAction, isPending } = useAsyncAction(async (fields: RecordFields) => {
    try {
      await applicationRecords.getState().saveEntry({ ...fields, id: recordId });
    } catch (error) {
      if (error instanceof EntryLimitError) {
        navigation.navigate('Paywall');
        return;
      }
      throw error;
    }
    // A failure here is harmless: `getPendingDraft` ignores a draft whose record has been saved.
    await recordDraft
      .getState()
      .setValue(null)
      .catch(() => undefined);
    showMessage('Record saved');
    setIsSaved(true);
  });

  return { saveRecord: runAction, isSaving: isPending, isSaved };
}
