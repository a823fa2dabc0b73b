import { zodResolver } from '@hookform/resolvers/zod';
import { type NavigationAction, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { type DefaultValues, type FieldValues, FormProvider, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { ActionButton } from '@/src/components/controls/ActionButton';
import { ConfirmDialog } from '@/src/components/feedback/ConfirmDialog';
import { LongFormScreen } from '@/src/components/form/LongFormScreen';
import { useAsyncAction } from '@/src/hooks/useAsyncAction';
import { useShowMessage } from '@/src/hooks/useShowMessage';
import { EntryLimitError } from '@/src/stores/logs/logStore';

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
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(form.formState.isDirty && !isSaved, ({ data }) => setBlockedAction(data.action));

  // `usePreventRemove` blocks `goBack` until a render with `isSaved` has been committed.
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
  const submission = useAsyncAction(() => form.handleSubmit(saveValues)());

  return (
    <FormProvider {...form}>
      <LongFormScreen
        fieldLabels={fieldLabels}
        footer={
          <ActionButton
            label="Save"
            icon="content-save-outline"
            isLoading={submission.isPending}
            onPress={submission.runAction}
          />
        }
      >
        {children}
      </LongFormScreen>
      {blockedAction && (
        <ConfirmDialog
          title="Discard your changes?"
          message="They have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(null)}
        />
      )}
    </FormProvider>
  );
}
