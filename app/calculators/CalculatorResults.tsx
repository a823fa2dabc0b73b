import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ResultCard } from '@/src/components/calculators/ResultCard';
import { WorkingSteps } from '@/src/components/calculators/WorkingSteps';
import { ActionButton } from '@/src/components/controls/ActionButton';
import { StatusCard } from '@/src/components/feedback/StatusCard';
import type { CalculatorOutput } from '@/src/forms/calculators/calculatorSchemas';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { CALCULATOR_TITLES, type CalculatorId } from '@/src/models/calculators';
import { getResultTargets } from '@/src/models/calculators/prefill';
import { formatResultGroups } from '@/src/models/calculators/resultGroups';
import { spacing } from '@/src/themes/spacing';

import { useOpenCalculator } from './useOpenCalculator';
import { useOpenNewRecord } from '../records/useOpenNewRecord';

interface CalculatorResultsProps {
  calculatorId: CalculatorId;
  output: CalculatorOutput;
}

export function CalculatorResults({ calculatorId, output }: CalculatorResultsProps): ReactElement {
  const { calculation, resultGroups, hasHighDose, recordPrefill } = output;
  const openCalculator = useOpenCalculator();
  const openNewRecord = useOpenNewRecord();
  useAnnouncement(formatResultGroups(resultGroups));

  return (
    <View style={styles.results}>
      {hasHighDose && (
        <StatusCard
          tone="error"
          title="That is a very high dose"
          message="Check the unit. Does the label say mL or g, not L or kg?"
        />
      )}
      {resultGroups.map((group) => (
        <ResultCard key={group.title} group={group} />
      ))}
      <StatusCard
        tone="warning"
        title="Check the label"
        message="Stay within its maximum dose and maximum concentration."
      />
      {recordPrefill && (
        <ActionButton
          label="Save as record"
          icon="clipboard-plus-outline"
          variant="secondary"
          onPress={() => openNewRecord({ kind: 'new', prefill: recordPrefill })}
        />
      )}
      {getResultTargets(calculatorId).map(({ targetId, inputName }) => (
        <ActionButton
          key={targetId}
          label={`Use in ${CALCULATOR_TITLES[targetId]}`}
          icon="arrow-right"
          variant="secondary"
          onPress={() => openCalculator(targetId, { [inputName]: calculation.results[0].value })}
        />
      ))}
      <WorkingSteps steps={calculation.workingSteps} />
    </View>
  );
}

const styles = StyleSheet.create({ results: { gap: spacing.md } });
