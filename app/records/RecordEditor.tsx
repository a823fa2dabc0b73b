import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect, useLayoutEffect, useMemo } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { RecordForm } from '@/src/components/records/RecordForm';
import { useServices } from '@/src/contexts/ServicesContext';
import { createRecordFormSchema } from '@/src/forms/records/recordFormSchema';
import { useDraftAutosave } from '@/src/hooks/records/useDraftAutosave';
import type { EditorSession } from '@/src/hooks/records/useEditorSession';

import { useSaveRecord } from './useSaveRecord';
import { LeaveGuard } from '../navigation/LeaveGuard';
import { useRootNavigation } from '../navigation/rootStack';

export function RecordEditor({ session }: { session: EditorSession }): ReactElement {
  const { recordId, baseUpdatedAt, values } = session.initialDraft;
  const navigation = useRootNavigation();
  const { clock } = useServices();
  const resolver = useMemo(() => zodResolver(createRecordFormSchema(() => clock.getNow())), [clock]);
  const form = useForm({ defaultValues: values, resolver, shouldFocusError: false });
  const { hasWriteFailed } = useDraftAutosave(form.subscribe, session);
  const { saveRecord, isSaving, isSaved } = useSaveRecord(recordId);

  useLayoutEffect(() => {
    navigation.setOptions({ title: baseUpdatedAt ? 'Edit record' : 'New record' });
  }, [navigation, baseUpdatedAt]);

  // An effect, so that `LeaveGuard` is inactive by the time the screen closes.
  useEffect(() => {
    if (isSaved) {
      navigation.popTo('RecordList');
    }
  }, [navigation, isSaved]);

  return (
    <FormProvider {...form}>
      <RecordForm
        footer={
          <ActionButton
            label="Save record"
            icon="content-save-outline"
            isLoading={isSaving || isSaved}
            onPress={form.handleSubmit(saveRecord)}
          />
        }
      />
      <LeaveGuard isActive={hasWriteFailed && !isSaved} />
    </FormProvider>
  );
}
