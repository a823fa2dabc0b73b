import { useState } from 'react';

import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { createDraft, getPendingDraft, type RecordDraft } from '@/src/forms/records/recordDraft';
import { toCalendarDate } from '@/src/models/dates';
import type { EditorSource } from '@/src/models/records/editorSource';
import { createId } from '@/src/utils/createId';

export interface EditorSession {
  initialDraft: RecordDraft;
  /** Whether `initialDraft` came from storage. */
  isResumed: boolean;
}

interface EditorSessionState {
  /** `null` while a pending draft has to be resumed or discarded first. */
  session: EditorSession | null;
  resumeDraft: (draft: RecordDraft) => void;
  startFromSource: () => void;
}

/** Chooses the editor's initial state once. The record and draft stores must already be loaded. */
export function useEditorSession(source: EditorSource): EditorSessionState {
  const { applicationRecords, recordDraft } = useStores();
  const { clock } = useServices();

  function createSession(): EditorSession {
    const initialDraft = createDraft(source, {
      records: applicationRecords.getState().items,
      newRecordId: createId(),
      today: toCalendarDate(clock.getNow()),
    });
    return { initialDraft, isResumed: false };
  }

  const [session, setSession] = useState(() => {
    const storedDraft = recordDraft.getState().value;
    const savedRecord = applicationRecords.getState().items.find(({ id }) => id === storedDraft?.recordId);
    const pendingDraft = getPendingDraft(storedDraft, savedRecord);
    if (!pendingDraft) {
      return createSession();
    }
    return source.kind === 'draft' ? { initialDraft: pendingDraft.draft, isResumed: true } : null;
  });

  return {
    session,
    resumeDraft: (initialDraft) => setSession({ initialDraft, isResumed: true }),
    startFromSource: () => setSession(createSession()),
  };
}
