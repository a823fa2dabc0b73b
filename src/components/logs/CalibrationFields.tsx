import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { CALCULATOR_FIELDS } from '@/src/forms/calculators/calculatorFields';
import {
  CALIBRATION_LABELS,
  outputMeasurementSchema,
  PRESSURE_RANGE,
} from '@/src/forms/logs/calibrationForm';
import { COLLECTED_VOLUME_RANGE, DURATION_RANGE, SPEED_RANGE, SWATH_RANGE } from '@/src/forms/ranges';

import { OutputCard } from './OutputCard';
import { DateField } from '../form/DateField';
import { NumberField } from '../form/NumberField';
import { TextField } from '../form/TextField';
import { Section } from '../layout/Section';

function OutputPreview(): ReactElement {
  const [collectedMl, timeSec] = useWatch({ name: ['collectedMl', 'timeSec'] });
  return <OutputCard measurement={outputMeasurementSchema.safeParse({ collectedMl, timeSec }).data} />;
}

export function CalibrationFields(): ReactElement {
  return (
    <>
      <DateField name="date" label={CALIBRATION_LABELS.date} />
      <TextField name="sprayerName" label={CALIBRATION_LABELS.sprayerName} />
      <TextField name="nozzle" label={CALIBRATION_LABELS.nozzle} />
      <NumberField name="pressureBar" label={CALIBRATION_LABELS.pressureBar} unit={PRESSURE_RANGE.unit} />
      <Section title="Jug test" gap="lg">
        <NumberField
          name="collectedMl"
          label={CALIBRATION_LABELS.collectedMl}
          hint="Clean water, at working pressure"
          unit={COLLECTED_VOLUME_RANGE.unit}
        />
        <NumberField
          name="timeSec"
          label={CALIBRATION_LABELS.timeSec}
          hint={CALCULATOR_FIELDS.timeSec.hint}
          unit={DURATION_RANGE.unit}
        />
        <OutputPreview />
      </Section>
      <Section title="Optional" gap="lg">
        <NumberField name="walkSpeedKmh" label={CALIBRATION_LABELS.walkSpeedKmh} unit={SPEED_RANGE.unit} />
        <NumberField name="swathM" label={CALIBRATION_LABELS.swathM} unit={SWATH_RANGE.unit} />
        <TextField name="notes" label={CALIBRATION_LABELS.notes} multiline />
      </Section>
    </>
  );
}
