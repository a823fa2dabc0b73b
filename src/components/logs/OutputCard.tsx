import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';

import { formatNozzleOutput, type OutputMeasurement } from '@/src/models/logs/calibrationEntry';

import { StatusCard } from '../feedback/StatusCard';

/** Shows the output in L/min. `measurement` is `undefined` while the form has no valid one. */
export function OutputCard({ measurement }: { measurement: OutputMeasurement | undefined }): ReactElement {
  return (
    <StatusCard tone="info" icon="water-outline" title="Measured output">
      {measurement ? (
        <Text variant="headlineMedium">{formatNozzleOutput(measurement)}</Text>
      ) : (
        <Text variant="bodyMedium">Enter the water collected and the time.</Text>
      )}
    </StatusCard>
  );
}
