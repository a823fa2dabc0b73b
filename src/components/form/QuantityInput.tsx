import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { AmountUnit } from '@/src/models/amounts';
import { spacing } from '@/src/themes/spacing';

import { NumberInput } from './NumberInput';
import { ChoiceChips } from '../controls/ChoiceChips';

interface QuantityInputProps<Unit extends AmountUnit> extends ComponentProps<typeof NumberInput> {
  unit: Unit;
  units: readonly Unit[];
  unitSuffix?: string;
  onChangeUnit: (unit: Unit) => void;
}

/** A number input above a choice of unit. */
export function QuantityInput<Unit extends AmountUnit>({
  unit: selectedUnit,
  units,
  unitSuffix = '',
  onChangeUnit,
  ...inputProps
}: QuantityInputProps<Unit>): ReactElement {
  return (
    <View style={styles.controls}>
      <NumberInput {...inputProps} unit={`${selectedUnit}${unitSuffix}`} />
      <ChoiceChips
        label={`${inputProps.label} unit`}
        choices={units.map((unit) => ({ value: unit, label: `${unit}${unitSuffix}` }))}
        selectedValue={selectedUnit}
        onSelect={onChangeUnit}
      />
    </View>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm } });
