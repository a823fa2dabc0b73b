import type { ReactElement } from 'react';

import { CALIBRATION_LABELS } from '@/src/forms/logs/calibrationForm';
import { formatMeasurement } from '@/src/models/amounts';
import { formatDate } from '@/src/models/dates';
import type { CalibrationEntry } from '@/src/models/logs/calibrationEntry';

import { ValueList } from '../layout/ValueList';

/** Shows the fields of `entry` as they were typed, without rounding. */
export function CalibrationValues({ entry }: { entry: CalibrationEntry }): ReactElement {
  return (
    <ValueList
      rows={[
        { label: CALIBRATION_LABELS.date, value: formatDate(entry.date) },
        { label: CALIBRATION_LABELS.sprayerName, value: entry.sprayerName },
        { label: CALIBRATION_LABELS.nozzle, value: entry.nozzle },
        { label: CALIBRATION_LABELS.pressureBar, value: formatMeasurement(entry.pressureBar, 'bar') },
        { label: CALIBRATION_LABELS.collectedMl, value: formatMeasurement(entry.collectedMl, 'mL') },
        { label: CALIBRATION_LABELS.timeSec, value: formatMeasurement(entry.timeSec, 's') },
        { label: CALIBRATION_LABELS.walkSpeedKmh, value: formatMeasurement(entry.walkSpeedKmh, 'km/h') },
        { label: CALIBRATION_LABELS.swathM, value: formatMeasurement(entry.swathM, 'm') },
        { label: CALIBRATION_LABELS.notes, value: entry.notes },
      ]}
    />
  );
}
