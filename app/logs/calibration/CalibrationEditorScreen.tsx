import { type ReactElement, useState } from 'react';

import { CalibrationFields } from '@/src/components/logs/CalibrationFields';
import { useServices } from '@/src/contexts/ServicesContext';
import { useStores } from '@/src/contexts/StoresContext';
import {
  CALIBRATION_LABELS,
  createCalibrationFormSchema,
  toCalibrationText,
} from '@/src/forms/logs/calibrationForm';
import { useLogEntry } from '@/src/hooks/logs/useLogEntry';
import { createId } from '@/src/utils/createId';

import type { ScreenProps } from '../../navigation/rootStack';
import { EditorForm } from '../EditorForm';

export function CalibrationEditorScreen({ route }: ScreenProps<'CalibrationEditor'>): ReactElement {
  const { clock } = useServices();
  const { calibrationEntries } = useStores();
  const [entryId] = useState(() => route.params.entryId ?? createId());
  const entry = useLogEntry(calibrationEntries, entryId);
  return (
    <EditorForm
      schema={createCalibrationFormSchema(() => clock.getNow())}
      defaultValues={toCalibrationText(entry, clock.getNow())}
      fieldLabels={CALIBRATION_LABELS}
      onSave={(values) => calibrationEntries.getState().saveEntry({ ...values, id: entryId })}
    >
      <CalibrationFields />
    </EditorForm>
  );
}
