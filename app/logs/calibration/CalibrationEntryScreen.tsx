import type { ReactElement } from 'react';

import { ListRow } from '@/src/components/controls/ListRow';
import { Section } from '@/src/components/layout/Section';
import { CalibrationValues } from '@/src/components/logs/CalibrationValues';
import { OutputCard } from '@/src/components/logs/OutputCard';
import { useStores } from '@/src/contexts/StoresContext';
import { toPrefillValues } from '@/src/forms/calculators/calculatorFormValues';
import { type CalibrationEntry, getOutputLMin } from '@/src/models/logs/calibrationEntry';

import { useOpenCalculator } from '../../calculators/useOpenCalculator';
import type { ScreenProps } from '../../navigation/rootStack';
import { useFeatureGate } from '../../navigation/useFeatureGate';
import { EntryDetails } from '../EntryDetails';

function CalculatorLinks({ entry }: { entry: CalibrationEntry }): ReactElement {
  const openCalculator = useOpenCalculator();
  const { calculatorInputs } = useStores();
  const { isLocked } = useFeatureGate('calculators');
  const { collectedMl, timeSec, walkSpeedKmh, swathM } = entry;
  // An absent speed or swath is passed as `undefined`, which clears the calculator's previous value.
  const volumePrefill = { outputLMin: getOutputLMin(entry), speedKmh: walkSpeedKmh, swathM };

  function openNozzleOutput(): void {
    // The output can be sent on to Application volume, which must not keep another sprayer's speed and swath.
    calculatorInputs.getState().updateInputs('applicationVolume', toPrefillValues(volumePrefill));
    openCalculator('nozzleOutput', { collectedMl, timeSec });
  }

  return (
    <Section title="Open in a calculator">
      <ListRow
        title="Nozzle output"
        description="Work through this jug test"
        isLocked={isLocked}
        onPress={openNozzleOutput}
      />
      <ListRow
        title="Application volume"
        description="Work out litres per hectare"
        isLocked={isLocked}
        onPress={() => openCalculator('applicationVolume', volumePrefill)}
      />
    </Section>
  );
}

export function CalibrationEntryScreen({ navigation, route }: ScreenProps<'CalibrationEntry'>): ReactElement {
  const { calibrationEntries } = useStores();
  return (
    <EntryDetails
      store={calibrationEntries}
      entryId={route.params.entryId}
      onEdit={() => navigation.navigate('CalibrationEditor', route.params)}
      renderEntry={(entry) => (
        <>
          <OutputCard measurement={entry} />
          <CalibrationValues entry={entry} />
          <CalculatorLinks entry={entry} />
        </>
      )}
    />
  );
}
