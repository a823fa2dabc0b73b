import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { useStores } from '@/src/contexts/StoresContext';
import { formatDate } from '@/src/models/dates';
import { formatNozzleOutput } from '@/src/models/logs/calibrationEntry';

import type { ScreenProps } from '../../navigation/rootStack';
import { EntryList } from '../EntryList';

export function CalibrationLogScreen({ navigation }: ScreenProps<'CalibrationLog'>): ReactElement {
  const { calibrationEntries } = useStores();
  return (
    <EntryList
      log="calibrationEntries"
      store={calibrationEntries}
      subject="calibrations"
      emptyIcon="beaker-outline"
      emptyMessage="Log a jug test to get your nozzle’s output in litres a minute."
      addLabel="Add calibration"
      onAdd={() => navigation.navigate('CalibrationEditor', {})}
      renderEntry={(entry) => (
        <ListRow
          title={`${entry.sprayerName}, ${entry.nozzle}`}
          description={`${formatDate(entry.date)} · ${formatNozzleOutput(entry)} at ${entry.pressureBar}\u00a0bar`}
          onPress={() => navigation.navigate('CalibrationEntry', { entryId: entry.id })}
        />
      )}
    />
  );
}
