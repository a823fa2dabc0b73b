import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { LongFormScreen } from '@/src/components/form/LongFormScreen';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useShowMessage } from '@/src/hooks/useShowMessage';
import { EntryLimitError } from '@/src/stores/logs/logStore';

import { LeaveGuard } from '../navigation/LeaveGuard';
import { useRootNavigation } from '../navigation/rootStack';

interface EditorFormProps<Input extends FieldValues, Output extends FieldValues> {
  schema: z.ZodType<Output, Input>;
  /** Read once, on mount. */
  defaultValues: DefaultValues<Input>;
  fieldLabels: Record<keyof Input, string>;
  onSave: (values: Output) => Promise<void>;
  children: ReactNode;
}

/** The body of an editor screen. It closes after a save, and asks before discarding unsaved changes. */
export function EditorForm<Input extends FieldValues, Output extends FieldValues>({
  schema,
  defaultValues,
  fieldLabels,
  onSave,
  children,
}: EditorFormProps<Input, Output>): ReactElement {
  const navigation = useRootNavigation();
  const showMessage = useShowMessage();
  const form = useForm<Input, unknown, Output>({
    resolver: zodResolver(schema),
    defaultValues,
    shouldFocusError: false,
  });
  const [isSaved, setIsSaved] = useState(false);

  // `LeaveGuard` blocks `goBack` until a render with `isSaved` has been committed.
  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  async function saveValues(values: Output): Promise<void> {
    try {
      await onSave(values);
      setIsSaved(true);
      showMessage('Saved');
    } catch (error) {
      if (!(error instanceof EntryLimitError)) {
        throw error;
      }
      navigation.navigate('Paywall');
    }
  }
  const submitAction = useAsyncAction(() => form.handleSubmit(saveValues)());

  return (
    <FormProvider {...form}>
      <LongFormScreen
        fieldLabels={fieldLabels}
        footer={
          <ActionButton
            label="Save"
            icon="content-save-outline"
            isLoading={submitAction.isPending}
            onPress={submitAction.runAction}
          />
        }
      >
        {children}
      </LongFormScreen>
      <LeaveGuard isActive={form.formState.isDirty && !isSaved} />
    </FormProvider>
  );
}
