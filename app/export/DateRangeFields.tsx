import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ButtonRow, rowButtonStyle } from '@/src/components/controls/ButtonRow';
import { ChoiceChips } from '@/src/components/controls/ChoiceChips';
import { DateField } from '@/src/components/form/DateField';
import { ErrorSummary } from '@/src/components/form/ErrorSummary';
import { FieldFrame } from '@/src/components/form/FieldFrame';
import type { RangePreset } from '@/src/models/export/dateRange';

const FIELD_LABELS = { startDate: 'Start date', endDate: 'End date' };

const PRESET_CHOICES: { value: RangePreset; label: string }[] = [
  { value: 'thisMonth', label: 'This month' },
  { value: 'thisYear', label: 'This year' },
  { value: 'lastThreeYears', label: 'Last three years' },
];

interface DateRangeFieldsProps {
  activePreset: RangePreset | undefined;
  onSelectPreset: (preset: RangePreset) => void;
}

export function DateRangeFields({ activePreset, onSelectPreset }: DateRangeFieldsProps): ReactElement {
  return (
    <>
      <FieldFrame label="Period">
        <ChoiceChips
          label="Period"
          choices={PRESET_CHOICES}
          selectedValue={activePreset}
          onSelect={onSelectPreset}
        />
      </FieldFrame>
      <ButtonRow>
        {Object.entries(FIELD_LABELS).map(([name, label]) => (
          <View key={name} style={rowButtonStyle}>
            <DateField name={name} label={label} />
          </View>
        ))}
      </ButtonRow>
    </>
  );
}

export function DateRangeErrorSummary(): ReactElement {
  return <ErrorSummary fieldLabels={FIELD_LABELS} />;
}
