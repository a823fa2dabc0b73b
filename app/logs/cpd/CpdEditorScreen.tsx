import { type ReactElement, useState } from 'react';

import { DateField } from '@/src/components/form/DateField';
import { NumberField } from '@/src/components/form/NumberField';
import { TextField } from '@/src/components/form/TextField';
import { Section } from '@/src/components/layout/Section';
import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { CPD_LABELS, createCpdFormSchema, POINTS_RANGE, toCpdText } from '@/src/forms/logs/cpdForm';
import { useLogEntry } from '@/src/hooks/logs/useLogEntry';
import { createId } from '@/src/utils/createId';

import type { ScreenProps } from '../../navigation/rootStack';
import { EditorForm } from '../EditorForm';

export function CpdEditorScreen({ route }: ScreenProps<'CpdEditor'>): ReactElement {
  const { clock } = useServices();
  const { cpdEntries } = useStores();
  const [entryId] = useState(() => route.params.entryId ?? createId());
  const entry = useLogEntry(cpdEntries, entryId);
  return (
    <EditorForm
      schema={createCpdFormSchema(() => clock.getNow())}
      defaultValues={toCpdText(entry, clock.getNow())}
      fieldLabels={CPD_LABELS}
      onSave={(values) => cpdEntries.getState().saveEntry({ ...values, id: entryId })}
    >
      <DateField name="date" label={CPD_LABELS.date} />
      <TextField name="activity" label={CPD_LABELS.activity} />
      <NumberField name="points" label={CPD_LABELS.points} unit={POINTS_RANGE.unit} />
      <Section title="Optional" gap="lg">
        <TextField name="provider" label={CPD_LABELS.provider} autoCapitalize="words" />
        <TextField name="notes" label={CPD_LABELS.notes} multiline />
      </Section>
    </EditorForm>
  );
}
