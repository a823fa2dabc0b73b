import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { NumberField } from '@/src/components/form/NumberField';
import { TextField } from '@/src/components/form/TextField';
import { SecondaryText } from '@/src/components/layout/SecondaryText';
import { MonthField } from '@/src/components/logs/MonthField';
import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import { POINTS_RANGE } from '@/src/forms/logs/cpdForm';
import { CPD_SCHEME_LABELS, cpdSchemeFormSchema, toCpdSchemeInput } from '@/src/forms/logs/cpdSchemeForm';
import { getSaveTimestamps } from '@/src/models/logEntry';
import { type CpdSchemeSettings, DEFAULT_CPD_SCHEME } from '@/src/models/logs/cpdScheme';

import { EditorForm } from '../EditorForm';

export function CpdSchemeScreen(): ReactElement {
  const { clock } = useServices();
  const { value: scheme, updateValue } = useStore(useStores().cpdScheme);

  function saveScheme(settings: CpdSchemeSettings): Promise<void> {
    return updateValue((previous) => ({
      ...settings,
      ...getSaveTimestamps(previous ?? undefined, clock.getNow()),
    }));
  }

  return (
    <EditorForm
      schema={cpdSchemeFormSchema}
      defaultValues={toCpdSchemeInput(scheme ?? DEFAULT_CPD_SCHEME)}
      fieldLabels={CPD_SCHEME_LABELS}
      onSave={saveScheme}
    >
      <SecondaryText>Schemes differ, so check the year and the points with yours.</SecondaryText>
      <TextField name="name" label={CPD_SCHEME_LABELS.name} hint="Optional" autoCapitalize="words" />
      <NumberField
        name="pointsTarget"
        label={CPD_SCHEME_LABELS.pointsTarget}
        hint="Optional"
        unit={POINTS_RANGE.unit}
      />
      <MonthField
        name="startMonth"
        label={CPD_SCHEME_LABELS.startMonth}
        hint="NRoSO’s year starts on 1 September."
      />
    </EditorForm>
  );
}
