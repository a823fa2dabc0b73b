import { type ReactElement, useMemo } from 'react';

import { StatusCard } from '@/src/components/feedback/StatusCard';
import { UnreadableDataWarning } from '@/src/components/feedback/UnreadableDataWarning';
import { DraftCard } from '@/src/components/records/DraftCard';
import { useStores } from '@/src/contexts/StoresContext';
import { getPendingDraft, type RecordDraft } from '@/src/forms/records/recordDraft';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useLoadedStore } from '@/src/hooks/useLoadedStore';

import { useEntryGate } from '../navigation/useEntryGate';

interface DraftResumePromptProps {
  /** Limits the offer to a draft of this record. */
  recordId?: string;
  /** Not called for a draft that would add a record over the free limit: the Paywall opens instead. */
  onResume: (draft: RecordDraft) => void;
  onDiscarded?: () => void;
}

/** Offers to resume or discard the stored draft, if there is one. */
export function DraftResumePrompt({
  recordId,
  onResume,
  onDiscarded,
}: DraftResumePromptProps): ReactElement | null {
  const { applicationRecords, recordDraft } = useStores();
  const { items: records } = useLoadedStore(applicationRecords);
  const draftState = useLoadedStore(recordDraft);
  const openEditorIfAllowed = useEntryGate('applicationRecords', applicationRecords);
  const discardAction = useAsyncAction(async () => {
    await draftState.setValue(null);
    onDiscarded?.();
  }, 'Could not discard the draft. Try again.');

  // The draft changes on each keystroke in the editor, so the linear search depends only on its id.
  const draftRecordId = draftState.value?.recordId;
  const savedRecord = useMemo(() => records.find(({ id }) => id === draftRecordId), [records, draftRecordId]);
  const pendingDraft = getPendingDraft(draftState.value, savedRecord);

  if (recordId !== undefined && recordId !== draftRecordId) {
    return null;
  }
  if (draftState.wasReset) {
    return (
      <StatusCard
        tone="warning"
        title="An unfinished record could not be recovered"
        message="Your saved records are not affected."
      />
    );
  }
  if (!pendingDraft) {
    return <UnreadableDataWarning collection={draftState} subject="unsaved changes" />;
  }

  const resumeDraft = (): void => onResume(pendingDraft.draft);
  return (
    <DraftCard
      {...pendingDraft}
      onResume={pendingDraft.kind === 'edit' ? resumeDraft : () => openEditorIfAllowed(resumeDraft)}
      onDiscard={discardAction.runAction}
    />
  );
}
