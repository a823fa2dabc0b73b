import { useEffect, useState } from 'react';
import type { UseFormSubscribe } from 'react-hook-form';

import { useStores } from '@/src/contexts/StoresContext';
import type { RecordValues } from '@/src/forms/records/recordValues';

import type { EditorSession } from './useEditorSession';
import { useShowMessage } from '../useShowMessage';

const WRITE_FAILED_MESSAGE = 'Could not keep a draft. Save this record before you leave it.';

/**
 * Stores the form's values as the draft on every change. A form that is changed back to its initial values
 * removes the draft, unless it was resumed from one.
 */
export function useDraftAutosave(
  subscribe: UseFormSubscribe<RecordValues>,
  { initialDraft, isResumed }: EditorSession,
): { hasWriteFailed: boolean } {
  const { recordDraft } = useStores();
  const showMessage = useShowMessage();
  const [hasWriteFailed, setHasWriteFailed] = useState(false);

  useEffect(() => {
    const initialJson = JSON.stringify(initialDraft.values);
    let previousJson = initialJson;
    let isFailureReported = false;

    async function writeDraft(values: RecordValues): Promise<void> {
      const json = JSON.stringify(values);
      if (json === previousJson) {
        return;
      }
      previousJson = json;
      const isReverted = json === initialJson && !isResumed;
      const isFailure = await recordDraft
        .getState()
        .setValue(isReverted ? null : { ...initialDraft, values })
        .then(
          () => false,
          () => true,
        );
      // Consecutive failures show one message, because the snackbar covers part of the form.
      if (isFailure && !isFailureReported) {
        showMessage(WRITE_FAILED_MESSAGE);
      }
      isFailureReported = isFailure;
      setHasWriteFailed(isFailure);
    }

    return subscribe({ formState: { values: true }, callback: ({ values }) => void writeDraft(values) });
  }, [subscribe, initialDraft, isResumed, recordDraft, showMessage]);

  return { hasWriteFailed };
}
